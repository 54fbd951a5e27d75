import {type Charge, emiCost, emiOption, formatRupees, type Paise, type Tenure} from '@saakh/core';
import type {CardSummary, EmiQuote} from '@saakh/core/api';
import {type FC, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/messages/Notice';
import {RadioList} from '../../../components/rows/ChoiceRow';
import {purchaseLine} from '../../../components/rows/TransactionRow';
import type {CodeFlow} from '../../../hooks/useCodeFlow';
import {useWording} from '../../../providers/WordingProvider';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {PlanCost, Schedule} from '../PlanCost';

export type Conversion = {cardId: string; lastFour: string; months: Tenure; instalment: Paise; charge: Charge};

export const TenureStep: FC<{summary: CardSummary; quote: EmiQuote; flow: CodeFlow<Conversion>}> = ({summary: {cardId, lastFour}, quote, flow}) => {
  const wording = useWording();
  const {t} = wording;
  const {transaction, charge, gstPercent, options} = quote;
  const [months, setMonths] = useState<Tenure>(flow.details?.months ?? 3);
  const [showsSchedule, setShowsSchedule] = useState(false);

  const quoted = options.find(option => option.months === months);
  const ours = emiOption(transaction.amount, months);
  const agrees = shallowEqual(ours, quoted);
  const cost = emiCost({principal: transaction.amount, ...ours, charge, gstPercent});
  const confirm = (): void => flow.start({cardId, lastFour, months, instalment: ours.instalment, charge});

  return (
    <Screen
      title={t('convert.title')}
      subtitle={purchaseLine(wording, transaction)}
      footer={<Button needsNetwork disabled={!agrees} label={t('code.confirmWith')} isBusy={flow.isBusy} onPress={confirm} />}>
      <RefusalNotice refusal={flow.refusal} />
      <RadioList
        label={t('convert.tenure')}
        values={options}
        chosen={quoted}
        onChoose={option => setMonths(option.months)}
        rowOf={option => ({
          title: t('convert.option', {months: option.months, rate: option.annualRatePercent}),
          detail: t('convert.optionCost', {interest: formatRupees(option.totalInterest), charge: formatRupees(charge.fee)}),
          value: formatRupees(option.instalment),
          valueDetail: t('convert.aMonth'),
        })}
      />
      {agrees ? (
        <>
          <PlanCost cost={cost} charge={charge} />
          <TextButton
            aria-expanded={showsSchedule}
            label={t(showsSchedule ? 'convert.hideSchedule' : 'convert.seeSchedule')}
            onPress={() => setShowsSchedule(!showsSchedule)}
          />
          {showsSchedule && <Schedule cost={cost} />}
        </>
      ) : (
        <Notice tone="bad" text={t('convert.disagrees')} />
      )}
    </Screen>
  );
};
