import {formatRupees, isRequestOpen} from '@saakh/core';
import type {CardSummary} from '@saakh/core/api';
import type {FC} from 'react';

import {Helpline} from './Helpline';
import {TextButton} from '../../components/buttons/TextButton';
import {Notice} from '../../components/messages/Notice';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {OpenPaymentNotice} from '../Paying/OpenPayment';
import {useRequests} from '../Services/requests';

type Props = {summary: CardSummary};

/** Why the dues shown may not be the whole story. */
export const DuesNotices: FC<Props> = ({summary: {bankResponding, asOf, beingApplied, openPayment}}) => {
  const {t, time} = useWording();
  return (
    <>
      {!bankResponding && <Notice tone="caution" title={t('common.bankDown')} text={t('home.figuresAsOf', {time: time(asOf)})} />}
      {beingApplied > 0 && (
        <Notice tone="good" title={t('home.beingApplied', {amount: formatRupees(beingApplied)})} text={t('home.beingAppliedText')} />
      )}
      {openPayment && <OpenPaymentNotice payment={openPayment} />}
    </>
  );
};

const NewCardLink: FC = () => {
  const {t} = useWording();
  const {navigate} = useStack();
  const ordered = useRequests().data?.requests.find(({type, status}) => type === 'replacement' && isRequestOpen(status));
  if (!ordered) return <TextButton needsNetwork label={t('home.getNewCard')} onPress={() => navigate('Replace')} />;
  return <TextButton needsNetwork label={t('home.followNewCard')} onPress={() => navigate('Request', {requestId: ordered.id})} />;
};

/** What the card's status means, and what to do about it. */
export const StatusNotices: FC<Props> = ({summary: {cardId, status, blockedBy, cards}}) => {
  const {t} = useWording();
  const {navigate} = useStack();
  const newCard = cards.find(card => card.blockedBy === 'issue');
  const isReplaced = cards.some(card => card.replacesCardId === cardId);
  return (
    <>
      {newCard && (
        <Notice title={t('newCard.title')} text={t('newCard.notice', {lastFour: newCard.lastFour})}>
          <TextButton needsNetwork label={t('newCard.start')} onPress={() => navigate('NewCard')} />
        </Notice>
      )}
      {status === 'hotlisted' && (
        <Notice tone="caution" text={t('home.hotlisted')}>
          {!isReplaced && <NewCardLink />}
        </Notice>
      )}
      {blockedBy === 'bank' && (
        <Notice tone="caution" text={t('errors.blocked_by_bank')}>
          <Helpline />
        </Notice>
      )}
      {status === 'closed' && <Notice text={t('home.closed')} />}
    </>
  );
};
