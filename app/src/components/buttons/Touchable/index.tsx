import type {FC, KeyboardEvent} from 'react';
import {Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {useIsOnline} from '../../../providers/ConnectionProvider';
import {useNotePresence} from '../../../providers/presence';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Disables it while offline. */
  needsNetwork?: boolean;
};

/** Everything that can be pressed is one of these. */
export const Touchable: FC<TouchableProps> = ({onPress, needsNetwork, disabled, style, role = 'button', ...props}) => {
  const notePresence = useNotePresence();
  const isOffline = !useIsOnline();
  const isDisabled = disabled || (needsNetwork && isOffline);
  const press = (): void => {
    notePresence();
    onPress();
  };
  // react-native-web lets Space press a button, and not a radio, checkbox or switch.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    press();
  };
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={press}
      style={({pressed}) => [style, pressed && {opacity: 0.7}, isDisabled && {opacity: 0.45}]}
      {...Platform.select({web: {onKeyDown: pressOnSpace}})}
      {...props}
    />
  );
};
