import { routes } from '../../../routes.js';
import { allRecords } from './database.js';
import { pdfText } from './pdfText.js';
import { fieldsOf, pathOf, send } from './routes.js';

const reads = routes.filter(({ method }) => method === 'GET');

function textOf({ headers, body }) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  return (headers.get('content-type') === 'application/pdf' && pdfText(body)) || body.toString();
}

/** Each listed value of each filter, and each company and request for a filter that takes an id. */
function filtersOf(route, records) {
  const ids = records.filter(({ kind }) => /^(companies|requests)$/.test(kind)).map(({ id }) => id);
  return Object.entries(fieldsOf(route)).flatMap(([name, schema]) =>
    (schema.enum ?? (schema.format === 'uuid' ? ids : [])).map((value) => ({ [name]: value })),
  );
}

// Few pages, and a statement as PDF only when the filters are tried: drawing one is slow.
const QUICKLY = { limit: 200, format: 'csv' };

/** Follows a list to its end, and gives the last status. */
async function readPages(client, route, id, filter) {
  for (let cursor; ;) {
    const { status, body } = await send(client, route, {
      id,
      input: { ...QUICKLY, ...filter, cursor },
    });
    cursor = body.nextCursor;
    if (!cursor) return status;
  }
}

/**
 * Keeps all that reaches the named viewers from now on: replies, refusals, files and socket frames.
 * `gather` has each of them read all that the declared routes offer, then hands over what was kept.
 * `sent` holds their writes.
 */
export async function watch(cast, names) {
  const { server } = cast;
  const kept = [];
  const sent = [];
  for (const viewer of names) {
    const client = cast[viewer];
    const { call } = client;
    client.call = async (method, path, ...rest) => {
      const answer = await call(method, path, ...rest);
      if (method !== 'GET' && answer.status === 200) sent.push({ method, path, body: rest[0] });
      const where = `${method} ${path} (${answer.status} ${answer.headers.get('content-type')})`;
      kept.push({ viewer, where, text: textOf(answer) });
      return answer;
    };
    // A link opens no socket: see trips/driverLink.test.js.
    if (viewer === 'driver') continue;
    const { socket } = await client.connect();
    socket.on('message', (data) => kept.push({ viewer, where: 'a socket', text: String(data) }));
  }

  // A route's `:id` is tried with every record. Once it has opened one to an owner, every viewer
  // tries it with every record of that kind, each time.
  const tried = new Set();
  const opened = new Set();
  async function idsFor(route, records) {
    if (!route.path.includes(':id')) return [undefined];
    for (const { kind, id } of records) {
      const path = pathOf(route, { id });
      if (opened.has(route.path + kind) || tried.has(path)) continue;
      tried.add(path);
      const answers = await Promise.all(
        [cast.director, cast.winner].map((c) => c.call('GET', path)),
      );
      if (answers.some(({ status }) => status === 200)) opened.add(route.path + kind);
    }
    return records.filter(({ kind }) => opened.has(route.path + kind)).map(({ id }) => id);
  }

  async function gather({ withFilters = false } = {}) {
    const records = await allRecords(server.db);
    for (const route of reads) {
      const ids = await idsFor(route, records);
      const filters = withFilters ? filtersOf(route, records) : [];
      const readAs = async (viewer) => {
        for (const id of ids) {
          if ((await readPages(cast[viewer], route, id)) !== 200) continue;
          for (const filter of filters) await readPages(cast[viewer], route, id, filter);
        }
      };
      await Promise.all(names.map(readAs));
    }
    const logs = server.logs.map((text) => ({ viewer: 'the operator', where: 'the log', text }));
    return [...kept.splice(0), ...logs];
  }

  return { gather, sent };
}
