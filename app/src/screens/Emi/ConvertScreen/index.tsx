import {formatRupees} from '@saakh/core';
import {type FC, useEffect} from 'react';

import {type Conversion, TenureStep} from './TenureStep';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {together, useRead} from '../../../hooks/useRead';
import {useSend} from '../../../hooks/useSend';
import {useSummary} from '../../../hooks/useSummary';
import {type RouteProps, useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import {Loaded} from '../../parts/Loaded';

export const ConvertScreen: FC<RouteProps<'Convert'>> = ({
  route: {
    params: {txnId},
  },
}) => {
  const {t} = useWording();
  const {replace} = useStack();
  const send = useSend();
  const reading = together(useSummary(), useRead('POST /emi/quote', {txnId}));
  const flow = useCodeFlow({
    askForCode: ({cardId, months}: Conversion) => send('POST /otp/send', {cardId, intent: {purpose: 'emi', txnId, months}}),
    confirm: ({lastFour, ...conversion}, proof) => send('POST /emi/convert', {txnId, ...conversion, ...proof}),
  });

  const planId = flow.outcome?.id;
  useEffect(() => {
    if (planId) replace('Plan', {planId});
  }, [planId, replace]);

  if (flow.sentCode && flow.details) {
    const {lastFour, instalment, months} = flow.details;
    return (
      <CodeStep
        flow={flow}
        lastFour={lastFour}
        figures={[[t('plan.title'), `${months} × ${formatRupees(instalment)}`]]}
        confirmLabel={t('convert.title')}
      />
    );
  }
  return (
    <Loaded title={t('convert.title')} reading={reading}>
      {([summary, quote]) => <TenureStep summary={summary} quote={quote} flow={flow} />}
    </Loaded>
  );
};
