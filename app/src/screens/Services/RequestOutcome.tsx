import {formatRupees, isRequestOpen} from '@saakh/core';
import type {ServiceRequest} from '@saakh/core/api';
import type {FC, PropsWithChildren} from 'react';

import {useRequests} from './requests';
import {Button} from '../../components/buttons/Button';
import {Placard} from '../../components/messages/Placard';
import {FigureBox} from '../../components/views/Figures';
import {STATUS_LOOKS} from '../../components/views/StatusPill';
import {explain} from '../../localization/explain';
import type {Wording} from '../../localization/wording';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {Screen} from '../parts/Screen';

export const RequestFigures: FC<{request: ServiceRequest}> = ({request: {lastFour, reason, disputed, charge, status, promisedBy, reference}}) => {
  const {t, date, charge: describeCharge} = useWording();
  return (
    <FigureBox
      figures={[
        [t('common.card'), `•••• ${lastFour}`],
        disputed && [t('transaction.title'), `${disputed.merchant} · ${formatRupees(disputed.amount)}`],
        reason && [t('request.reason'), t(`reason.${reason}`)],
        disputed?.note && [t('request.yourNote'), disputed.note],
        [t('common.charge'), describeCharge(charge)],
        isRequestOpen(status) && promisedBy && [t('request.promisedBy'), date(promisedBy)],
      ]}
      total={[t('common.reference'), reference]}
    />
  );
};

export const storyOf = ({t}: Pick<Wording, 't'>, {type, status, confirming, rejection}: ServiceRequest): {title: string; text: string} => {
  if (confirming) return {title: t('request.confirming'), text: t('request.confirmingText')};
  if (status === 'rejected') return {title: t('request.rejected'), text: rejection?.note ?? explain({t}, {code: rejection?.code ?? 'bank_refused'})};
  if (status === 'completed') return {title: t(`request.done.${type}`), text: t('request.doneText')};
  return {title: t('request.received'), text: t('request.receivedText')};
};

/** How a request that was just made has turned out. It keeps up if the bank has yet to confirm it. */
export const RequestOutcome: FC<PropsWithChildren<{request: ServiceRequest}>> = ({request: made, children}) => {
  const {t} = useWording();
  const {goBack, replace} = useStack();
  const request = useRequests().data?.requests.find(({id}) => id === made.id) ?? made;
  const story = storyOf({t}, request);
  const footer = (
    <>
      <Button isOutline label={t('requests.title')} onPress={() => replace('Requests')} />
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  return (
    <Screen title={story.title} hidesTitle footer={footer}>
      <Placard isScreenTitle {...STATUS_LOOKS[request.status]} {...story} />
      <RequestFigures request={request} />
      {children}
    </Screen>
  );
};
