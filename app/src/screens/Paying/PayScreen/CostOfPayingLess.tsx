import {formatRupees, type Paise, payoffEstimate} from '@saakh/core';
import type {AccountFigures} from '@saakh/core/api';
import type {FC} from 'react';

import {Notice} from '../../../components/messages/Notice';
import {useWording} from '../../../providers/WordingProvider';

export const CostOfPayingLess: FC<{amount: Paise; figures: AccountFigures}> = ({amount, figures: {totalDue, minimumDue, terms}}) => {
  const {t} = useWording();
  if (amount >= totalDue) return null;
  const pace = amount === minimumDue ? 'minimum' : 'same';
  const {nextMonthCost, clears} = payoffEstimate({totalDue, today: amount, pace, terms});

  const months = (clears?.payments ?? 1) - 1;
  const span = [months >= 12 && t('common.years', {count: Math.floor(months / 12)}), months % 12 > 0 && t('common.monthCount', {count: months % 12})]
    .filter(Boolean)
    .join(' ');
  const paying = t(`payoff.${pace}`, {amount: formatRupees(amount)});
  const lines = [
    t('payoff.nextMonth', {cost: formatRupees(nextMonthCost)}),
    clears ? t('payoff.clears', {paying, span, payments: clears.payments, cost: formatRupees(clears.cost)}) : t('payoff.never', {paying}),
    amount < minimumDue && t('payoff.underMinimum'),
    t('payoff.estimate', {rate: terms.monthlyInterestPercent}),
  ];
  return <Notice tone="caution" title={t('payoff.title')} text={lines.filter(Boolean).join(' ')} />;
};
