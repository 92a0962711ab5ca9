// Runs a test server and these helpers in a process of their own, for the app's jest tests to call.
import * as people from './people.js';
import { startTestServer } from './server.js';
import * as world from './world.js';

const { url, clock, codeFor, close } = await startTestServer();
const functions = [() => ({ server: { url, clock, codeFor }, ...people, ...world })];

const functionsAsIds = (_key, value) =>
  typeof value === 'function' ? { functionId: functions.push(value) - 1 } : value;
const idsAsFunctions = (_key, value) => (value?.functionId ? functions[value.functionId] : value);

process.on('message', async ({ callId, functionId, args }) => {
  try {
    const result = await functions[functionId](...JSON.parse(args, idsAsFunctions));
    process.send({ callId, result: JSON.stringify(result ?? null, functionsAsIds) });
  } catch (error) {
    process.send({ callId, error: error.message });
  }
});
process.on('disconnect', close);
process.send({ isReady: true });
