import { after, before } from 'node:test';
import { startTestServer } from './server.js';

/** One server for a whole test file. The object is filled in before the first test. */
export function serverForFile(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close());
  return server;
}

export const tasksOf = async (transporter, request) =>
  (await transporter.all('/jobs')).filter(({ requestId }) => requestId === request.id);

/** The notifications about a request, oldest first. */
export const inboxOf = async (client, request) =>
  (await client.all('/notifications'))
    .filter(({ requestId }) => requestId === request.id)
    .reverse();

export const types = (items) => items.map(({ type }) => type);

/** How many of the calls succeeded, and the codes of the rest. */
export async function outcomesOf(calls) {
  const results = await Promise.allSettled(calls);
  const codes = results.filter(({ reason }) => reason).map(({ reason }) => reason.code);
  return { succeeded: results.length - codes.length, codes: [...new Set(codes)] };
}
