import {readFileSync} from 'node:fs';

import {parse} from 'dotenv';
import {expect, test} from 'vitest';

import {readServerSettings, SETTING_NAMES} from './settings';

const example = parse(readFileSync(new URL('../../.env.example', import.meta.url)));
const filled = Object.fromEntries(Object.entries(example).map(([name, value]) => [name, value || 'Zk3v9QxT7bLw2Rn8Hy5Jd0Mc6Fs1Ua4Pe']));

test('.env.example lists every setting, and lacks only the secrets', () => {
  expect(Object.keys(example).sort()).toEqual(SETTING_NAMES.sort());
  expect(readServerSettings(filled).PORT).toBe(4000);
  expect(() => readServerSettings(example)).toThrow(/^SECRET_KEYS is missing\nGATEWAY_WEBHOOK_SECRETS is missing\n/);
});

test.each([
  ['DATABASE_URL', undefined, 'is missing'],
  ['SECRET_KEYS', 'changeme', 'is weak'],
  ['SECRET_KEYS', `${filled.SECRET_KEYS},${'a'.repeat(40)}`, 'is weak'],
  ['PUBLIC_URL', 'http://localhost.example.com', 'must be https'],
  ['CARD_SYSTEM_URL', 'cards.internal', 'must be an address'],
  ['TRUSTED_PROXIES', 'everyone', 'must be `none`'],
  ['PORT', 'eighty', ''],
])('%s=%s stops the start and is named', (name, value, problem) => {
  expect(() => readServerSettings({...filled, [name]: value})).toThrow(`${name} ${problem}`);
});
