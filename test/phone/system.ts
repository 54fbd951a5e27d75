// The real server, in a process of its own since Jest's is dressed as a phone. Tests play the outside world through `STAGE_URL`.
import {once} from 'node:events';

import {rupees} from '@saakh/core';
import {latestCode} from '@saakh/dev/apiClient';
import {authorise} from '@saakh/dev/bank/authorise';
import {closeCycle} from '@saakh/dev/bank/closeCycle';
import {moveDateOn, post} from '@saakh/dev/bank/ledger';
import {createScratchDatabase, dropIfOurs, MIGRATIONS} from '@saakh/dev/database';
import {sendWebhook, startStandIns} from '@saakh/dev/outside/standIns';
import {addCustomer, SAMPLE_PASSWORD} from '@saakh/dev/samples/cardholders';
import {addLogins} from '@saakh/dev/samples/logins';
import {serve} from '@saakh/dev/serve';
import {startSourceServer} from '@saakh/dev/sourceServer';
import {findUserOf} from '@saakh/server/accounts/users';
import {openDatabase} from '@saakh/server/database/connection';
import {migrateDatabase} from '@saakh/server/database/migrate';
import {startWorker} from '@saakh/server/jobs/worker';
import {createLog} from '@saakh/server/operations/log';
import {Hono} from 'hono';

const [databaseUrl, standIns, log] = [await createScratchDatabase(), await startStandIns(), createLog('error')];
const db = openDatabase(databaseUrl, 10, log);
await migrateDatabase(db, MIGRATIONS);
const server = await startSourceServer({db, log, standIns});
const worker = startWorker(server.deps);
standIns.announce = order => sendWebhook(server.url, order);

const accountOf = ({account}) => standIns.bank.accounts[account.accountId];
const ACTIONS = {
  stranger: details => addCustomer(standIns.bank, {due: rupees(5000), ...details}),
  cardholder: async details => {
    const person = ACTIONS.stranger(details);
    const me = {...person, userName: person.holder.cardholderId.replace('-', '.'), password: SAMPLE_PASSWORD};
    await addLogins(db, [me]);
    return me;
  },
  isRegistered: async ({holder}) => (await findUserOf(db, holder)) !== undefined,
  code: ({holder}) => latestCode(standIns.inbox, holder.mobile),
  buy: (me, amount, entry) => post(accountOf(me), {merchant: 'Lotus Electronics', amount: rupees(amount), ...entry}),
  swipe: (me, where) => authorise(accountOf(me), {merchant: 'Shop', amount: rupees(100), ...where}) ?? 'approved',
  closeCycle: me => closeCycle(accountOf(me)),
  moveDateOn: (me, days) => moveDateOn(accountOf(me), days),
  settle: standIns.settle,
};
const stage = await serve(() =>
  new Hono().post('/:action', async c => c.json((await ACTIONS[c.req.param('action')](...(await c.req.json()))) ?? null)),
);

process.send({EXPO_PUBLIC_API_URL: server.url, STAGE_URL: stage.url});
await once(process, 'disconnect');
await worker.stop();
await dropIfOurs(databaseUrl);
process.exit();
