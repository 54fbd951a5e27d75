import {formatRupees, sum} from '@saakh/core';
import type {FC} from 'react';

import {StoreIcon} from '../../../assets/icons';
import {TextButton} from '../../../components/buttons/TextButton';
import {Column, Columns, Panel, Spread, Stack} from '../../../components/containers/Layout';
import {Meter} from '../../../components/indicators/Meter';
import {Placard} from '../../../components/messages/Placard';
import {Heading, Text} from '../../../components/text/Text';
import {CycleChart} from '../../../components/views/CycleChart';
import {Headline} from '../../../components/views/Figures';
import {useSpending} from '../../../hooks/useSpending';
import {type RouteProps, useOpenTab, useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Unread} from '../../parts/Loaded';
import {MayBeOld} from '../../parts/MayBeOld';
import {Screen} from '../../parts/Screen';

export const SpendingScreen: FC<RouteProps<'Spending'>> = ({route}) => {
  const {t, month} = useWording();
  const [{setParams}, openTab] = [useStack(), useOpenTab()];
  const cycle = route.params?.cycle;
  const reading = useSpending(cycle);
  if (!reading.data)
    return (
      <Screen isBroad title={t('spending.title')}>
        <Unread reading={reading} />
      </Screen>
    );

  const {cycles, merchants} = reading.data;
  const total = sum(cycles.map(each => (!cycle || each.cycle === cycle ? each.amount : 0)));
  const period = cycle && cycle !== 'unbilled' ? month(cycle) : t(cycle ? 'activity.unbilled' : 'activity.all');
  return (
    <Screen isBroad title={t('spending.title')} subtitle={t('spending.counted')} reading={reading}>
      <MayBeOld reply={reading.data} />
      <Columns>
        <Column isMain>
          <Panel>
            <Headline aria-live="polite" label={period} amount={total} />
            <CycleChart cycles={cycles} chosen={cycle} onChoose={chosen => setParams({cycle: chosen})} />
            <Spread>
              <TextButton needsNetwork label={t('spending.seeTransactions')} onPress={() => openTab('Activity', {cycle: cycle ?? 'all'})} />
              {cycle && <TextButton needsNetwork label={t('activity.all')} onPress={() => setParams({cycle: undefined})} />}
            </Spread>
          </Panel>
        </Column>
        <Column>
          <Heading>{t('spending.topMerchants')}</Heading>
          {merchants.length === 0 && <Placard icon={StoreIcon} title={t('spending.none')} />}
          {merchants.map(({merchant, amount, purchases}) => (
            <Stack key={merchant} $gap={4} accessible>
              <Spread>
                <Text strong>{merchant}</Text>
                <Text strong>{formatRupees(amount)}</Text>
              </Spread>
              <Meter share={amount / (merchants[0]?.amount ?? 1)} />
              <Text size={12} tone="muted">
                {t('spending.purchases', {count: purchases})}
              </Text>
            </Stack>
          ))}
        </Column>
      </Columns>
    </Screen>
  );
};
