import fs from 'node:fs';
import path from 'node:path';

import { tryLock } from 'fs-native-extensions';

import { ensureDataFolder } from '../config/dataFolder.js';
import { FolderLockedError, StartupError } from '../config/startupError.js';
import { startEngine } from './embeddedStream.js';

const POSTGRES_VERSION = '19';

export const databaseFolder = (dataDir) => path.join(dataDir, 'database');

/** Starts the engine on the data folder, which stays locked until `unlock` or the process's end. */
export async function startInFolder({ dataDir, mustExist, isThrowaway }) {
  const folder = databaseFolder(dataDir);
  const exists = fs.existsSync(folder);
  if (mustExist && !exists) {
    throw new StartupError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  const unlock = lockFolder(dataDir);
  try {
    if (exists) checkVersion(folder);
    const stream = await startEngine({ folder, isThrowaway }).catch((error) => {
      throw new StartupError(
        `The embedded database in ${folder} did not start (${error.message}). Check that its disk has room, or restore a backup into a new folder.`,
      );
    });
    return { stream, unlock };
  } catch (error) {
    unlock();
    throw error;
  }
}

// Two processes on one folder would lose commits. The operating system holds this lock, so it
// outlasts any query and never outlives its process.
function lockFolder(dataDir) {
  ensureDataFolder(dataDir);
  const descriptor = fs.openSync(path.join(dataDir, 'lock'), 'a', 0o600);
  const unlock = () => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new FolderLockedError(
    `The data folder ${dataDir} is locked: another Freight Bidding process is using it.`,
  );
}

function checkVersion(folder) {
  const file = path.join(folder, 'PG_VERSION');
  if (!fs.existsSync(file)) throw new StartupError(`${folder} does not hold a database.`);
  const version = fs.readFileSync(file, 'utf8').trim();
  if (version === POSTGRES_VERSION) return;
  throw new StartupError(
    `The database in ${folder} is of version ${version}, and this release reads ${POSTGRES_VERSION}. Back it up with the release that made it, and restore it with this one.`,
  );
}
