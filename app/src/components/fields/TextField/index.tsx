import {type FC, type ReactNode, type Ref, useId, useState} from 'react';
import {type TextInput, type TextInputProps, View} from 'react-native';
import styled from 'styled-components/native';

import {EyeIcon, EyeOffIcon} from '../../../assets/icons';
import {useNotePresence} from '../../../providers/presence';
import {useWording} from '../../../providers/WordingProvider';
import {edges, tones} from '../../../styles/colours';
import {TOUCH} from '../../../styles/metrics';
import {IconButton} from '../../buttons/TextButton';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {FieldNote} from '../FieldNote';

const Underline = styled(Row)<{$colour: string; $isThick: boolean}>`
  padding-bottom: ${({$isThick}) => ($isThick ? 0 : 1)}px;
  border-bottom-width: ${({$isThick}) => ($isThick ? 2 : 1)}px;
  border-color: ${({$colour}) => $colour};
`;

// No line height: iOS clips a field that has one.
const Input = styled.TextInput`
  flex: 1;
  min-width: 52%;
  min-height: ${TOUCH}px;
  padding: 0;
  color: ${tones.plain};
  font-family: Poppins_400Regular;
  font-size: 16px;
`;

export type TextFieldProps = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose placeholder, or what leads it, already says it. */
  hidesLabel?: boolean;
  error?: string;
  hint?: string;
  isSecret?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const TextField: FC<TextFieldProps> = ({label, hidesLabel, error, hint, isSecret, leading, trailing, onBlur, ...props}) => {
  const {t} = useWording();
  const noteId = useId();
  const [hasFocus, setHasFocus] = useState(false);
  const [isShown, setIsShown] = useState(false);
  const hasNote = !hidesLabel || error !== undefined;
  const edge = hasFocus ? tones.link : edges.field;
  return (
    <View>
      {!hidesLabel && (
        <Text aria-hidden size={12} tone="link">
          {label}
        </Text>
      )}
      <Underline $gap={8} $isThick={hasFocus} $colour={error ? tones.bad : edge}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={hasNote ? noteId : undefined}
          accessibilityHint={error ?? hint}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={tones.muted}
          selectionColor={tones.link}
          secureTextEntry={isSecret && !isShown}
          blurOnSubmit={false}
          onChange={useNotePresence()}
          onFocus={() => setHasFocus(true)}
          onBlur={event => {
            setHasFocus(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {isSecret && (
          <IconButton
            icon={isShown ? EyeOffIcon : EyeIcon}
            tone="muted"
            label={t(isShown ? 'common.hide' : 'common.show')}
            onPress={() => setIsShown(!isShown)}
          />
        )}
        {trailing}
      </Underline>
      {hasNote && <FieldNote id={noteId} error={error} hint={hint} />}
    </View>
  );
};
