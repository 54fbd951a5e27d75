const {fork} = require('node:child_process');
const {join} = require('node:path');

module.exports = async () => {
  const system = (globalThis.system = fork(join(__dirname, 'system.ts'), {execArgv: ['--import', 'tsx']}));
  Object.assign(
    process.env,
    await new Promise((started, failed) => system.once('message', started).once('exit', () => failed(new Error('The server did not start.')))),
  );
};
