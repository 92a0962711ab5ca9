import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterTest, temporaryFolder } from './processes.js';

/** A gateway on loopback. `calls` holds what it was sent; replace `answer` to make it slow or fail. */
export async function startGateway(t) {
  const gateway = { calls: [], answer: (res) => res.end('queued') };
  const server = createServer(async (req, res) => {
    const { method, headers } = req;
    const { searchParams: query } = new URL(req.url, gateway.url);
    gateway.calls.push({ method, headers, query, body: await text(req) });
    gateway.answer(res);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(t, () => server.close().closeAllConnections());
  return Object.assign(gateway, { url: `http://127.0.0.1:${server.address().port}` });
}

export function gatewayFile(t, content) {
  const file = path.join(temporaryFolder(t), 'gateway.json');
  fs.writeFileSync(file, typeof content === 'string' ? content : JSON.stringify(content));
  return file;
}
