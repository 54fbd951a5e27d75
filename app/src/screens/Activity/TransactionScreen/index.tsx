import {formatRupees} from '@saakh/core';
import type {TransactionDetail} from '@saakh/core/api';
import type {FC} from 'react';

import {FlagIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Stack} from '../../../components/containers/Layout';
import {Placard} from '../../../components/messages/Placard';
import {signedAmount, transactionIcon} from '../../../components/rows/TransactionRow';
import {Text} from '../../../components/text/Text';
import {Details} from '../../../components/views/Figures';
import {useRead} from '../../../hooks/useRead';
import {type RouteProps, useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Loaded, Unread} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';

type Props = {transaction: TransactionDetail};

const Facts: FC<Props> = ({transaction}) => {
  const {t, moment, date} = useWording();
  const {txnId, merchant, direction, category, postedAt, statementDate, instalment, emiConverted} = transaction;
  return (
    <>
      <Placard icon={transactionIcon(transaction)} title={merchant}>
        <Text size={28} strong tone={direction === 'credit' ? 'good' : 'plain'}>
          {signedAmount(transaction)}
        </Text>
      </Placard>
      <Details
        figures={[
          [t('common.date'), moment(postedAt)],
          [
            t('transaction.type'),
            [t(`transaction.${direction}`), emiConverted && category !== 'emi' && t('transaction.converted')].filter(Boolean).join(' · '),
          ],
          [t('transaction.category'), t(`category.${category}`)],
          instalment && [
            t('transaction.instalment', instalment),
            t('transaction.split', {principal: formatRupees(instalment.principal), interest: formatRupees(instalment.interest)}),
          ],
          [t('transaction.statement'), statementDate ? date(statementDate) : t('activity.unbilled')],
          [t('common.reference'), txnId],
        ]}
      />
    </>
  );
};

const Actions: FC<Props> = ({transaction: {txnId, direction, emiEligible, planId, disputeId}}) => {
  const {t} = useWording();
  const {navigate} = useStack();
  return (
    <>
      {emiEligible && <Button needsNetwork label={t('convert.title')} onPress={() => navigate('Convert', {txnId})} />}
      {planId && <Button needsNetwork isOutline label={t('transaction.seePlan')} onPress={() => navigate('Plan', {planId})} />}
      {disputeId && (
        <TextButton
          isCentred
          needsNetwork
          icon={FlagIcon}
          label={t('transaction.seeReport')}
          onPress={() => navigate('Request', {requestId: disputeId})}
        />
      )}
      {!disputeId && direction === 'debit' && (
        <TextButton isCentred needsNetwork icon={FlagIcon} label={t('report.title')} onPress={() => navigate('Report', {txnId})} />
      )}
    </>
  );
};

export const TransactionScreen: FC<RouteProps<'Transaction'>> = ({route}) => {
  const title = useWording().t('transaction.title');
  const reading = useRead('GET /transactions/:txnId', {txnId: route.params.txnId});
  return (
    <Loaded title={title} reading={reading}>
      {transaction => (
        <Screen title={title} footer={<Actions transaction={transaction} />}>
          <Facts transaction={transaction} />
        </Screen>
      )}
    </Loaded>
  );
};

/** The same, beside the list on a wide screen. */
export const TransactionPane: FC<{txnId: string}> = ({txnId}) => {
  const reading = useRead('GET /transactions/:txnId', {txnId});
  if (!reading.data) return <Unread reading={reading} />;
  return (
    <Stack>
      <Facts transaction={reading.data} />
      <Actions transaction={reading.data} />
    </Stack>
  );
};
