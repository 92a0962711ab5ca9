import { i18n } from '../../locales';
import { keptFiles } from '../../platform/keptFiles';
import { call } from '../api';
import { FILE_TIMEOUT } from '../files';
import { CallFailure } from '../http';
import { patchStoredRequest } from '../storedCache';

async function paperUpload({ id, body }, options) {
  const file = await keptFiles.formPart(id);
  if (!file) throw new CallFailure({ code: 'file_lost' }, 400);
  const data = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (value !== undefined) data.append(name, String(value));
  }
  data.append('file', file);
  return { data, timeout: FILE_TIMEOUT, ...options };
}

const TYPES = {
  status: {
    path: 'trip-events',
    list: 'tripEvents',
    callOptions: ({ body }) => ({ data: body }),
    reversalOf: (event) => !event.undoneAt && { verb: 'undo', data: {} },
  },
  paper: {
    path: 'documents',
    list: 'documents',
    callOptions: paperUpload,
    reversalOf: (paper) =>
      !paper.removed && { verb: 'remove', data: { reason: i18n.t('papers.reasons.mistake') } },
  },
};

export const ENTRY_TYPES = Object.keys(TYPES);

/** Lays a status or paper, as the server answered it, over the cached request. */
export function cacheRecord(type, record) {
  const { list } = TYPES[type];
  return patchStoredRequest(record.requestId, ({ [list]: records }) => ({
    [list]: records.some(({ id }) => id === record.id)
      ? records.map((one) => (one.id === record.id ? { ...one, ...record } : one))
      : [...records, record],
  }));
}

/** `options` (`signal`, `onUploadProgress`) apply to a paper's upload. */
export async function deliver(entry, options) {
  const { path, callOptions } = TYPES[entry.type];
  const record = await call(`/requests/${entry.requestId}/${path}`, {
    method: 'POST',
    idempotencyKey: entry.id,
    ...(await callOptions(entry, options)),
  });
  await cacheRecord(entry.type, record);
  return record;
}

/** A call with no reply may have arrived all the same, so the server is asked before forgetting. */
export async function takeBack(entry) {
  const { path, list, reversalOf } = TYPES[entry.type];
  const request = await call(`/requests/${entry.requestId}`);
  const record = request[list].find(({ senderRef }) => senderRef === entry.id);
  const reversal = record && reversalOf(record);
  if (!reversal) return;
  const options = { method: 'POST', data: reversal.data };
  await cacheRecord(entry.type, await call(`/${path}/${record.id}/${reversal.verb}`, options));
}
