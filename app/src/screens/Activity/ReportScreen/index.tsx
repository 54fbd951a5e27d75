import {DISPUTE_NOTE_MAX_LENGTH, DISPUTE_REASONS, type DisputeReason} from '@saakh/core';
import type {CardSummary, Transaction} from '@saakh/core/api';
import {type FC, useState} from 'react';

import {FraudHelp} from './FraudHelp';
import {Button} from '../../../components/buttons/Button';
import {TextField} from '../../../components/fields/TextField';
import {purchaseLine} from '../../../components/rows/TransactionRow';
import {useCommand} from '../../../hooks/useCommand';
import {together, useRead} from '../../../hooks/useRead';
import {useSummary} from '../../../hooks/useSummary';
import type {RouteProps} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Loaded} from '../../parts/Loaded';
import {Reasons, useReason} from '../../parts/Reasons';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {RequestOutcome} from '../../Services/RequestOutcome';

const ReportForm: FC<{summary: CardSummary; transaction: Transaction}> = ({summary, transaction}) => {
  const wording = useWording();
  const {t} = wording;
  const choice = useReason<DisputeReason>();
  const [note, setNote] = useState('');
  const report = useCommand('POST /services/dispute');
  const help = choice.reason === 'not_mine' && <FraudHelp summary={summary} />;
  if (report.request) return <RequestOutcome request={report.request}>{help}</RequestOutcome>;

  const submit = choice.require(reason => report.send({cardId: summary.cardId, txnId: transaction.txnId, reason, note}));
  return (
    <Screen
      title={t('report.title')}
      subtitle={`${purchaseLine(wording, transaction)}\n${t('common.cardEnding', {lastFour: summary.lastFour})}`}
      footer={<Button needsNetwork label={t('report.send')} isBusy={report.isBusy} onPress={submit} />}>
      <RefusalNotice refusal={report.refusal} />
      <Reasons title={t('report.question')} values={DISPUTE_REASONS} choice={choice} />
      {help}
      <TextField
        label={t('report.note')}
        hint={t('report.noteHint')}
        value={note}
        maxLength={DISPUTE_NOTE_MAX_LENGTH}
        autoCapitalize="sentences"
        onChangeText={setNote}
        onSubmitEditing={submit}
      />
    </Screen>
  );
};

export const ReportScreen: FC<RouteProps<'Report'>> = ({route}) => (
  <Loaded title={useWording().t('report.title')} reading={together(useSummary(), useRead('GET /transactions/:txnId', {txnId: route.params.txnId}))}>
    {([summary, transaction]) => <ReportForm summary={summary} transaction={transaction} />}
  </Loaded>
);
