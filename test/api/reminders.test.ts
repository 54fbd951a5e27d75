import {addDays, indiaInstant} from '@saakh/core';
import {sendReminders} from '@saakh/server/notices/sendReminders';
import {expect, test, vi} from 'vitest';

import {atOnce, cardholder, instances, ok, standIns, stranger} from './system';

const sweepAt = async ({account}, daysBeforeDue, time = '10:00') => {
  vi.setSystemTime(indiaInstant(addDays(account.cycles[0].dueDate, -daysBeforeDue), time));
  await atOnce(index => sendReminders(instances[index % 2].deps));
};
const received = me => [me.texts().length, me.letters().length];

test('a reminder goes by SMS and e-mail three days before and on the day, by day, once however many instances run', async () => {
  const me = await cardholder();
  const schedule = [
    [4, '10:00', 0],
    [3, '08:59', 0],
    [3, '19:00', 0],
    [3, '09:00', 1],
    [3, '15:00', 1],
    [2, '10:00', 1],
    [0, '18:59', 2],
    [-1, '10:00', 2],
  ];
  for (const [daysBeforeDue, time, soFar] of schedule) {
    await sweepAt(me, daysBeforeDue, time);
    expect(received(me), `${daysBeforeDue} days before, at ${time}`).toEqual([soFar, soFar]);
  }
  expect(me.texts()).toEqual([expect.stringContaining('Rs 5,000.00 is due on 13 Jan 2027'), expect.stringContaining('due today')]);
});

test('none goes to someone who has paid, whose payment is being applied, who switched them off or who never registered', async () => {
  const [paid, applying, unwilling, owing] = [await cardholder(), await cardholder(), await cardholder(), await cardholder()];
  const unregistered = stranger({due: 500_000});
  paid.buy(5000, {direction: 'credit', category: 'payment'});
  await standIns.settle((await ok(applying.pay())).payment.reference, 'success');
  expect(await ok(unwilling.call('POST /profile/reminders', {on: false}))).toMatchObject({remindersOn: false});
  await sweepAt(owing, 3);
  expect([paid, applying, unwilling, unregistered, owing].flatMap(received)).toEqual([...Array(8).fill(0), 1, 1]);
});

test('a reminder that could not be sent goes with the next sweep, without repeating the one that was', async () => {
  const me = await cardholder();
  standIns.troubles.mail = 'down';
  await sweepAt(me, 3);
  expect(received(me)).toEqual([1, 0]);
  delete standIns.troubles.mail;
  await sweepAt(me, 3, '10:30');
  expect(received(me)).toEqual([1, 1]);
});

test('a holder who uses the app in Hindi is reminded in Hindi', async () => {
  const me = await cardholder();
  expect(await ok(me.call('POST /profile/reminders', {language: 'hi'}))).toMatchObject({remindersOn: true});
  await sweepAt(me, 0);
  expect([me.texts()[0], me.letters()[0].subject]).toEqual([expect.stringContaining('5,000.00 आज देय हैं'), 'आपके कार्ड का बिल आज देय है']);
});
