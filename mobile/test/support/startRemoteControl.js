const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Jest's global set-up: one process holds the real servers of all test files, and ends with jest. */
module.exports = async () => {
  const child = fork(path.join(__dirname, '../../../server/test/support/remoteControl.js'));
  [process.env.REMOTE_CONTROL_URL] = await once(child, 'message');
  child.unref();
  child.channel.unref();
};
