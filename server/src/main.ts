import {config} from 'dotenv';

import {startThread} from './threads/startThread';

config({quiet: true});
const requests = startThread('requests');
for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, requests.stop);

await requests.ended.catch((error: Error) => {
  console.error(`Saakh cannot run.\n${error.message}`);
  process.exit(1);
});
