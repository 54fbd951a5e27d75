import {HOTLIST_REASONS, type HotlistReason} from '@saakh/core';
import type {Sent} from '@saakh/core/api';
import {type FC, useState} from 'react';

import {Button} from '../../../components/buttons/Button';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/messages/Notice';
import {TickRow} from '../../../components/rows/ChoiceRow';
import {List} from '../../../components/rows/List';
import {Details, FigureBox} from '../../../components/views/Figures';
import {useCodeFlow} from '../../../hooks/useCodeFlow';
import {useSend} from '../../../hooks/useSend';
import {explain} from '../../../localization/explain';
import {ConfirmSheet} from '../../../modals/ConfirmSheet';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {CodeStep} from '../../parts/CodeStep';
import {Reasons, useReason} from '../../parts/Reasons';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {CardSwitch} from '../CardSwitch';
import {RequestOutcome} from '../RequestOutcome';
import {type ServiceProps, ServiceScreen} from '../ServiceScreen';

type Hotlisting = Pick<Sent<'POST /services/hotlist'>, 'reason' | 'charge' | 'replacementCharge'>;

const LostForm: FC<ServiceProps> = ({summary, services: {charges, address}}) => {
  const {t, charge} = useWording();
  const {popTo} = useStack();
  const send = useSend();
  const {cardId, lastFour} = summary;
  const choice = useReason<HotlistReason>();
  const [wantsNewCard, setWantsNewCard] = useState(false);
  const [warnedOf, setWarnedOf] = useState<Hotlisting>();
  const flow = useCodeFlow({
    askForCode: ({reason, replacementCharge}: Hotlisting) =>
      send('POST /otp/send', {cardId, intent: {purpose: 'hotlist', reason, withReplacement: !!replacementCharge}}),
    confirm: (hotlisting, proof) => send('POST /services/hotlist', {cardId, ...hotlisting, ...proof}),
  });

  if (flow.outcome) {
    const {replacement, replacementRefusal} = flow.outcome;
    return (
      <RequestOutcome request={flow.outcome}>
        {replacement && (
          <Notice
            tone="good"
            title={t(replacement.confirming ? 'request.confirming' : 'lost.newCardOrdered')}
            text={`${t('request.type.replacement')} · ${replacement.reference}`}
          />
        )}
        {replacementRefusal && (
          <Notice tone="bad" title={t('lost.newCardNotOrdered')} text={`${explain({t}, replacementRefusal)} ${t('lost.orderLater')}`} />
        )}
      </RequestOutcome>
    );
  }

  const noPhone = (
    <CardSwitch card={summary} move="noPhone" onDone={() => popTo('Start')}>
      {ask => <TextButton isCentred needsNetwork label={t('lost.noPhone')} onPress={ask} />}
    </CardSwitch>
  );
  if (flow.sentCode)
    return (
      <CodeStep flow={flow} lastFour={lastFour} confirmLabel={t('lost.confirm')}>
        {noPhone}
      </CodeStep>
    );

  const warn = choice.require(reason =>
    setWarnedOf({reason, charge: charges.hotlist, replacementCharge: wantsNewCard ? charges.replacement : undefined}),
  );
  const goOn = (): void => {
    setWarnedOf(undefined);
    if (warnedOf) flow.start(warnedOf);
  };
  return (
    <Screen
      title={t('lost.title')}
      subtitle={t('common.cardEnding', {lastFour})}
      footer={<Button needsNetwork label={t('lost.confirm')} isBusy={flow.isBusy} onPress={warn} />}>
      <RefusalNotice refusal={flow.refusal} />
      <Reasons title={t('lost.question')} values={HOTLIST_REASONS} choice={choice} />
      <List>
        <TickRow title={t('lost.sendNewCard')} isOn={wantsNewCard} onPress={() => setWantsNewCard(!wantsNewCard)} />
      </List>
      {wantsNewCard && <Details figures={[[t('replace.address'), address]]} />}
      <FigureBox
        figures={[[t('request.type.hotlist'), charge(charges.hotlist)], wantsNewCard && [t('request.type.replacement'), charge(charges.replacement)]]}
      />
      {noPhone}
      {warnedOf && (
        <ConfirmSheet
          title={t('lost.warningTitle', {lastFour})}
          text={t('lost.warning')}
          confirmLabel={t('code.send')}
          onConfirm={goOn}
          onCancel={() => setWarnedOf(undefined)}
        />
      )}
    </Screen>
  );
};

export const LostScreen: FC = () => <ServiceScreen title="lost.title" action="hotlist" form={LostForm} />;
