import {expect, test} from 'vitest';

import {parseCode, parseUserName, unmetPasswordRules} from './credentials';

test('a user name is 6 to 20 letters, digits and dots, whatever its case and surrounding spaces', () => {
  expect(parseUserName('  Asha.Rao ')).toEqual({value: 'asha.rao'});
  expect([5, 6, 20, 21].map(length => parseUserName('a'.repeat(length)).problem)).toEqual(['too_short', undefined, undefined, 'too_long']);
  expect(['asha rao', 'asha_rao', 'आशा.राव'].map(name => parseUserName(name).problem)).toEqual(Array(3).fill('bad_characters'));
});

test.each([
  ['Abcde1#', ['length']],
  ['Abcdef1#', []],
  [`Ab1#${'x'.repeat(28)}`, []],
  [`Ab1#${'x'.repeat(29)}`, ['length']],
  ['abcdef1#', ['upper']],
  ['ABCDEF1#', ['lower']],
  ['Abcdefg#', ['digit']],
  ['Abcdef1 ', ['symbol']],
  ['Abcdef1₹', []],
])('the password "%s" misses %j', (password, unmet) => expect(unmetPasswordRules(password)).toEqual(unmet));

test('a code keeps its leading zeros', () => expect([' 004217 ', '004-217', '००४२१७'].map(parseCode)).toEqual(Array(3).fill({value: '004217'})));
