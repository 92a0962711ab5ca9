// Preloaded into a server process: its syncs fail once DATA_DIR holds a file named disk-is-full.
import fs from 'node:fs';
import path from 'node:path';

const { fsyncSync } = fs;

fs.fsyncSync = (descriptor) => {
  if (!fs.existsSync(path.join(process.env.DATA_DIR, 'disk-is-full'))) return fsyncSync(descriptor);
  throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
};
