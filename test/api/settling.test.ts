import {rupees} from '@saakh/core';
import {describeOrder, moveOrder} from '@saakh/dev/gateway/orders';
import {sendWebhook} from '@saakh/dev/outside/standIns';
import {WEBHOOK_SECRET} from '@saakh/dev/settings';
import {startWorker} from '@saakh/server/jobs/worker';
import {sweepPayments} from '@saakh/server/payments/sweepPayments';
import {SIGNATURE_HEADER, signWebhook, WEBHOOK_PATH} from '@saakh/server/ports/gateway';
import {expect, test, vi} from 'vitest';

import {anyUrl, atOnce, cardholder, deps, holdNext, instanceWith, logged, ok, only, passTime, runJobs, sql, standIns} from './system';

const paying = async () => {
  const me = await cardholder();
  const {payment, page} = await ok(me.pay());
  return {
    me,
    page,
    order: standIns.orders[payment.reference],
    poll: () => ok(me.call('GET /payments/:paymentId', {paymentId: payment.id})),
    stored: async () => (await sql('select status from payments where id = $1', payment.id))[0].status,
    credits: () => me.account.postings.filter(({category}) => category === 'payment'),
  };
};

const sweep = async () => {
  await sweepPayments(deps);
  await runJobs();
};

test('webhooks, polls and sweeps all at once credit the card once and send one e-mail', async () => {
  const {me, order, poll, credits} = await paying();
  const captured = moveOrder(order, 'success');
  passTime(60);
  await atOnce(index => [() => sendWebhook(anyUrl(), captured), poll, () => sweepPayments(deps)][index % 3]());
  await runJobs();
  expect(credits()).toMatchObject([{amount: rupees(5000)}]);
  expect(me.letters()).toHaveLength(1);
  expect(await poll()).toMatchObject({status: 'success', credited: true});
});

test('with no webhook and no app, the sweep finds the money', async () => {
  const {order, credits} = await paying();
  moveOrder(order, 'success');
  passTime(60);
  await sweep();
  expect(credits()).toHaveLength(1);
});

test('with the bank down for an hour, the credit lands afterwards and counts from its capture', async () => {
  const {order, credits} = await paying();
  standIns.troubles.cardSystem = 'down';
  await standIns.settle(order.reference, 'success');
  for (let quarter = 0; quarter < 4; quarter++) {
    await sweep();
    passTime(900);
  }
  expect(credits()).toEqual([]);
  expect(await deps.metrics.report()).toContain('saakh_backlog_oldest_seconds{kind="uncredited_payments"} 3600');
  delete standIns.troubles.cardSystem;
  await sweep();
  expect(credits()).toMatchObject([{postedAt: order.capturedAt}]);
  expect(await deps.metrics.report()).toContain('saakh_backlog{kind="uncredited_payments"} 0');
});

test('a credit whose reply was lost is not made twice', async () => {
  const {order, poll, credits} = await paying();
  standIns.troubles.cardSystem = only('creditPayment', 'lose_reply');
  await standIns.settle(order.reference, 'success');
  await runJobs();
  expect(await poll()).toMatchObject({credited: false});
  delete standIns.troubles.cardSystem;
  await runJobs();
  expect([credits().length, (await poll()).credited]).toEqual([1, true]);
});

test('a credit held by a worker that died is queued again', async () => {
  const {order, credits} = await paying();
  await standIns.settle(order.reference, 'success');
  await sql("update graphile_worker._private_jobs set locked_at = now(), locked_by = 'dead', attempts = 1 where key like 'creditPayment:%'");
  await runJobs();
  expect(credits()).toHaveLength(0);
  await sweep();
  expect(credits()).toHaveLength(1);
});

test("credits go on being made after the queue loses its database in the middle of a job's bookkeeping", async () => {
  const [first, second] = [await paying(), await paying()];
  await sql('create trigger cut before delete on graphile_worker._private_jobs execute function refuse_audit_change()');
  const worker = startWorker(deps);
  await standIns.settle(first.order.reference, 'success');
  await expect.poll(() => logged.join(), {timeout: 20_000}).toContain('Failed to complete jobs');
  await sql('drop trigger cut on graphile_worker._private_jobs');
  await standIns.settle(second.order.reference, 'success');
  await expect.poll(second.credits, {timeout: 20_000}).toHaveLength(1);
  await worker.stop();
});

