import {ERRORS} from '@saakh/core';
import {expect, test} from 'vitest';

import en from './catalogues/en.json';
import hi from './catalogues/hi.json';
import {explain} from './explain';
import {speakable} from './speakable';
import {wordingIn} from './wording';

const placeholders = tree =>
  typeof tree === 'string'
    ? (tree.match(/%\{\w+\}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(tree).map(([key, inner]) => [key, placeholders(inner)]));

test('Hindi has every key and placeholder that English has, and no other', () => {
  expect(placeholders(hi)).toEqual(placeholders(en));
});

test("every one of the API's refusals is worded in Hindi", () => {
  for (const code of Object.keys(ERRORS)) expect(hi.errors[code], code).toMatch(/\p{Script=Devanagari}/u);
});

test("a refusal that this version has never heard of still gets a sentence, and the bank's own words stay as they are", () => {
  expect(explain(wordingIn('en'), {code: 'from_the_future', details: {reason: '%{wait} $& <b>'}})).toBe(
    'Something went wrong on our side. %{wait} $& <b>',
  );
});

test.each([
  ['•••• •••• •••• 4417', 'ending 4 4 1 7'],
  ['+91 ••••• ••210', 'ending 2 1 0'],
  ['c••••@example.com', 'starts with c, at example.com'],
  ['Pay ₹1,23,456.05', 'Pay 123456 rupees 5 paise'],
  ['₹499.00', '499 rupees'],
])('a screen reader says "%s" as "%s"', (text, said) => expect(speakable(wordingIn('en'), text)).toBe(said));
