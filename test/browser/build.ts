import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

import {apiClient} from '@saakh/dev/apiClient';
import {BUILT_MAIN, productionSettings, startBuiltServer} from '@saakh/dev/builtServer';
import {READY_TO_REGISTER, SAMPLE_PASSWORD} from '@saakh/dev/samples/cardholders';
import {DEV_SETTINGS} from '@saakh/dev/settings';

import {expect, test} from './fixtures';

test('neither build holds a stand-in, a sample card or a test login', () => {
  const folders = ['..', '../../../app/dist'].map(folder => join(BUILT_MAIN, folder));
  const files = folders
    .flatMap(folder => readdirSync(folder, {recursive: true}).map(name => join(folder, name)))
    .filter(name => /\.(js|html|json|sql)$/.test(name));
  const everything = files
    .map(file => readFileSync(file, 'utf8'))
    .join()
    .toLowerCase();
  const telltales = [
    SAMPLE_PASSWORD,
    READY_TO_REGISTER.number,
    DEV_SETTINGS.SECRET_KEYS,
    DEV_SETTINGS.BANK_NAME,
    'asha.rao',
    'stand-in',
    'standIns',
    'bank desk',
    '@saakh/dev',
  ];
  expect(['corporate cards cannot register', ...telltales].filter(text => everything.includes(text.toLowerCase()))).toEqual([
    'corporate cards cannot register',
  ]);
});

test('the page comes with strict headers, and its hashed files compressed and cached for good', async ({request}) => {
  const page = await request.get('/home/pay');
  expect(page.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'none'; script-src 'self';"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
  const script = await request.get(/<script src="(.*?)"/.exec(await page.text())[1]);
  expect(script.headers()).toMatchObject({'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable'});
  expect((await request.get('/_expo/static/js/web/of-an-older-release.js')).status()).toBe(404);
  expect((await request.get('/api/bank')).headers()).toMatchObject({'cache-control': 'no-store', 'x-content-type-options': 'nosniff'});
});

test('a long reply from the API is compressed', async ({baseURL, me}) => {
  for (let count = 0; count < 50; count++) me.buy(100);
  const {token} = (await apiClient(() => baseURL)('POST /auth/login', {userName: me.userName, password: me.password})).body;
  const {headers, body} = await apiClient(() => baseURL, token)('GET /transactions');
  expect([headers.get('content-encoding'), body.transactions.length]).toEqual(['gzip', 50]);
});

test('metrics are on their own port and not on the public one', async ({request, system}) => {
  expect(await (await request.get(system.server.metricsUrl)).text()).toMatch(/saakh_backlog\{kind="uncredited_payments"\} \d/);
  expect(await (await request.get('/metrics')).text()).not.toContain('saakh_backlog');
});

test("a job's failure is counted with the instance's own", async ({request, system, standIns, baseURL, me}) => {
  const {token} = (await apiClient(() => baseURL)('POST /auth/login', {userName: me.userName, password: me.password})).body;
  standIns.troubles.mail = 'down';
  await apiClient(() => baseURL, token)('POST /auth/devices');
  await expect.poll(async () => (await request.get(system.server.metricsUrl)).text()).toMatch(/saakh_outside_failures_total\{system="mail"/);
});

test('a missing or weak setting stops the start and is named', async ({system}) => {
  const settings = await productionSettings({...system, settings: {BANK_HELPLINE: '', SECRET_KEYS: 'secret'}});
  const {status, stderr} = spawnSync(process.execPath, [BUILT_MAIN], {env: {...process.env, ...settings}, encoding: 'utf8'});
  expect([status, stderr]).toEqual([1, expect.stringMatching(/SECRET_KEYS is weak.*\nBANK_HELPLINE is missing/)]);
});

test('SIGTERM lets a request in flight finish, and then the process ends cleanly', async ({system, standIns, me}) => {
  const server = await startBuiltServer(system);
  const {token} = (await apiClient(() => server.url)('POST /auth/login', {userName: me.userName, password: me.password})).body;
  let stopping;
  standIns.troubles.cardSystem = operation => operation === 'listAccounts' && (stopping = server.stop('SIGTERM')) && 'slow';
  const answer = await apiClient(() => server.url, token)('GET /card').catch(() => undefined);
  // Windows has no signals: there the process is simply ended.
  expect([answer?.body.bankResponding, await stopping]).toEqual(process.platform === 'win32' ? [undefined, null] : [true, 0]);
});
