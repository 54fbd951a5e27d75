// Nothing in CI may aim a socket outside the machine, not even the UDP one that tools connect only to learn their own address.
const {Socket} = require('node:dgram');

Socket.prototype.connect = function refuse() {
  queueMicrotask(() => this.emit('error', new Error('CI has no network')));
};
