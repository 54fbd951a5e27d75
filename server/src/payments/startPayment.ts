import {randomUUID} from 'node:crypto';

import {canPay, isPayable, PAYMENT_POLLING} from '@saakh/core';

import {refuseIfChargeChanged} from '../cards/charges';
import {liveCard} from '../cards/heldCard';
import {inSeconds, MINUTE} from '../clock';
import {batchedInsert} from '../database/batched';
import type {Deps} from '../deps';
import type {Handler} from '../http/handlers';
import {spend} from '../operations/budgets';
import {Refusal} from '../refusal';
import {newReference} from '../secrets';
import {checkOut} from './checkOut';
import {paymentsUnderWay} from './paymentStore';
import {type PaymentRow, payments} from './tables';

const insertPayment = batchedInsert(payments, 'accountId');

const listedBank = async ({gateway}: Deps, bankCode: string | undefined): Promise<string> => {
  const bank = (await gateway.listBanks({})).banks.find(({code}) => code === bankCode);
  if (!bank) throw new Refusal('invalid_request', {field: 'bankCode', problem: 'unknown_bank'});
  return bank.code;
};

export const startPayment: Handler<'POST /payments'> = async (deps, session, {cardId, amount, method, bankCode, charge, payAgain}) => {
  const askedAt = new Date();
  const held = await liveCard(deps, session, cardId);
  const {card, account} = held;
  if (!canPay(card.status, account)) throw new Refusal('action_not_allowed');
  if (!isPayable(amount, account)) throw new Refusal('amount_out_of_range');
  await refuseIfChargeChanged(deps, held, method, charge);

  const payment: PaymentRow = {
    id: randomUUID(),
    cardholderId: session.cardholderId,
    accountId: account.accountId,
    cardId,
    lastFour: card.lastFour,
    amount,
    charge,
    method,
    bankCode: method === 'netbanking' ? await listedBank(deps, bankCode) : null,
    reference: newReference('PAY'),
    gatewayRef: null,
    status: 'initiated',
    createdAt: new Date(),
    expiresAt: inSeconds(PAYMENT_POLLING.forSeconds),
    settledAt: null,
    creditedAt: null,
    nextEnquiryAt: inSeconds(MINUTE / 2),
  };
  const {open, beingApplied} = await paymentsUnderWay(deps.db, session, account.accountId, askedAt);
  if (!open && beingApplied > 0 && !payAgain) throw new Refusal('payment_being_applied');
  await spend(deps, 'payments', session.cardholderId);
  // Written before the gateway hears of it, so that no order exists which we could lose track of.
  if (!(await insertPayment(deps.db, payment))) throw new Refusal('payment_open', {paymentId: open?.id});
  return checkOut(deps, payment);
};
