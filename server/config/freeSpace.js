import fs from 'node:fs';

import { ensure } from '#domain/errors.js';
import { MEGABYTE } from '#domain/limits.js';

// A tenth of the disk, within these bounds. The least is four of the database's log files.
const FLOOR = { share: 0.1, least: 64 * MEGABYTE, most: 512 * MEGABYTE };

/** The bytes that are `free` on a folder's disk, and those of them `spare` above the floor. */
export async function spaceIn({ dataDir, freeSpaceFloor }) {
  const { bavail, blocks, bsize } = await fs.promises.statfs(dataDir);
  const usualFloor = Math.min(Math.max(blocks * bsize * FLOOR.share, FLOOR.least), FLOOR.most);
  const free = bavail * bsize;
  return { free, spare: free - (freeSpaceFloor ?? usualFloor) };
}

/** Papers and backups stop at the floor, so that the database always has room for quotes. */
export async function ensureRoom(config, bytes = 0) {
  ensure((await spaceIn(config)).spare >= bytes, 'disk_full');
}
