import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

/** Sends `content`, or else streams the file at `path`, which so takes no memory however large. */
export async function sendFile(res, { type, name, content, path }) {
  if (!path) return res.attachment(name).type(type).send(content);
  const file = await open(path);
  res
    .attachment(name)
    .type(type)
    .set('Content-Length', (await file.stat()).size);
  return pipeline(file.createReadStream(), res).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
