import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands where the operator's SMS gateway would, so that codes pass through the real sender. */
export async function startSmsGateway() {
  const codes = new Map();
  const gateway = createServer(async (request, response) => {
    const { phone, code } = await json(request);
    codes.set(phone, code);
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${gateway.address().port}`,
    codeFor: (phone) => codes.get(phone),
    close: () => gateway.close(),
  };
}
