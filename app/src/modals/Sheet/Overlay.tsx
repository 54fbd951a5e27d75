import {type FC, type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {Keyboard, Modal, Platform, StyleSheet} from 'react-native';
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {SlideInDown, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {FullWindowOverlay} from 'react-native-screens';
import {scheduleOnRN} from 'react-native-worklets';
import styled from 'styled-components/native';

import {Backdrop, Paper} from './Paper';

export type OverlayProps = PropsWithChildren<{title: string; header: ReactNode; onDismiss: () => void}>;

const Rising = styled(Animated.View)`
  flex-shrink: 1;
`;

const DISMISSING_DRAG = 80;

/** On a phone a sheet slides up, and can be dragged away by its header. */
export const Overlay: FC<OverlayProps> = ({header, onDismiss, children}) => {
  const drop = useSharedValue(0);
  const dropped = useAnimatedStyle(() => ({transform: [{translateY: drop.get()}]}));
  const drag = Gesture.Pan()
    .onUpdate(({translationY}) => drop.set(Math.max(0, translationY)))
    .onEnd(({translationY}) => {
      drop.set(withTiming(0));
      if (translationY > DISMISSING_DRAG) scheduleOnRN(onDismiss);
    });
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Backdrop onDismiss={onDismiss}>
        <Rising entering={SlideInDown.duration(200)} style={dropped}>
          <Paper onAccessibilityEscape={onDismiss}>
            <GestureDetector gesture={drag}>
              <Animated.View>{header}</Animated.View>
            </GestureDetector>
            {children}
          </Paper>
        </Rising>
      </Backdrop>
    </GestureHandlerRootView>
  );

  // iOS presents one modal at a time, and the idle warning has to appear over any other sheet.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      {content}
    </Modal>
  );
};
