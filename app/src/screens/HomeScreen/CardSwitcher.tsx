import type {Card, CardSummary} from '@saakh/core/api';
import type {FC} from 'react';

import {Chip} from '../../components/buttons/Chip';
import {Row} from '../../components/containers/Layout';
import {Chooser} from '../../modals/Chooser';
import {useWording} from '../../providers/WordingProvider';
import {useAppStore} from '../../store';
import {switchCard} from '../../store/reads.api';

export const CardSwitcher: FC<{summary: CardSummary}> = ({summary: {cards, cardId, lastFour}}) => {
  const {t} = useWording();
  const store = useAppStore();
  if (cards.length < 2) return null;
  const labelOf = (card: Card): string => `${t('home.cardChoice', {variant: card.variant, lastFour: card.lastFour})} · ${t(`status.${card.status}`)}`;
  return (
    <Row>
      <Chooser
        title={t('home.switchCard')}
        values={cards}
        chosen={cards.find(card => card.cardId === cardId)}
        labelOf={labelOf}
        onChoose={card => switchCard(store, card.cardId)}>
        {open => <Chip opensList needsNetwork label={t('common.cardEnding', {lastFour})} accessibilityHint={t('home.switchCard')} onPress={open} />}
      </Chooser>
    </Row>
  );
};
