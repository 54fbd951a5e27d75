import type {FC} from 'react';

import {PhoneIcon} from '../../assets/icons';
import {TextButton} from '../../components/buttons/TextButton';
import {useWording} from '../../providers/WordingProvider';
import {dial} from '../../services/contact';
import {useStored} from '../../store';
import type {Tone} from '../../styles/colours';

export const Helpline: FC<{tone?: Tone; size?: 12; wording?: 'common.callHelpline' | 'welcome.helpline'}> = ({
  wording = 'common.callHelpline',
  ...look
}) => {
  const {t} = useWording();
  const number = useStored(state => state.device.bank?.helpline);
  return number && <TextButton icon={PhoneIcon} label={t(wording, {number})} onPress={() => dial(number)} {...look} />;
};
