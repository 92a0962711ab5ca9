import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import pLimit from 'p-limit';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { validate } from '#domain/schemas/validate.js';
import { HOUR, MINUTE } from '#domain/time.js';
import { ensureRoom } from '../config/freeSpace.js';
import { queuesByKey } from '../queues.js';

const AT_ONCE = { inAll: 64, perCompany: 4 };
const LONGEST_SILENCE = MINUTE;
const FORM_FIELDS = { fields: 10, fieldSize: 4 * LIMITS.noteLength };
const FORM_BYTES = 32 * 1024;

export const incomingFolder = (dataDir) => path.join(dataDir, 'incoming');

const tooLarge = (bytes) =>
  new Refusal('file_too_large', { field: 'file', params: { limit: bytes / MEGABYTE } });

/** Removes what a killed process left. Files younger than `age` may be another process's. */
async function sweep(folder, age) {
  await fs.promises.mkdir(folder, { recursive: true });
  for (const name of await fs.promises.readdir(folder)) {
    const entry = path.join(folder, name);
    const { mtimeMs } = await fs.promises.stat(entry).catch(() => ({}));
    if (Date.now() - mtimeMs >= age) await fs.promises.rm(entry, { recursive: true, force: true });
  }
}

async function digestOf(file) {
  const hash = createHash('sha256');
  await pipeline(fs.createReadStream(file), hash);
  return hash.digest('hex');
}

/** Streams a multipart form's `file` into the folder, and its text fields into `req.body`. */
async function readForm(req, res, { folder, bytes }) {
  const storage = multer.diskStorage({ destination: (_req, _file, done) => done(null, folder) });
  const limits = { fileSize: bytes, files: 1, ...FORM_FIELDS };
  const read = promisify(multer({ storage, limits, defParamCharset: 'utf8' }).single('file'));
  // A sender who left while waiting for a turn sends no event that would end the reading.
  ensure(!req.destroyed, 'malformed_request');
  req.setTimeout(LONGEST_SILENCE);
  try {
    await read(req, res);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw tooLarge(bytes);
    throw error.syscall && error.syscall !== 'read' ? error : new Refusal('malformed_request');
  } finally {
    req.setTimeout(0);
  }
}

/** Runs a few tasks of each company at once. The rest wait, their bytes still with the sender. */
function takeTurns() {
  const inAll = pLimit(AT_ONCE.inAll);
  const companies = queuesByKey(AT_ONCE.perCompany);
  return async function inTurn(companyId, task) {
    const hasRoom = companies.countOf(companyId) < LIMITS.uploadsUnderWay;
    ensure(hasRoom, 'rate_limited', { params: { seconds: 10 } });
    return companies.run(companyId, () => inAll(task));
  };
}

/**
 * Takes the file of a route that declares `upload: { bytes, admit?, prepare? }`:
 * - `admit(call)` may refuse before a byte is read.
 * - `prepare(call)` does the slow work on `call.file`, `{ path, size, name }`, outside any
 *   transaction. What it gives becomes the write's `file`.
 * The file lies in a folder of its own, which is removed when the write has ended.
 */
export async function createUploads({ config, db }) {
  const incoming = incomingFolder(config.dataDir);
  const inTurn = takeTurns();
  // What the uploads under way may yet write, so that together they cannot pass the floor.
  let promised = 0;
  await sweep(incoming, db.engine === 'embedded' ? -Infinity : HOUR);

  async function receive({ input: schema, upload: { bytes, prepare } }, call, folder, req, res) {
    await readForm(req, res, { folder, bytes });
    const input = validate(schema, { ...req.query, ...req.body });
    ensure(req.file, 'required', { field: 'file' });
    const file = { path: req.file.path, size: req.file.size, name: req.file.originalname };
    const fileDigest = await digestOf(file.path);
    return { input, fileDigest, file: prepare ? await prepare({ ...call, input, file }) : file };
  }

  return async function withUpload(route, call, { req, res }, write) {
    const { bytes, admit } = route.upload;
    await admit?.(call);
    const size = Number(req.headers['content-length'] ?? bytes);
    if (size > bytes + FORM_BYTES) throw tooLarge(bytes);
    return inTurn(call.viewer.companyId, async () => {
      const folder = path.join(incoming, randomUUID());
      promised += size;
      try {
        await sweep(incoming, HOUR);
        await ensureRoom(config, promised);
        await fs.promises.mkdir(folder, { mode: 0o700 });
        return await write({ ...call, ...(await receive(route, call, folder, req, res)) });
      } catch (error) {
        throw error.code === 'ENOSPC' ? new Refusal('disk_full') : error;
      } finally {
        promised -= size;
        await fs.promises.rm(folder, { recursive: true, force: true });
      }
    });
  };
}
