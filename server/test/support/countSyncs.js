// Preloaded into a server process: each sync of the database's log adds a byte to DATA_DIR/syncs.
import fs from 'node:fs';
import path from 'node:path';

const { fsyncSync, openSync } = fs;
const names = new Map();

fs.openSync = (file, ...rest) => {
  const descriptor = openSync(file, ...rest);
  names.set(descriptor, String(file));
  return descriptor;
};

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  if (!names.get(descriptor)?.includes('pg_wal')) return;
  fs.appendFileSync(path.join(process.env.DATA_DIR, 'syncs'), '.');
};
