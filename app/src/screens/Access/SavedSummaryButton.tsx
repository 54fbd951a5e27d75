import type {FC} from 'react';

import {Button} from '../../components/buttons/Button';
import {useSignedOutStack} from '../../navigation/routes';
import {useIsOnline} from '../../providers/ConnectionProvider';
import {useWording} from '../../providers/WordingProvider';
import {useStored} from '../../store';

export const SavedSummaryButton: FC = () => {
  const {t} = useWording();
  const {navigate} = useSignedOutStack();
  const isSaved = useStored(state => state.device.summary !== null);
  return !useIsOnline() && isSaved && <Button label={t('saved.open')} onPress={() => navigate('SavedSummary')} />;
};
