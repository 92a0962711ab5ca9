import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { StartupError } from './startupError.js';

export const papersFolder = (dataDir) => path.join(dataDir, 'papers');
export const paperFile = (dataDir, documentId) => path.join(papersFolder(dataDir), documentId);

/** Syncing a folder makes the names in it durable. */
export async function syncToDisk(fileOrFolder) {
  const handle = await fs.promises.open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

export function ensureDataFolder(dataDir) {
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    fs.accessSync(dataDir, fs.constants.R_OK | fs.constants.W_OK);
  } catch (error) {
    throw new StartupError(`Cannot write to the data folder ${dataDir} (${error.code}).`);
  }
}

/** The signing secret of this data folder, made at the first start. */
export function storedSecret(dataDir) {
  ensureDataFolder(dataDir);
  const file = path.join(dataDir, 'jwt-secret');
  if (!fs.existsSync(file)) createOnce(file, randomBytes(48).toString('base64url'));
  const secret = fs.readFileSync(file, 'utf8').trim();
  if (!secret) throw new StartupError(`${file} is empty. Delete it to have a new secret made.`);
  return secret;
}

// A link appears whole or not at all, and fails if another process was first.
function createOnce(file, text) {
  const draft = `${file}.${randomBytes(6).toString('hex')}`;
  fs.writeFileSync(draft, text, { mode: 0o600, flush: true });
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    fs.rmSync(draft);
  }
}
