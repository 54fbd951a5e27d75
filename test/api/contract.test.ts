import {randomUUID} from 'node:crypto';

import {NO_CHARGE, rupees} from '@saakh/core';
import {moveDateOn, post} from '@saakh/dev/bank/ledger';
import {startStandIns} from '@saakh/dev/outside/standIns';
import {addCustomer} from '@saakh/dev/samples/cardholders';
import {OUTSIDE_TOKEN} from '@saakh/dev/settings';
import {httpConnector} from '@saakh/server/connectors/http';
import {shareLookups} from '@saakh/server/connectors/shareLookups';
import {cardSystemOperations} from '@saakh/server/ports/cardSystem';
import {gatewayOperations} from '@saakh/server/ports/gateway';
import {portOf} from '@saakh/server/ports/port';
import {smsOperations} from '@saakh/server/ports/sms';
import {afterAll, describe, expect, test, vi} from 'vitest';

const standIns = await startStandIns();
afterAll(standIns.close);

const TABLES = {cardSystem: cardSystemOperations, gateway: gatewayOperations, sms: smsOperations};
const overHttp = (system, token = OUTSIDE_TOKEN) =>
  httpConnector(TABLES[system], {url: `${standIns.url}/${system.replace('S', '-s')}`, token, timeoutMs: 5000});
const inSeconds = seconds => new Date(Date.now() + seconds * 1000).toISOString();

