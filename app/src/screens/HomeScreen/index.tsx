import {canPay} from '@saakh/core';
import type {FC} from 'react';
import styled from 'styled-components/native';

import {CardSwitcher} from './CardSwitcher';
import {LastFive} from './LastFive';
import {Shortcuts} from './Shortcuts';
import {SpendingPanel} from './SpendingPanel';
import {Button} from '../../components/buttons/Button';
import {Column, Columns} from '../../components/containers/Layout';
import {Text} from '../../components/text/Text';
import {CardFace} from '../../components/views/CardFace';
import {Dues, Limits} from '../../components/views/Dues';
import {useLayout} from '../../hooks/useLayout';
import {useSummary} from '../../hooks/useSummary';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {DuesNotices, StatusNotices} from '../parts/CardNotices';
import {Unread} from '../parts/Loaded';
import {Screen} from '../parts/Screen';

const Stamp = styled(Text)`
  max-width: 35%;
`;

export const HomeScreen: FC = () => {
  const {t, time} = useWording();
  const {isWide} = useLayout();
  const {navigate} = useStack();
  const reading = useSummary({followsPayments: true});
  const summary = reading.data;
  const updated = summary && (
    <Stamp size={12} tone="muted" align="right">
      {t('home.lastUpdated', {time: time(summary.asOf)})}
    </Stamp>
  );

  return (
    <Screen isBroad title={t('tabs.Home')} reading={reading} trailing={updated}>
      {summary ? (
        <>
          <CardSwitcher summary={summary} />
          <DuesNotices summary={summary} />
          <StatusNotices summary={summary} />
          <Columns>
            <Column>
              <CardFace card={summary} />
            </Column>
            <Column isMain>
              <Dues
                figures={summary}
                action={canPay(summary.status, summary) && <Button needsNetwork label={t('home.pay')} onPress={() => navigate('Pay')} />}>
                {isWide && <Limits figures={summary} />}
              </Dues>
              {!isWide && <Limits figures={summary} />}
            </Column>
          </Columns>
        </>
      ) : (
        <Unread reading={reading} heights={isWide ? [240] : [194, 112, 130]} />
      )}
      {(summary || !reading.problem) && (
        <Columns>
          <Column>
            {summary && <Shortcuts status={summary.status} />}
            {isWide && <SpendingPanel />}
          </Column>
          <Column isMain>
            <LastFive />
          </Column>
        </Columns>
      )}
    </Screen>
  );
};
