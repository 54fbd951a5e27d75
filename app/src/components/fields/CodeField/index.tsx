import {CODE, withoutSeparators} from '@saakh/core';
import {type FC, useEffect, useId, useState} from 'react';
import {Animated, Platform, View} from 'react-native';
import styled from 'styled-components/native';

import {useReducedMotion} from '../../../hooks/useReducedMotion';
import {useNotePresence} from '../../../providers/presence';
import {edges, tones} from '../../../styles/colours';
import {Row} from '../../containers/Layout';
import {Text} from '../../text/Text';
import {FieldNote} from '../FieldNote';

const Cell = styled.View<{$colour: string}>`
  flex: 1;
  padding: 24px 0 8px;
  border-bottom-width: 2px;
  border-color: ${({$colour}) => $colour};
`;

// Not wholly transparent, or iOS would pass touches through it.
const Unseen = styled.TextInput`
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0.02;
  color: transparent;
  font-size: 16px;
`;

const PLACES = Array.from({length: CODE.digits}, (_, place) => place);

/** The code out of whatever was typed or pasted, which may be the whole SMS. */
const codeIn = (text: string): string => /\b\d{6}\b/.exec(text)?.[0] ?? withoutSeparators(text).replace(/\D/g, '').slice(0, CODE.digits);

type Props = {label: string; value: string; error?: string; onChange: (code: string) => void; onSubmit: () => void};

/** One real input, so that paste and SMS autofill work, drawn as a row of cells. An error shakes it. */
export const CodeField: FC<Props> = ({label, value, error, onChange, onSubmit}) => {
  const noteId = useId();
  const [hasFocus, setHasFocus] = useState(false);
  const [translateX] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  useEffect(() => {
    if (error && !isStill)
      Animated.spring(translateX, {toValue: 0, velocity: 400, stiffness: 1200, damping: 14, useNativeDriver: Platform.OS !== 'web'}).start();
  }, [error, isStill, translateX]);

  const colourAt = (place: number): string => {
    if (hasFocus && place === Math.min(value.length, CODE.digits - 1)) return tones.link;
    if (error) return tones.bad;
    return place < value.length ? tones.plain : edges.field;
  };

  return (
    <View>
      <Animated.View style={{transform: [{translateX}]}}>
        <Row aria-hidden>
          {PLACES.map(place => (
            <Cell key={place} $colour={colourAt(place)}>
              <Text size={28} strong align="center">
                {value[place] ?? '\u00a0'}
              </Text>
            </Cell>
          ))}
        </Row>
        <Unseen
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={noteId}
          value={value}
          autoFocus
          inputMode="numeric"
          keyboardAppearance="dark"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          blurOnSubmit={false}
          onChange={useNotePresence()}
          onChangeText={text => onChange(codeIn(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
        />
      </Animated.View>
      <FieldNote id={noteId} error={error} />
    </View>
  );
};
