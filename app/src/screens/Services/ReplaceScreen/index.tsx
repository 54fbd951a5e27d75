import {REPLACEMENT_REASONS, type ReplacementReason} from '@saakh/core';
import {type FC, useState} from 'react';

import {Button} from '../../../components/buttons/Button';
import {Details, FigureBox} from '../../../components/views/Figures';
import {useCommand} from '../../../hooks/useCommand';
import {ConfirmSheet} from '../../../modals/ConfirmSheet';
import {useWording} from '../../../providers/WordingProvider';
import {Reasons, useReason} from '../../parts/Reasons';
import {RefusalNotice} from '../../parts/RefusalNotice';
import {Screen} from '../../parts/Screen';
import {RequestOutcome} from '../RequestOutcome';
import {type ServiceProps, ServiceScreen} from '../ServiceScreen';

const ReplaceForm: FC<ServiceProps> = ({summary: {cardId, lastFour}, services: {charges, address}}) => {
  const {t, charge} = useWording();
  const choice = useReason<ReplacementReason>();
  const [confirming, setConfirming] = useState<ReplacementReason>();
  const replace = useCommand('POST /services/replace');
  if (replace.request) return <RequestOutcome request={replace.request} />;

  const order = (): void => {
    setConfirming(undefined);
    if (confirming) replace.send({cardId, reason: confirming, charge: charges.replacement});
  };
  return (
    <Screen
      title={t('replace.title')}
      subtitle={t('common.cardEnding', {lastFour})}
      footer={<Button needsNetwork label={t('replace.request')} isBusy={replace.isBusy} onPress={choice.require(setConfirming)} />}>
      <RefusalNotice refusal={replace.refusal} />
      <Reasons title={t('replace.question')} values={REPLACEMENT_REASONS} choice={choice} />
      <Details figures={[[t('replace.address'), address]]} />
      <FigureBox figures={[[t('common.charge'), charge(charges.replacement)]]} note={t('replace.wrongAddress')} />
      {confirming && (
        <ConfirmSheet
          title={t('replace.confirmTitle', {lastFour})}
          text={`${t('replace.confirmText')}\n${address}`}
          price={charge(charges.replacement)}
          confirmLabel={t('replace.confirm')}
          onConfirm={order}
          onCancel={() => setConfirming(undefined)}
        />
      )}
    </Screen>
  );
};

export const ReplaceScreen: FC = () => <ServiceScreen title="replace.title" action="replacement" form={ReplaceForm} />;
