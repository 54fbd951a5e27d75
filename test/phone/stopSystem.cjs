const {once} = require('node:events');

module.exports = async () => {
  globalThis.system.disconnect();
  await once(globalThis.system, 'exit');
};
