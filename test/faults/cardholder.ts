import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

import {NO_CHARGE, rupees} from '@saakh/core';
import {apiClient, latestCode} from '@saakh/dev/apiClient';
import {post} from '@saakh/dev/bank/ledger';
import {SAMPLE_PASSWORD} from '@saakh/dev/samples/cardholders';

const ACTIONS_EACH = 12;
const MOST_RETRIES = 100;

/** Uses the API as a patient cardholder would, tapping Retry until there is an answer. Returns what they were told. */
export const actAs = async ({holder, account, card: {cardId}, userName}, {chance, standIns, instances}) => {
  const heard = [];
  const session = {};
  const call = async (name, input, retries = 0) => {
    const answer = await apiClient(() => chance.pick(instances).url, session.token)(name, input).catch(() => undefined);
    if (answer) heard.push({name, key: input?.idempotencyKey, status: answer.status, code: answer.body.code});
    if (answer?.status < 500) return answer.body;
    if (retries === MOST_RETRIES) throw new Error(`${name} never got an answer`);
    return sleep(chance.between(100, 600)).then(() => call(name, input, retries + 1));
  };

  const command = (name, rest) => {
    const input = {cardId, idempotencyKey: randomUUID(), charge: NO_CHARGE, ...rest};
    return Promise.all([call(name, input), chance.oneIn(4) && call(name, input)]);
  };
  const confirm = async intent => ({
    challengeId: (await call('POST /otp/send', {cardId, intent})).challengeId,
    code: latestCode(standIns.inbox, holder.mobile),
  });
  const buy = () => post(account, {merchant: 'Shop', amount: rupees(chance.between(5001, 9000))});

  const pay = async () => {
    const started = await call('POST /payments', {
      cardId,
      amount: chance.between(10_000, 300_000),
      method: 'debit_card',
      charge: NO_CHARGE,
      payAgain: true,
    });
    const paymentId = started.payment?.id ?? started.details?.paymentId;
    const {payment, page} = started.payment || !paymentId ? started : await call('POST /payments/:paymentId/resume', {paymentId});
    if (!page) return;
    for (const step of chance.pick([
      ['success'],
      ['success'],
      ['pending', 'success'],
      ['failed', 'success'],
      ['cancel', 'success'],
      ['failed'],
      ['cancel'],
    ])) {
      await (step === 'cancel' ? call('POST /payments/:paymentId/cancel', {paymentId}) : standIns.settle(payment.reference, step));
      // Some close the app at once, which leaves it to the webhook or the sweep.
      if (!chance.oneIn(4)) await call('GET /payments/:paymentId', {paymentId});
    }
  };

  const convert = async () => {
    const {txnId} = buy();
    const {charge, options} = await call('POST /emi/quote', {txnId});
    const {months, instalment} = chance.pick(options);
    await command('POST /emi/convert', {txnId, months, instalment, charge, confirmation: await confirm({purpose: 'emi', txnId, months})});
  };

  const switchCard = async () => command((await call('GET /card')).status === 'active' ? 'POST /services/block' : 'POST /services/unblock');
  const others = [
    async () => command('POST /services/pin', {pin: '7890', confirmation: await confirm({purpose: 'pin'})}),
    async () => command('POST /services/replace', {reason: 'worn', charge: (await call('GET /services')).charges.replacement}),
    async () => command('POST /services/controls', await call('GET /services/controls')),
    () => command('POST /services/dispute', {txnId: buy().txnId, reason: 'not_mine'}),
  ];

  session.token = (await call('POST /auth/login', {userName, password: SAMPLE_PASSWORD})).token;
  for (let done = 0; done < ACTIONS_EACH; done++)
    await sleep(chance.between(0, 3000)).then(chance.pick([pay, pay, pay, pay, convert, convert, switchCard, switchCard, ...others]));
  if (chance.oneIn(2))
    await command('POST /services/hotlist', {
      reason: 'lost',
      confirmation: await confirm({purpose: 'hotlist', reason: 'lost', withReplacement: false}),
    });
  return heard;
};
