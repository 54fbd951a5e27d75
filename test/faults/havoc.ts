import {setTimeout as sleep} from 'node:timers/promises';

import {sendWebhook} from '@saakh/dev/outside/standIns';

export const startHavoc = ({chance, standIns, instances, start, sql}) => {
  const counts = {};
  const count = what => (counts[what] = (counts[what] ?? 0) + 1);
  const crashes = [];
  let isRaging = true;

  for (const system of ['cardSystem', 'gateway', 'sms']) {
    standIns.troubles[system] = operation => {
      const trouble =
        chance.oneIn(['sendCommand', 'creditPayment', 'createOrder'].includes(operation) ? 6 : 25) &&
        chance.pick(['down', 'hang', 'lose_reply', 'lose_reply', 'garble']);
      if (trouble) count(`outside calls: ${trouble}`);
      return trouble;
    };
  }

  // Each copy takes its own time, so they also arrive out of order.
  standIns.announce = async order => {
    const copies = chance.pick([0, 1, 1, 2]);
    count(`webhooks ${['dropped', 'sent once', 'doubled'][copies]}`);
    for (let copy = 0; copy < copies; copy++)
      sleep(chance.between(0, 3000))
        .then(() => sendWebhook(chance.pick(instances).url, order))
        .catch(() => undefined);
  };

  const restart = async index => {
    await instances[index].stop('SIGKILL');
    instances[index] = await start();
  };

  const raging = (async () => {
    while (isRaging) {
      await sleep(chance.between(1000, 3000));
      count('instances killed');
      await restart(chance.between(0, 1));
      await sleep(chance.between(500, 2000));
      count('database cuts');
      await sql('select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()');
      await sleep(1000);
      for (const [index, {url, process}] of instances.entries()) if (process.exitCode !== null) await restart(index).then(() => crashes.push(url));
    }
  })();

  const stop = async () => {
    isRaging = false;
    await raging;
    for (const system of Object.keys(standIns.troubles)) delete standIns.troubles[system];
  };
  return {counts, crashes, stop};
};