describe.each([
  ['in process', system => standIns.ports[system]],
  ['through the connectors', overHttp],
])('%s', (_, reach) => {
  const untried = new Set(Object.values(TABLES).flatMap(Object.keys));
  const [bank, gateway, sms] = Object.entries(TABLES).map(([system, table]) => {
    const port = reach(system);
    return portOf(table, (name, {input, output}) => async value => {
      untried.delete(name);
      return output.parse(await port[name](input.parse(value)));
    });
  });
  const customer = () => {
    const {holder, account, card} = addCustomer(standIns.bank, {due: rupees(5000)});
    const ids = {cardholderId: holder.cardholderId, accountId: account.accountId, cardId: card.cardId};
    const command = (instruction, rest?) => ({
      ...ids,
      instruction,
      commandId: randomUUID(),
      reference: 'SR-1',
      deadline: inSeconds(15),
      charge: NO_CHARGE,
      ...rest,
    });
    return {holder, account, card, ids, command};
  };

  test('a card is found only when every detail matches', async () => {
    const {holder, card, ids} = customer();
    const details = {cardNumber: card.number, birthDate: holder.birthDate};
    expect((await bank.findCard(details)).match).toMatchObject({cardId: ids.cardId, status: 'active'});
    expect(await bank.findCard({...details, expiry: '2099-01'})).toEqual({match: null});
    expect(await bank.getHolder(ids)).toMatchObject({mobile: holder.mobile});
  });

  test('changes come in pages of a hundred behind a cursor', async () => {
    const {account, ids} = customer();
    for (let count = 0; count < 100; count++) post(account, {merchant: 'Shop', amount: 100});
    const first = await bank.listChanges({...ids, cursor: null});
    const second = await bank.listChanges({...ids, ...first});
    const third = await bank.listChanges({...ids, ...second});
    expect([first, second, third].flatMap(({transactions, more}) => [transactions.length, more])).toEqual([100, true, 2, false, 0, false]);
  });

  test('a command is carried out once, can be looked up, and is refused when late, stale or wrongly charged', async () => {
    const {ids, command} = customer();
    const block = command({type: 'block', liftedBy: 'holder'});
    const reply = await bank.sendCommand(block);
    expect(await bank.sendCommand(block)).toEqual(reply);
    expect(await bank.findCommands({commands: [block, {...ids, commandId: randomUUID()}]})).toEqual({records: [reply.record]});

    const unblock = {type: 'unblock', statusVersion: reply.account.cards[0].statusVersion};
    const refused = [
      command(unblock, {deadline: inSeconds(-1)}),
      command({...unblock, statusVersion: 1}),
      command(unblock, {charge: {fee: 1, gst: 0}}),
    ];
    const replies = await Promise.all(refused.map(bank.sendCommand));
    expect(replies.map(({record}) => record.rejection.code)).toEqual(['not_delivered', 'card_changed', 'quote_changed']);
  });

  test('a payment is credited once, even with the card hot-listed', async () => {
    const {ids, command} = customer();
    await bank.sendCommand(command({type: 'hotlist', reason: 'lost'}));
    const credit = {...ids, paymentId: randomUUID(), reference: 'PAY-1', amount: rupees(2000), capturedAt: inSeconds(0)};
    expect(await bank.creditPayment(credit)).toEqual(await bank.creditPayment(credit));
    expect((await bank.listAccounts(ids)).accounts).toMatchObject([{totalDue: rupees(3000)}]);
  });

  test('a plan is quoted first, and takes the id of its command', async () => {
    const {account, ids, command} = customer();
    const {txnId} = post(account, {merchant: 'Shop', amount: rupees(12_000)});
    const {charge} = await bank.quoteEmi({...ids, txnId});
    const {record} = await bank.sendCommand(command({type: 'emi', txnId, months: 6, annualRatePercent: 13, instalment: 207651}, {charge}));
    expect((await bank.listPlans(ids)).plans).toMatchObject([{id: record.commandId, processingCharge: charge}]);
  });

  test('cycles, charges, controls, due accounts and the PIN key are there to read', async () => {
    const {account, ids} = customer();
    moveDateOn(account, 2);
    expect((await bank.listDueAccounts({withinDays: 3, cursor: null})).accounts.at(-1)).toMatchObject({accountId: ids.accountId});
    const reads = await Promise.all([bank.listCycles(ids), bank.quoteCharges(ids), bank.getControls(ids), bank.getPinKey({})]);
    expect(reads).toMatchObject([{cycles: [{totalDue: rupees(5000)}]}, {replacement: {fee: rupees(100)}}, {version: 1}, {kty: 'RSA'}]);
  });

  test('an order is created once, expires, and cannot be cancelled after success', async () => {
    const [{code}] = (await gateway.listBanks({})).banks;
    const order = () => ({
      reference: randomUUID(),
      amount: 100,
      method: 'netbanking',
      bankCode: code,
      returnUrl: standIns.url,
      expiresAt: inSeconds(60),
    });
    const [paid, stale] = [order(), {...order(), expiresAt: inSeconds(-1)}];
    expect(await gateway.findOrder(paid)).toEqual({order: null});
    expect(await gateway.createOrder(paid)).toEqual(await gateway.createOrder(paid));
    await standIns.settle(paid.reference, 'success');
    expect([await gateway.cancelOrder(paid), await gateway.createOrder(stale)]).toMatchObject([
      {order: {status: 'success'}},
      {order: {status: 'expired'}},
    ]);
  });

  test('an SMS is sent, and a failure is a rejection', async () => {
    await sms.send({to: '+915550000000', text: 'नमस्ते'});
    expect(standIns.inbox.at(-1).text).toBe('नमस्ते');
    standIns.troubles.sms = 'down';
    await expect(sms.send({to: '+915550000000', text: 'Hello'})).rejects.toThrow();
    delete standIns.troubles.sms;
  });

  test('every operation has been tried', () => expect([...untried]).toEqual([]));
});

test('a connector with the wrong token is turned away', async () => {
  await expect(overHttp('gateway', 'wrong').listBanks({})).rejects.toMatchObject({code: 'HTTP_401'});
});

test('lookups made together are one call, each gets its own records, and a garbled record fails them instead of going missing', async () => {
  const connector = overHttp('cardSystem');
  const bank = shareLookups(connector);
  const commands = Array.from({length: 3}, () => {
    const {account, card} = addCustomer(standIns.bank, {});
    return {accountId: account.accountId, cardId: card.cardId, commandId: randomUUID()};
  });
  const block = {reference: 'SR-1', deadline: inSeconds(15), charge: NO_CHARGE, instruction: {type: 'block', liftedBy: 'holder'}};
  const sent = await Promise.all(commands.slice(1).map(ids => bank.sendCommand({...ids, ...block})));
  const lookUp = () => Promise.allSettled(commands.map(command => bank.findCommands({commands: [command]})));

  const calls = vi.spyOn(connector, 'findCommands');
  expect((await lookUp()).map(({value}) => value.records)).toEqual([[], ...sent.map(({record}) => [record])]);
  expect(calls).toHaveBeenCalledOnce();
  calls.mockResolvedValue({records: [{...sent[0].record, commandId: null}]});
  expect((await lookUp()).map(({status}) => status)).toEqual(Array(3).fill('rejected'));
});
