import {formatRupees} from '@saakh/core';
import type {CycleChoice, Spending} from '@saakh/core/api';
import {type FC, useRef} from 'react';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';

import {speakable} from '../../../localization/speakable';
import {useWording} from '../../../providers/WordingProvider';
import {edges, gradients} from '../../../styles/colours';
import {Touchable} from '../../buttons/Touchable';
import {Gradient} from '../../containers/Gradient';
import {Text} from '../../text/Text';

const HEIGHT = 130;
const GROW = {flexGrow: 1};

const Slot = styled(Touchable)`
  flex-grow: 1;
  min-width: 48px;
  max-width: 80px;
  padding: 0 6px;
  gap: 6px;
  outline-offset: -2px;
`;

const Bar = styled.View<{$height: number}>`
  height: ${({$height}) => $height}px;
  margin-top: ${({$height}) => HEIGHT - $height}px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${edges.field};
`;

type Props = {cycles: Spending['cycles']; chosen: CycleChoice | undefined; onChoose: (cycle: CycleChoice) => void};

/** Each bar is a button that says its month and amount. With more than fit, it opens on the latest. */
export const CycleChart: FC<Props> = ({cycles, chosen, onChoose}) => {
  const {t, month, shortMonth} = useWording();
  const plot = useRef<ScrollView>(null);
  const tallest = Math.max(1, ...cycles.map(({amount}) => amount));
  return (
    <ScrollView ref={plot} horizontal contentContainerStyle={GROW} onContentSizeChange={() => plot.current?.scrollToEnd({animated: false})}>
      {cycles.map(({cycle, amount}) => {
        const [name, label] = cycle === 'unbilled' ? [t('spending.now'), t('spending.now')] : [month(cycle), shortMonth(cycle)];
        return (
          <Slot key={cycle} aria-label={speakable({t}, `${name}: ${formatRupees(amount)}`)} onPress={() => onChoose(cycle)}>
            <Bar $height={Math.max(2, Math.round((amount / tallest) * HEIGHT))}>{cycle === chosen && <Gradient colors={gradients.chosenBar} />}</Bar>
            <Text size={12} tone={cycle === chosen ? 'plain' : 'muted'} strong={cycle === chosen} align="center">
              {label}
            </Text>
          </Slot>
        );
      })}
    </ScrollView>
  );
};
