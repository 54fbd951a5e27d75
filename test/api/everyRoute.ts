import {randomUUID} from 'node:crypto';

import {NO_CHARGE} from '@saakh/core';

import {cardholder, ok} from './system';

/** A cardholder who owns one of everything, and a well-formed value for every field of every route. */
export const ownerOfEverything = async () => {
  const me = await cardholder();
  const {txnId} = me.buy(12_000, {merchant: 'Private Purchase'});
  const {payment} = await ok(me.pay());
  const statement = await ok(me.call('POST /statements', {cardId: me.cardId, fromMonth: '2026-12', toMonth: '2026-12'}));
  await ok(me.call('POST /emi/convert', await me.conversion(me.buy(9000, {merchant: 'Private Plan'}))));
  await ok(me.call('POST /services/dispute', me.command({txnId, reason: 'not_mine'})));
  const confirmation = await me.confirm({purpose: 'pin'});
  const values = {
    ...me.cardDetails,
    ...me.login,
    ...confirmation,
    ...(await ok(me.call('POST /auth/devices'))),
    ...(await ok(me.call('GET /services/controls'))),
    ...{cardId: me.cardId, txnId, paymentId: payment.id, statementId: statement.id, confirmation, intent: {purpose: 'pin'}, charge: NO_CHARGE},
    ...{ticket: 't'.repeat(43), forgot: 'user_name', currentPassword: 'Wrong#1234', newPassword: 'Banyan#4417', on: true, pin: '7890'},
    ...{amount: 500_000, method: 'debit_card', months: 6, instalment: 207651, fromMonth: '2026-12', toMonth: '2026-12'},
  };
  const reasons = {'POST /services/hotlist': 'lost', 'POST /services/replace': 'worn', 'POST /services/dispute': 'not_mine'};
  return {me, inputFor: name => ({...values, reason: reasons[name], idempotencyKey: randomUUID()})};
};

export const fieldsOf = schema => (schema?.options ?? (schema ? [schema] : [])).flatMap(({shape}) => Object.keys(shape));
