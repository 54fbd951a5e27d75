import {formatRupees} from '@saakh/core';
import type {FC} from 'react';
import {View} from 'react-native';

import {Panel} from '../../components/containers/Layout';
import {Skeleton} from '../../components/indicators/Skeleton';
import {Heading, Text} from '../../components/text/Text';
import {CycleChart} from '../../components/views/CycleChart';
import {useLayout} from '../../hooks/useLayout';
import {useSpending} from '../../hooks/useSpending';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';

export const SpendingPanel: FC = () => {
  const {t} = useWording();
  const {navigate} = useStack();
  const bars = useLayout().isRoomy ? 8 : 5;
  const {data, problem} = useSpending();
  if (!data) return !problem && <Skeleton heights={[240]} />;
  if (data.cycles.every(({amount}) => amount === 0)) return null;
  return (
    <Panel>
      <View>
        <Heading>{t('spending.byCycle')}</Heading>
        <Text size={12} tone="muted">
          {t('spending.unbilledSoFar', {amount: formatRupees(data.cycles.at(-1)?.amount ?? 0)})}
        </Text>
      </View>
      <CycleChart cycles={data.cycles.slice(-bars)} chosen="unbilled" onChoose={cycle => navigate('Spending', {cycle})} />
    </Panel>
  );
};
