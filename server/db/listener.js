import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

const RETRY_MS = 500;
const HEARTBEAT_MS = 10_000;

const ignore = () => {};

/** Holds a LISTEN connection open. Messages sent between `onLost` and `onBack` are missed. */
export async function keepListening(options, channel, { onMessage, onLost, onBack }) {
  let isStopped = false;
  let current;

  async function connect() {
    const client = new pg.Client({ ...options, query_timeout: HEARTBEAT_MS });
    current = client;
    client.on('error', () => client.end());
    client.on('notification', ({ payload }) => onMessage(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${client.escapeIdentifier(channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    // A connection that only listens never learns that the network dropped it.
    const beat = () => client.query('SELECT 1').catch(() => client.end());
    const heartbeat = setInterval(beat, HEARTBEAT_MS).unref();
    client.once('end', () => {
      clearInterval(heartbeat);
      if (!isStopped) reconnect();
    });
  }

  async function reconnect() {
    onLost?.();
    let isBack = false;
    while (!isBack) {
      await sleep(RETRY_MS);
      if (isStopped) return;
      isBack = await connect().then(() => true, ignore);
    }
    if (!isStopped) onBack?.();
  }

  await connect();
  return {
    async stop() {
      isStopped = true;
      await current.end();
    },
  };
}
