import {useWindowDimensions} from 'react-native';

import {GUTTER} from '../styles/metrics';

/** `isWide` has the side rail and two columns; `isRoomy` has room for the rail's full width; `isShort` has none to pin things in. */
type Layout = {isWide: boolean; isRoomy: boolean; isShort: boolean; gutter: number};

export const useLayout = (): Layout => {
  const {width, height, fontScale} = useWindowDimensions();
  const isRoomy = width >= 1100;
  return {isWide: width >= 768, isRoomy, isShort: height / fontScale < 500, gutter: isRoomy ? 2 * GUTTER : GUTTER};
};
