import {changeControls} from './changeControls';
import {changePin} from './changePin';
import {hotlistCard} from './hotlistCard';
import {listRequests} from './listRequests';
import {replaceCard} from './replaceCard';
import {reportTransaction} from './reportTransaction';
import {blockCard, unblockCard} from './switchCard';
import {storedCard} from '../cards/heldCard';
import type {Handler, SignedInHandlers} from '../http/handlers';

const readServices: Handler<'GET /services'> = async (deps, {cardholderId}, {cardId}) => {
  const {accountId} = (await storedCard(deps, {cardholderId}, cardId)).account;
  const [{debit_card, netbanking, ...charges}, {address}] = await Promise.all([
    deps.cardSystem.quoteCharges({accountId}),
    deps.cardSystem.getHolder({cardholderId}),
  ]);
  return {charges, address};
};

const readControls: Handler<'GET /services/controls'> = async (deps, session, {cardId}) => {
  const {account, card} = await storedCard(deps, session, cardId);
  return deps.cardSystem.getControls({accountId: account.accountId, cardId: card.cardId});
};

export const requestRoutes = {
  'GET /services': readServices,
  'POST /services/block': blockCard,
  'POST /services/unblock': unblockCard,
  'POST /services/hotlist': hotlistCard,
  'POST /services/replace': replaceCard,
  'POST /services/pin': changePin,
  'GET /services/controls': readControls,
  'POST /services/controls': changeControls,
  'POST /services/dispute': reportTransaction,
  'GET /requests': listRequests,
} satisfies Partial<SignedInHandlers>;
