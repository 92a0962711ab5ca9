// Runs test servers and these helpers in a process of their own, for the app's jest tests to call.
import { once } from 'node:events';

import express from 'express';

import * as people from './people.js';
import { startTestServer } from './server.js';
import * as world from './world.js';

const servers = new Map();

// Each of jest's workers has a server of its own, since tests move its clock.
async function supportFor(workerId) {
  if (!servers.has(workerId)) servers.set(workerId, await startTestServer());
  const { url, clock, codeFor } = servers.get(workerId);
  return { server: { url, clock, codeFor }, ...people, ...world };
}

const functions = [supportFor];
const functionsAsIds = (_key, value) =>
  typeof value === 'function' ? { functionId: functions.push(value) - 1 } : value;
const idsAsFunctions = (_key, value) => (value?.functionId ? functions[value.functionId] : value);

const listener = express()
  .set('json replacer', functionsAsIds)
  .post('/:functionId', express.json({ reviver: idsAsFunctions }), async (req, res) => {
    try {
      res.json({ result: await functions[req.params.functionId](...req.body) });
    } catch (error) {
      res.json({ error: error.message });
    }
  })
  .listen(0, '127.0.0.1');

// Jest may be too busy compiling to notice that an idle connection has closed.
listener.keepAliveTimeout = 0;
await once(listener, 'listening');
process.on('disconnect', () => {
  listener.close();
  for (const server of servers.values()) server.close();
});
process.send(`http://127.0.0.1:${listener.address().port}`);
