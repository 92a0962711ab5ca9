import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { paced } from './paced.js';

/** Sends `content`, or else streams the file at `path`, which so takes no memory however large. */
export async function sendFile(res, { type, name, content, path }) {
  if (!path) return res.attachment(name).type(type).send(content);
  const file = await open(path);
  const { size } = await file.stat();
  res.attachment(name).type(type).set('Content-Length', size);
  return pipeline(file.createReadStream(), paced, res).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
