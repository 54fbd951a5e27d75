import {daysBetween, formatRupees} from '@saakh/core';
import type {AccountFigures} from '@saakh/core/api';
import type {FC, PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {useWording} from '../../../providers/WordingProvider';
import {Panel, Spread, Stack, Wrap} from '../../containers/Layout';
import {Meter} from '../../indicators/Meter';
import {Text} from '../../text/Text';
import {Headline} from '../Figures';

const Tall = styled(Panel)`
  flex-grow: 1;
  justify-content: space-between;
`;

type Props = {figures: AccountFigures};

const DueDate: FC<Props> = ({figures: {dueDate, businessDate, totalDue, minimumDue}}) => {
  const {t, day} = useWording();
  if (!dueDate || totalDue === 0)
    return (
      <Text size={12} tone="good">
        {t('home.nothingDue')}
      </Text>
    );
  const days = daysBetween(businessDate, dueDate);
  const values = {date: day(dueDate), count: Math.abs(days)};
  if (days < 0)
    return (
      <Text size={12} tone="bad">
        {t(minimumDue > 0 ? 'home.overdue' : 'home.wasDue', values)}
      </Text>
    );
  return (
    <Text size={12} tone={days <= 7 ? 'caution' : 'muted'}>
      {t(days === 0 ? 'home.dueToday' : 'home.dueIn', values)}
    </Text>
  );
};

export const Dues: FC<PropsWithChildren<Props & {action?: ReactNode}>> = ({figures, action, children}) => {
  const {t} = useWording();
  const second = figures.creditBalance > 0 ? 'creditBalance' : 'minimumDue';
  return (
    <Tall>
      <Stack $gap={6}>
        <Spread $gap={4}>
          <Headline label={t('home.totalDue')} amount={figures.totalDue} />
          {action}
        </Spread>
        <Spread>
          <Wrap accessible $gap={4}>
            <Text size={12} tone="muted">
              {t(`home.${second}`)}
            </Text>
            <Text size={12} strong>
              {formatRupees(figures[second])}
            </Text>
          </Wrap>
          <DueDate figures={figures} />
        </Spread>
      </Stack>
      {children}
    </Tall>
  );
};

export const Limits: FC<Props> = ({figures}) => {
  const {t} = useWording();
  return (
    <Stack $gap={8}>
      <Meter share={1 - figures.availableLimit / figures.creditLimit} />
      <Spread>
        {(['availableLimit', 'creditLimit', 'cashLimit'] as const).map(limit => (
          <View key={limit} accessible>
            <Text size={12} tone="muted">
              {t(`home.${limit}`)}
            </Text>
            <Text size={12} strong>
              {formatRupees(figures[limit])}
            </Text>
          </View>
        ))}
      </Spread>
    </Stack>
  );
};
