import {cardAllows, CYBER_FRAUD_HELPLINE} from '@saakh/core';
import type {CardSummary} from '@saakh/core/api';
import type {FC} from 'react';

import {PhoneIcon} from '../../../assets/icons';
import {TextButton} from '../../../components/buttons/TextButton';
import {Notice} from '../../../components/messages/Notice';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {dial} from '../../../services/contact';
import {CardSwitch} from '../../Services/CardSwitch';

export const FraudHelp: FC<{summary: CardSummary}> = ({summary}) => {
  const {t} = useWording();
  const {navigate} = useStack();
  const isActive = summary.status === 'active';
  return (
    <Notice tone="caution" title={t('report.fraudTitle')} text={t(isActive ? 'report.fraudText' : 'report.fraudStopped')}>
      <CardSwitch card={summary} move="block">
        {ask => isActive && <TextButton needsNetwork label={t('switch.block.confirm')} onPress={ask} />}
      </CardSwitch>
      {cardAllows(summary.status, 'hotlist') && <TextButton needsNetwork label={t('lost.confirm')} onPress={() => navigate('Lost')} />}
      <TextButton icon={PhoneIcon} label={t('report.cyberHelpline', {number: CYBER_FRAUD_HELPLINE})} onPress={() => dial(CYBER_FRAUD_HELPLINE)} />
    </Notice>
  );
};