test('success never turns back', async () => {
  const {order, stored} = await paying();
  await standIns.settle(order.reference, 'success');
  for (const status of ['failed', 'pending', 'expired']) expect((await sendWebhook(anyUrl(), {...describeOrder(order), status})).status).toBe(200);
  expect(await stored()).toBe('success');
});

test.each(['failed', 'pending'])('a slow enquiry that heard "%s" cannot undo the success that overtook it', async status => {
  const me = await cardholder();
  standIns.troubles.gateway = only('createOrder', 'lose_reply');
  await me.pay();
  const {id: paymentId, reference} = (await me.summary()).openPayment;
  moveOrder(standIns.orders[reference], status);
  const slow = holdNext(standIns.ports.gateway, 'findOrder', {actsFirst: true});
  const polling = ok(me.call('GET /payments/:paymentId', {paymentId}));
  await slow.reached;
  await standIns.settle(reference, 'success');
  slow.release();
  expect(await polling).toMatchObject({status: 'success'});
});

test('a failure that turns to success four days later is credited, with a newer payment open', async () => {
  const {me, order, credits} = await paying();
  await standIns.settle(order.reference, 'failed');
  passTime(4 * 86_400);
  await me.signIn();
  const {payment: newer} = await ok(me.pay());
  moveOrder(order, 'success');
  await sweep();
  expect(credits()).toHaveLength(1);
  expect((await me.summary()).openPayment.id).toBe(newer.id);
});

test('a failed payment is asked about ever less often, for five days', async () => {
  const {order} = await paying();
  await standIns.settle(order.reference, 'failed');
  const enquiries = vi.spyOn(standIns.ports.gateway, 'findOrder');
  const hoursAsked = [];
  for (let hour = 1; hour <= 7 * 24; hour++) {
    passTime(3600);
    await sweepPayments(deps);
    if (enquiries.mock.calls.splice(0).some(([{reference}]) => reference === order.reference)) hoursAsked.push(hour);
  }
  expect(hoursAsked.slice(0, 7)).toEqual([1, 2, 3, 4, 5, 7, 9]);
  expect(hoursAsked.slice(-2)).toEqual([120, 126]);
});

test('a forged, altered or mismatched webhook changes nothing', async () => {
  const {order, stored} = await paying();
  const claim = {...describeOrder(order), status: 'success'};
  const post = signature => fetch(anyUrl() + WEBHOOK_PATH, {method: 'POST', body: JSON.stringify(claim), headers: {[SIGNATURE_HEADER]: signature}});
  const refused = [
    await sendWebhook(anyUrl(), claim, 'a-guess'),
    await post(''),
    await post(signWebhook(WEBHOOK_SECRET, JSON.stringify(describeOrder(order)))),
  ];
  expect(refused.map(({status}) => status)).toEqual([401, 401, 401]);
  await sendWebhook(anyUrl(), {...claim, amount: 100});
  expect(await stored()).toBe('pending');
});

test("an enquiry answered with another order's success changes nothing", async () => {
  const {order, poll} = await paying();
  vi.spyOn(standIns.ports.gateway, 'findOrder').mockResolvedValue({order: {...describeOrder(order), reference: 'PAY-OTHER', status: 'success'}});
  expect(await poll()).toMatchObject({status: 'pending'});
});

test.each(['GET', 'POST'])("the payer's return by %s is not believed, and only prompts an enquiry", async method => {
  const {order, page, stored} = await paying();
  expect((await fetch(`${page.returnUrl}?status=success`, {method})).status).toBe(200);
  expect(await stored()).toBe('pending');
  moveOrder(order, 'success');
  await fetch(`${page.returnUrl}?status=failed`, {method});
  expect(await stored()).toBe('success');
});

test('during a rotation, webhooks signed with either secret are taken', async () => {
  const newSecret = 'the-next-secret-of-the-stand-in-gateway';
  const {url} = await instanceWith({GATEWAY_WEBHOOK_SECRETS: `${newSecret},${WEBHOOK_SECRET}`});
  for (const secret of [newSecret, WEBHOOK_SECRET]) {
    const {order, stored} = await paying();
    await sendWebhook(url, moveOrder(order, 'success'), secret);
    expect(await stored()).toBe('success');
  }
});
