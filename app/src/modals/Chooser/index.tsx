import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {CheckIcon} from '../../assets/icons';
import {Button} from '../../components/buttons/Button';
import {Touchable} from '../../components/buttons/Touchable';
import {Text} from '../../components/text/Text';
import {Glyph} from '../../components/views/Glyph';
import {useWording} from '../../providers/WordingProvider';
import {TOUCH} from '../../styles/metrics';
import {Sheet} from '../Sheet';

const Line = styled(Touchable)`
  min-height: ${TOUCH}px;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
`;

type Props<Value> = {
  title: string;
  values: readonly Value[];
  chosen: Value | undefined;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
  /** The control that opens the list. */
  children: (open: () => void) => ReactNode;
};

export const Chooser = <Value,>({title, values, chosen, labelOf, onChoose, children}: Props<Value>): ReactElement => {
  const {t} = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const choose = (value: Value): void => {
    setIsOpen(false);
    if (value !== chosen) onChoose(value);
  };
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={title} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {values.map((value, index) => (
              <Line key={index} role="radio" aria-checked={value === chosen} onPress={() => choose(value)}>
                <Text size={16} strong={value === chosen} tone={value === chosen ? 'linkOnLight' : 'onLight'}>
                  {labelOf(value)}
                </Text>
                {value === chosen && <Glyph icon={CheckIcon} tone="linkOnLight" />}
              </Line>
            ))}
          </View>
          <Button isOutline isOnLight label={t('common.cancel')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
};
