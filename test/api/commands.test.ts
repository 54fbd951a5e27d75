import {rupees} from '@saakh/core';
import {sweepCommands} from '@saakh/server/commands/readBack';
import {expect, test, vi} from 'vitest';

import {atOnce, cardholder, deps, holdNext, ok, only, passTime, refusal, runJobs, standIns, tally, visitor} from './system';

const REPLACEMENT = {reason: 'worn', charge: {fee: rupees(100), gst: rupees(18)}};

test('the bank acts, its reply is lost, and Retry finds the outcome without a second command or code', async () => {
  const me = await cardholder();
  const hotlisting = await me.hotlisting();
  standIns.troubles.cardSystem = only('sendCommand', 'lose_reply');
  const sends = vi.spyOn(standIns.ports.cardSystem, 'sendCommand');
  expect(await me.call('POST /services/hotlist', hotlisting)).toMatchObject({status: 202, body: {confirming: true}});
  expect(await ok(me.call('POST /services/hotlist', hotlisting))).toMatchObject({status: 'completed', confirming: false});
  expect(sends).toHaveBeenCalledOnce();
  expect(await me.requests()).toHaveLength(1);
});

test('the same request twenty times at once is one command, and each copy hears of it', async () => {
  const me = await cardholder();
  const change = me.command({pin: '7890', confirmation: await me.confirm({purpose: 'pin'})});
  const answers = await atOnce(() => me.call('POST /services/pin', change));
  expect([...new Set(answers.map(({body}) => body.id))]).toEqual(Object.keys(me.account.commands));
  await runJobs();
  expect(me.letters()).toHaveLength(1);
});

test('a key cannot be used for a different request', async () => {
  const me = await cardholder();
  const command = me.command();
  await ok(me.call('POST /services/block', command));
  expect(await refusal(me.call('POST /services/unblock', command))).toBe('key_reused');
});

test('a command that was stored and never sent is not replayed: past its deadline it is rejected, and the holder is told', async () => {
  const me = await cardholder();
  const command = me.command();
  standIns.troubles.cardSystem = only('sendCommand', 'down');
  await me.call('POST /services/block', command);
  delete standIns.troubles.cardSystem;
  passTime(29);
  await sweepCommands(deps);
  expect((await me.call('POST /services/block', command)).status).toBe(202);
  expect(await deps.metrics.report()).toContain('saakh_backlog{kind="unresolved_commands"} 1');

  passTime(2);
  await sweepCommands(deps);
  await runJobs();
  expect(me.texts()).toEqual([expect.stringContaining('request to block your card was not carried out')]);
  expect([await refusal(me.call('POST /services/block', command)), me.card.status]).toEqual(['not_delivered', 'active']);
});

test('unblocks racing a hot-listing leave the card hot-listed', async () => {
  const me = await cardholder();
  await ok(me.call('POST /services/block', me.command()));
  const hotlisting = await me.hotlisting();
  await atOnce(index => (index === 10 ? ok(me.call('POST /services/hotlist', hotlisting)) : me.call('POST /services/unblock', me.command())));
  standIns.troubles.cardSystem = 'down';
  expect([me.card.status, (await me.summary()).status]).toEqual(['hotlisted', 'hotlisted']);
});

test('an Unblock that is still on its way cannot undo a later Block', async () => {
  const me = await cardholder();
  await ok(me.call('POST /services/block', me.command()));
  const slow = holdNext(standIns.ports.cardSystem, 'sendCommand', {actsFirst: false});
  const unblocking = me.call('POST /services/unblock', me.command());
  await slow.reached;
  await ok(me.call('POST /services/block', me.command()));
  slow.release();
  expect([await refusal(unblocking), me.card.status]).toEqual(['card_changed', 'blocked']);
});

test('nothing holds up Block or Lost/Stolen: not an unresolved request, spent budgets, a lock or the mail server', async () => {
  const me = await cardholder();
  standIns.troubles.cardSystem = only('sendCommand', 'down');
  expect((await me.call('POST /services/replace', me.command(REPLACEMENT))).status).toBe(202);
  const exhaust = async call => expect(tally([...(await atOnce(call)), await call()])).toHaveProperty('too_many_tries');
  await exhaust(() => me.call('POST /otp/send', {cardId: me.cardId, intent: {purpose: 'pin'}}));
  await exhaust(() => visitor('POST /auth/recover', {forgot: 'password', ...me.login}));
  await exhaust(() => visitor('POST /register/verify-card', me.cardDetails));
  await atOnce(() => visitor('POST /auth/login', {...me.login, password: 'Wrong#1234'}));
  Object.assign(standIns.troubles, {
    mail: 'down',
    cardSystem: operation => (['listAccounts', 'quoteCharges'].includes(operation) ? 'down' : undefined),
  });

  await ok(me.call('POST /services/block', me.command()));
  await ok(me.call('POST /services/hotlist', await me.hotlisting()));
  await runJobs();
  expect(me.texts().filter(text => /card is (blocked|hot-listed)/.test(text))).toHaveLength(2);
  expect(me.letters()).toEqual([]);
  delete standIns.troubles.mail;
  await runJobs();
  expect(me.letters()).toHaveLength(2);
});
