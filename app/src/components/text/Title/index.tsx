import {type FC, useEffect, useRef} from 'react';
import {type Text as NativeText, Platform} from 'react-native';

import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {Text, type TextProps} from '../Text';

type Props = TextProps & {children: string; isOnShow?: boolean};

/** A screen's name, which it announces. In a browser it takes the focus, so that the keyboard starts from the top of the new screen. */
export const Title: FC<Props> = ({isOnShow = true, ...props}) => {
  const heading = useRef<NativeText>(null);
  useAnnouncement(isOnShow ? props.children : undefined);
  useEffect(() => {
    if (isOnShow && Platform.OS === 'web' && !document.activeElement?.closest('input, [role=dialog]')?.clientHeight) heading.current?.focus();
  }, [isOnShow, props.children]);
  return <Text ref={heading} role="heading" aria-level={1} tabIndex={-1} size={24} strong {...props} />;
};
