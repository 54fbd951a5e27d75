import type {FC} from 'react';

import {CheckIcon, CreditCardIcon} from '../../../assets/icons';
import {Button} from '../../../components/buttons/Button';
import {Placard} from '../../../components/messages/Placard';
import {useSummary} from '../../../hooks/useSummary';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {useAppStore} from '../../../store';
import {switchCard} from '../../../store/reads.api';
import {Unread} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';
import {CardSwitch} from '../CardSwitch';

export const NewCardScreen: FC = () => {
  const {t} = useWording();
  const {replace, goBack} = useStack();
  const store = useAppStore();
  const reading = useSummary();
  const summary = reading.data;
  const newCard = summary?.cards.find(card => card.blockedBy === 'issue');

  if (newCard) {
    const unblock = (
      <CardSwitch card={newCard} move="unblock" onDone={() => switchCard(store, newCard.cardId)}>
        {(ask, isBusy) => <Button needsNetwork label={t('newCard.haveIt')} isBusy={isBusy} onPress={ask} />}
      </CardSwitch>
    );
    return (
      <Screen title={t('newCard.title')} footer={unblock}>
        <Placard icon={CreditCardIcon} title={t('common.cardEnding', {lastFour: newCard.lastFour})} text={t('newCard.text')} />
      </Screen>
    );
  }
  if (summary?.status !== 'active')
    return (
      <Screen title={t('newCard.title')}>
        {summary ? <Placard icon={CreditCardIcon} title={t('newCard.none')} /> : <Unread reading={reading} />}
      </Screen>
    );

  const footer = (
    <>
      <Button isOutline label={t('common.notNow')} onPress={goBack} />
      <Button needsNetwork label={t('pin.title')} onPress={() => replace('ChangePin')} />
    </>
  );
  return (
    <Screen title={t('newCard.ready')} hidesTitle footer={footer}>
      <Placard isScreenTitle icon={CheckIcon} tone="good" title={t('newCard.ready')} text={t('newCard.readyText', {lastFour: summary.lastFour})} />
    </Screen>
  );
};
