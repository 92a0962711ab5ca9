import axios from 'axios';

const functionsAsIds = (_key, value) =>
  typeof value === 'function' ? { functionId: value.functionId } : value;
const idsAsFunctions = (_key, value) => (value?.functionId ? remote(value.functionId) : value);

function remote(functionId) {
  async function call(...args) {
    const { data } = await axios.post(
      `${process.env.REMOTE_CONTROL_URL}/${functionId}`,
      JSON.stringify(args, functionsAsIds),
      { headers: { 'Content-Type': 'application/json' }, responseType: 'text' },
    );
    const { result, error } = JSON.parse(data, idsAsFunctions);
    if (error) throw new Error(error);
    return result;
  }
  return Object.assign(call, { functionId });
}

/**
 * Gives the calling suite a real server. Once tests begin, the result holds `server` and the
 * exports of server/test/support/{people,world}.js, whose functions are all async.
 */
export function withRealServer() {
  const support = {};
  beforeAll(async () => {
    Object.assign(support, await remote(0)(process.env.JEST_WORKER_ID));
    process.env.EXPO_PUBLIC_SERVER_URL = support.server.url;
  });
  return support;
}
