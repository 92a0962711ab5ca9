import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

function remoteFunctions(child) {
  const waiting = new Map();
  let calls = 0;

  const functionsAsIds = (_key, value) =>
    typeof value === 'function' ? { functionId: value.functionId } : value;
  const idsAsFunctions = (_key, value) => (value?.functionId ? remote(value.functionId) : value);

  function remote(functionId) {
    const call = (...args) =>
      new Promise((resolve, reject) => {
        const callId = (calls += 1);
        waiting.set(callId, { resolve, reject });
        child.send({ callId, functionId, args: JSON.stringify(args, functionsAsIds) });
      });
    return Object.assign(call, { functionId });
  }

  child.on('message', ({ callId, result, error }) => {
    const { resolve, reject } = waiting.get(callId);
    if (error) reject(new Error(error));
    else resolve(JSON.parse(result, idsAsFunctions));
  });
  return remote;
}

/**
 * Runs the real server in a child process for the calling suite. Once tests begin, the result holds
 * `server` and the exports of server/test/support/{people,world}.js, whose functions are all async.
 */
export function withRealServer() {
  const support = {};
  let child;

  beforeAll(async () => {
    child = fork(path.join(__dirname, '../../../server/test/support/remoteControl.js'), {
      execArgv: [],
    });
    await once(child, 'message');
    Object.assign(support, await remoteFunctions(child)(0)());
    process.env.EXPO_PUBLIC_SERVER_URL = support.server.url;
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return support;
}
