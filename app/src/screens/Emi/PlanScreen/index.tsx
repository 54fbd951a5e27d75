import {emiCost, formatRupees, indiaDate} from '@saakh/core';
import type {EmiPlan} from '@saakh/core/api';
import type {FC} from 'react';

import {Panel, Spread} from '../../../components/containers/Layout';
import {Meter} from '../../../components/indicators/Meter';
import {Notice} from '../../../components/messages/Notice';
import {Heading, Text} from '../../../components/text/Text';
import {Details, Headline} from '../../../components/views/Figures';
import {StatusPill} from '../../../components/views/StatusPill';
import {pickOut} from '../../../hooks/useRead';
import type {RouteProps} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Unread} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';
import {PlanCost, Schedule} from '../PlanCost';
import {usePlans} from '../usePlans';

const Plan: FC<{plan: EmiPlan}> = ({plan}) => {
  const {t, date} = useWording();
  const {principal, tenureMonths: months, annualRate, processingCharge: charge, gstPercent, paidInstalments, status} = plan;
  const cost = emiCost({principal, months, annualRatePercent: annualRate, charge, gstPercent});
  // A plan set up outside the app may follow other arithmetic, and then our schedule is not the bank's.
  const showsWorking = status !== 'rejected' && cost.instalment === plan.monthlyInstalment;
  return (
    <>
      {status === 'requested' && <Notice tone="waiting" text={t(plan.confirming ? 'request.confirmingText' : 'plan.requested')} />}
      {status === 'rejected' && <Notice tone="caution" title={t('plan.rejected')} text={plan.rejectionNote ?? t('plan.rejectedText')} />}
      <Panel $gap={8}>
        <Spread>
          <Headline label={t('plan.instalment')} amount={plan.monthlyInstalment} />
          <StatusPill status={plan.confirming ? 'confirming' : status} />
        </Spread>
        {status === 'active' && <Meter share={paidInstalments / months} />}
        {status === 'active' && (
          <Text size={12} tone="muted">
            {t('plan.remaining', {left: months - paidInstalments, months})}
          </Text>
        )}
      </Panel>
      <Details
        figures={[
          [t('plan.principal'), formatRupees(principal)],
          status === 'active' && [t('plan.outstanding'), formatRupees(plan.outstandingPrincipal)],
          [t('convert.tenure'), t('convert.option', {months, rate: annualRate})],
          [t('request.askedOn'), date(indiaDate(plan.createdAt))],
        ]}
      />
      {showsWorking && (
        <>
          <PlanCost cost={cost} charge={charge} />
          <Heading>{t('plan.schedule')}</Heading>
          <Schedule cost={cost} billed={paidInstalments} />
        </>
      )}
    </>
  );
};

export const PlanScreen: FC<RouteProps<'Plan'>> = ({route}) => {
  const reading = pickOut(usePlans(), ({plans}) => plans.find(({id}) => id === route.params.planId));
  return (
    <Screen title={useWording().t('plan.title')} subtitle={reading.data?.merchant} reading={reading}>
      {reading.data ? <Plan plan={reading.data} /> : <Unread reading={reading} />}
    </Screen>
  );
};
