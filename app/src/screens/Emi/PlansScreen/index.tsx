import {cardAllows, formatRupees} from '@saakh/core';
import type {EmiPlan} from '@saakh/core/api';
import type {FC} from 'react';

import {CalendarRangeIcon} from '../../../assets/icons';
import {TextButton} from '../../../components/buttons/TextButton';
import {Column, Columns} from '../../../components/containers/Layout';
import {Notice} from '../../../components/messages/Notice';
import {Placard} from '../../../components/messages/Placard';
import {List} from '../../../components/rows/List';
import {ListRow} from '../../../components/rows/ListRow';
import {TransactionRow} from '../../../components/rows/TransactionRow';
import {Heading, Text} from '../../../components/text/Text';
import {StatusPill} from '../../../components/views/StatusPill';
import {useSummary} from '../../../hooks/useSummary';
import {useTransactionPages} from '../../../hooks/useTransactionPages';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Unread} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';
import {usePlans} from '../usePlans';

const PlanRow: FC<{plan: EmiPlan}> = ({plan}) => {
  const {t} = useWording();
  const {navigate} = useStack();
  const {tenureMonths: months, status} = plan;
  const standing =
    status === 'active'
      ? {
          detail: t('plan.remaining', {left: months - plan.paidInstalments, months}),
          value: formatRupees(plan.outstandingPrincipal),
          valueDetail: t('plans.outstanding'),
        }
      : {detail: `${months} × ${formatRupees(plan.monthlyInstalment)}`, value: <StatusPill status={plan.confirming ? 'confirming' : status} />};
  return <ListRow icon={CalendarRangeIcon} title={plan.merchant} {...standing} onPress={() => navigate('Plan', {planId: plan.id})} />;
};

const Convertible: FC = () => {
  const {t} = useWording();
  const {navigate} = useStack();
  const pages = useTransactionPages('GET /transactions/convertible', {limit: 10});
  return (
    <>
      <Heading>{t('plans.convertible')}</Heading>
      {!pages.data && <Unread reading={pages} heights={[56]} />}
      {!!pages.data?.transactions.length && (
        <List>
          {pages.data.transactions.map(transaction => (
            <TransactionRow key={transaction.txnId} transaction={transaction} onOpen={txnId => navigate('Convert', {txnId})} />
          ))}
        </List>
      )}
      {pages.data?.nextCursor && <TextButton needsNetwork label={t('plans.more')} onPress={pages.readMore} />}
      <Text tone="muted">{t('plans.rule')}</Text>
    </>
  );
};

export const PlansScreen: FC = () => {
  const {t} = useWording();
  const reading = usePlans();
  const status = useSummary().data?.status ?? 'active';
  const plans = reading.data?.plans;
  return (
    <Screen isBroad title={t('tabs.Emi')} reading={reading}>
      {status === 'hotlisted' && <Notice tone="caution" text={t('home.hotlisted')} />}
      <Columns>
        <Column>
          <Heading>{t('plans.yours')}</Heading>
          {!plans && <Unread reading={reading} heights={[56, 56]} />}
          {plans?.length === 0 && <Placard icon={CalendarRangeIcon} title={t('plans.none')} text={t('plans.noneText')} />}
          {!!plans?.length && (
            <List>
              {plans.map(plan => (
                <PlanRow key={plan.id} plan={plan} />
              ))}
            </List>
          )}
        </Column>
        <Column>{cardAllows(status, 'emi') && (plans || !reading.problem) && <Convertible />}</Column>
      </Columns>
    </Screen>
  );
};
