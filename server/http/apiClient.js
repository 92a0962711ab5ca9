/**
 * Calls the API as one person. `call` gives `{ status, headers, body }` whatever the answer;
 * `get`, `post` and the rest give the body, and throw the refusal (`{ status, code, ... }`) if not 2xx.
 */
export function createApiClient(url, session = {}) {
  const client = { ...session };

  client.call = async (method, path, body, headers = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(client.accessToken && { Authorization: `Bearer ${client.accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonAnswer = response.headers.get('content-type')?.includes('json');
    const answer = isJsonAnswer ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  };

  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = async (path, ...rest) => {
      const { status, body } = await client.call(method.toUpperCase(), path, ...rest);
      if (status < 300) return body;
      const message = `${method} ${path}: ${status} ${JSON.stringify(body)}`;
      throw Object.assign(new Error(message), { status }, body.error);
    };
  }

  return client;
}
