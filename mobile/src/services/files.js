import { MINUTE } from '#domain/time.js';
import { downloads } from '../platform/downloads';
import { accessKeyOf, useSession } from '../state/session';
import { call } from './api';

/** A file on a weak signal needs far longer than other calls. */
export const FILE_TIMEOUT = 10 * MINUTE;

const safeName = (name) => name.replace(/[\s/\\:*?"<>|#%[\]^`{}]+/g, '-');

/** Fetches a file as the signed-in user. `name` has its extension, and `type` is its media type. */
export async function downloadFile(path, { name, type, ...options }) {
  const bytes = await call(path, {
    responseType: 'arraybuffer',
    timeout: FILE_TIMEOUT,
    ...options,
  });
  return downloads.hold(bytes, { name: safeName(name), type });
}

/** Opens the share sheet on a phone, and saves the file in a browser. */
export const saveOrShareFile = async (path, file) =>
  downloads.handOver(await downloadFile(path, file));

// Papers and statements can show prices, so they go when the cache does.
useSession.subscribe(({ user }, before) => {
  if (before.user && accessKeyOf(user) !== accessKeyOf(before.user)) downloads.clear();
});
