import type {FC, PropsWithChildren} from 'react';

import {Helpline} from './Helpline';
import {Notice} from '../../components/messages/Notice';
import {explain} from '../../localization/explain';
import {useWording} from '../../providers/WordingProvider';
import type {Problem} from '../../services/api';

const ONLY_THE_BANK_CAN_HELP: Problem['code'][] = [
  'locked',
  'too_many_tries',
  'card_not_active',
  'contact_missing',
  'blocked_by_bank',
  'bank_refused',
];

export const RefusalNotice: FC<PropsWithChildren<{refusal: Problem | undefined}>> = ({refusal, children}) => {
  const wording = useWording();
  if (!refusal) return null;
  return (
    <Notice tone="bad" text={explain(wording, refusal)}>
      {ONLY_THE_BANK_CAN_HELP.includes(refusal.code) ? <Helpline /> : children}
    </Notice>
  );
};
