import {type Charge, type EmiCost, formatRupees} from '@saakh/core';
import type {FC} from 'react';

import {List} from '../../components/rows/List';
import {ListRow} from '../../components/rows/ListRow';
import {FigureBox} from '../../components/views/Figures';
import {useWording} from '../../providers/WordingProvider';

export const PlanCost: FC<{cost: EmiCost; charge: Charge}> = ({cost, charge}) => {
  const {t} = useWording();
  return (
    <FigureBox
      figures={[
        [t('convert.totalInterest'), formatRupees(cost.totalInterest)],
        [t('convert.processingCharge'), charge.fee > 0 ? formatRupees(charge.fee) : t('common.noCharge')],
        [t('convert.gst'), formatRupees(cost.gst)],
      ]}
      total={[t('convert.extra'), formatRupees(cost.extra)]}
      note={t('convert.trueRate', {rate: cost.trueYearlyPercent.toFixed(2)})}
    />
  );
};

export const Schedule: FC<{cost: EmiCost; billed?: number}> = ({cost: {rows, instalment}, billed = 0}) => {
  const {t} = useWording();
  return (
    <List role="region" aria-label={t('plan.schedule')}>
      {rows.map(({principal, interest, gst}, index) => (
        <ListRow
          key={index}
          title={t(index < billed ? 'plan.monthBilled' : 'plan.month', {number: index + 1})}
          detail={t('transaction.split', {principal: formatRupees(principal), interest: formatRupees(interest)})}
          value={formatRupees(instalment)}
          valueDetail={t('plan.plusGst', {amount: formatRupees(gst)})}
        />
      ))}
    </List>
  );
};
