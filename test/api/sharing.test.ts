import {expect, test, vi} from 'vitest';

import {cardholder, instanceWith, logged, ok, runJobs, sql, standIns, wrongCode} from './system';

const cardholders = async count => {
  const people = [];
  for (let due = 100; people.length < count; due += 100) people.push({...(await cardholder({due})), due});
  return people;
};

/** Answers none of an operation's calls until all have come, so that their requests go on in the same turn. */
const inStep = (operation, calls) => {
  const {cardSystem} = standIns.ports;
  const [original, waiting] = [cardSystem[operation], []];
  vi.spyOn(cardSystem, operation).mockImplementation(async input => {
    const reply = await original(input);
    await new Promise(release => waiting.push(release) >= calls && waiting.forEach(each => each()));
    return reply;
  });
};

const trailOf = async ({cardId}) => (await sql('select event from audit_events where card_id = $1 order by id', cardId)).map(({event}) => event);

test('twenty cardholders who read at once each get only their own', async () => {
  const people = await cardholders(20);
  for (const me of people) await ok(me.call('POST /services/block', me.command()));
  const read = me => Promise.all([me.summary(), ok(me.call('GET /transactions')), me.requests(), ok(me.call('GET /spending'))]);
  expect(await Promise.all(people.map(read))).toMatchObject(
    people.map(({cardId, due}) => [{cardId, totalDue: due}, {transactions: [{amount: due}]}, [{cardId}], {merchants: [{amount: due}]}]),
  );
});

test('of cardholders who hot-list at once, only those with their own right code are heard, audited and told', async () => {
  const {as} = await instanceWith({});
  const people = await cardholders(6);
  const orders = await Promise.all(people.map(me => me.hotlisting()));
  orders[1].confirmation.code = wrongCode(orders[1].confirmation.code);
  orders[3].confirmation = orders[2].confirmation;
  inStep('quoteCharges', people.length);

  const answers = await Promise.all(people.map((me, index) => as(me.token)('POST /services/hotlist', orders[index])));
  await runJobs();
  expect(answers.map(({body}) => body.code ?? body.cardId)).toEqual(
    people.map(({cardId}, index) => ({1: 'wrong_code', 3: 'code_void'})[index] ?? cardId),
  );
  for (const [index, me] of people.entries()) {
    const outcome = [me.card.status, await trailOf(me), me.letters().length];
    expect(outcome).toEqual([1, 3].includes(index) ? ['active', [], 0] : ['hotlisted', ['hotlist_asked', 'hotlist_completed'], 1]);
  }
});

test("one cardholder's row that the database refuses fails nobody else", async () => {
  const {as} = await instanceWith({});
  const people = await cardholders(4);
  await sql(`alter table commands add constraint broken check (status <> 'completed' or card_id <> '${people[2].cardId}')`);
  inStep('sendCommand', people.length);

  const answers = await Promise.all(people.map(me => as(me.token)('POST /services/block', me.command())));
  expect(answers.map(({body}) => body.code ?? body.status)).toEqual(['completed', 'completed', 'internal', 'completed']);
  expect(await trailOf(people[0])).toEqual(['block_asked', 'block_completed']);
  logged.length = 0;
});

test('a conversion that loses to another keeps its code', async () => {
  const me = await cardholder();
  const purchase = me.buy(12_000);
  const conversions = [await me.conversion(purchase, 3), await me.conversion(purchase, 6)];
  inStep('quoteEmi', 2);
  const answers = await Promise.all(conversions.map(conversion => me.call('POST /emi/convert', conversion)));
  const loser = conversions[answers.findIndex(({body}) => body.code === 'already_converted')];
  expect(await sql('select id from challenges where cardholder_id = $1 and used_at is null', me.holder.cardholderId)).toEqual([
    {id: loser.confirmation.challengeId},
  ]);
});
