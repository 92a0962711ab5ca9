import { randomUUID } from 'node:crypto';
import { chmod, link, mkdir, stat } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileTypeFromFile } from 'file-type/node';
import { ensure } from '#domain/errors.js';
import { LIMITS } from '#domain/limits.js';
import { PAPER_TYPES, SHOWN_TYPES } from '#domain/papers.js';
import { cleanText } from '#domain/typed/text.js';
import { paperFile, papersFolder, syncToDisk } from '../config/dataFolder.js';
import { workerPool } from '../workers/pool.js';

// One at a time: a decoded photo takes hundreds of megabytes.
const onWorker = workerPool(new URL('./convertPaper.js', import.meta.url), { maxThreads: 1 });

export const extensionOf = (contentType) => contentType.split('/')[1];

async function readableCopy({ path, size }) {
  ensure(size > 0, 'empty_file', { field: 'file' });
  const type = (await fileTypeFromFile(path).catch(() => undefined))?.mime;
  ensure(PAPER_TYPES.includes(type), 'unsupported_file', { field: 'file' });
  if (SHOWN_TYPES.includes(type)) return { path, contentType: type };
  const to = `${path}.converted`;
  return { path: to, contentType: await onWorker('convert', { from: path, to, type }) };
}

/** Only a PDF needs its name, having no picture. A form's stand-in, such as "blob", is none. */
function fileNameOf(given, contentType) {
  const { name, ext } = parse(cleanText(given).slice(-LIMITS.nameLength));
  return contentType === 'application/pdf' && ext ? `${cleanText(name)}.pdf` : null;
}

/** Judges an upload by its content, and leaves it on disk in a form that any browser shows. */
export async function preparePaper({ file, input }) {
  const { path, contentType } = await readableCopy(file);
  await chmod(path, 0o600);
  await syncToDisk(path);
  const { size } = await stat(path);
  const fileName = fileNameOf(input.fileName ?? file.name, contentType);
  return { id: randomUUID(), path, contentType, size, fileName };
}

/** The file has its name on disk before the row commits, so no row ever lacks its file. */
export async function keepPaper({ config: { dataDir } }, { id, path }) {
  await mkdir(papersFolder(dataDir), { recursive: true });
  await link(path, paperFile(dataDir, id)).catch((error) => {
    // A transaction that is tried again finds its own link.
    if (error.code !== 'EEXIST') throw error;
  });
  await syncToDisk(papersFolder(dataDir));
}
