import type {FC, ReactNode} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

export {Fragment as KeyboardRoot} from 'react';

/** The browser makes room for its keyboard by itself. */
export const KeyboardScroll: FC<ScrollViewProps & {footer: ReactNode}> = ({footer, ...props}) => (
  <>
    <ScrollView {...props} />
    {footer}
  </>
);
