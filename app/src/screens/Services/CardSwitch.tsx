import type {Card} from '@saakh/core/api';
import {type FC, type ReactNode, useEffect, useEffectEvent, useState} from 'react';

import {storyOf} from './requests';
import {Skeleton} from '../../components/indicators/Skeleton';
import {toast} from '../../components/messages/Toasts';
import {useCommand} from '../../hooks/useCommand';
import {useRead} from '../../hooks/useRead';
import {explain} from '../../localization/explain';
import {ConfirmSheet} from '../../modals/ConfirmSheet';
import {Sheet} from '../../modals/Sheet';
import {useWording} from '../../providers/WordingProvider';
import {Helpline} from '../parts/Helpline';

type Props = {card: Card; move: 'block' | 'unblock' | 'noPhone'; onDone?: () => void; children: (ask: () => void, isBusy: boolean) => ReactNode};

/** Blocks or unblocks a card, after a confirmation that shows the charge. Its child is the control that asks. */
export const CardSwitch: FC<Props> = ({card: {cardId, lastFour}, move, onDone, children}) => {
  const {t, charge: describeCharge} = useWording();
  const service = move === 'unblock' ? 'unblock' : 'block';
  const services = useRead('GET /services');
  const {send, request, isBusy} = useCommand(`POST /services/${service}`, {showsRefusal: false});
  // Holds which move was asked for, so that a refresh cannot turn an open "Block?" into "Unblock?".
  const [asked, setAsked] = useState<Props['move']>();
  const close = (): void => setAsked(undefined);

  const announce = useEffectEvent(() => {
    if (!request) return;
    toast({text: storyOf({t}, request).title});
    onDone?.();
  });
  useEffect(() => announce(), [request]);

  const charge = services.data?.charges[service];
  const title = t(`switch.${move}.title`, {lastFour});
  const confirm = (): void => {
    close();
    if (charge) send({cardId, charge, ...(move === 'noPhone' && {noPhone: true})});
  };

  return (
    <>
      {children(() => setAsked(move), isBusy)}
      {asked === move && charge && (
        <ConfirmSheet
          title={title}
          text={t(`switch.${move}.text`)}
          price={describeCharge(charge)}
          confirmLabel={t(`switch.${service}.confirm`)}
          onConfirm={confirm}
          onCancel={close}
        />
      )}
      {asked === move && !charge && (
        <Sheet title={title} text={services.problem && explain({t}, services.problem)} onDismiss={close}>
          {services.problem ? <Helpline tone="linkOnLight" /> : <Skeleton heights={[48]} />}
        </Sheet>
      )}
    </>
  );
};
