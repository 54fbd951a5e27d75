import {formatRupees, type Paise, payoffEstimate} from '@saakh/core';
import type {AccountFigures} from '@saakh/core/api';
import type {FC} from 'react';

import {FigureBox} from '../../../components/views/Figures';
import {useWording} from '../../../providers/WordingProvider';

export const CostOfPayingLess: FC<{amount: Paise; figures: AccountFigures}> = ({amount, figures: {totalDue, minimumDue, terms}}) => {
  const {t} = useWording();
  if (amount >= totalDue) return null;
  const pace = amount === minimumDue ? 'minimum' : 'same';
  const {nextMonthCost, clears} = payoffEstimate({totalDue, today: amount, pace, terms});

  const months = (clears?.payments ?? 1) - 1;
  const span = [months >= 12 && t('common.years', {count: Math.floor(months / 12)}), months % 12 > 0 && t('common.monthCount', {count: months % 12})];
  const notes = [
    amount < minimumDue && t('payoff.underMinimum'),
    t(`payoff.${pace}`, {amount: formatRupees(amount), rate: terms.monthlyInterestPercent}),
  ];
  return (
    <FigureBox
      warning={t(clears ? 'payoff.title' : 'payoff.never')}
      figures={[
        [t('payoff.nextMonth'), formatRupees(nextMonthCost)],
        clears && [t('payoff.clears', {payments: clears.payments}), span.filter(Boolean).join(' ')],
      ]}
      total={clears ? [t('payoff.inAll'), formatRupees(clears.cost)] : undefined}
      note={notes.filter(Boolean).join(' ')}
    />
  );
};
