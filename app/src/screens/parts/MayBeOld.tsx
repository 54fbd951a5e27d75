import type {FC} from 'react';

import {Notice} from '../../components/messages/Notice';
import {useWording} from '../../providers/WordingProvider';

/** Says so when a reply was made from what is stored, the bank being silent. */
export const MayBeOld: FC<{reply: {bankResponding: boolean} | undefined}> = ({reply}) => {
  const {t} = useWording();
  return reply?.bankResponding === false && <Notice tone="caution" title={t('common.bankDown')} text={t('common.mayBeOld')} />;
};
