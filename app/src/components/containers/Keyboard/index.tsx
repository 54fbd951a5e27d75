import {type FC, type ReactNode, useState} from 'react';
import type {ScrollViewProps} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export {KeyboardProvider as KeyboardRoot} from 'react-native-keyboard-controller';

/** Enough to see a field's error under it. */
const CLEARANCE = 56;

/** Keeps the focused field in view, and the footer on top of the keyboard. */
export const KeyboardScroll: FC<ScrollViewProps & {footer: ReactNode}> = ({footer, ...props}) => {
  const [footerHeight, setFooterHeight] = useState(0);
  const {bottom} = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        {...props}
        bottomOffset={footerHeight + CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      <KeyboardStickyView offset={{opened: bottom}} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </KeyboardStickyView>
    </>
  );
};
