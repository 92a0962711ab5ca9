import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

const fewAtOnce = pLimit(4);

/**
 * Passes a stream on. All paced streams together move only a few chunks in each turn of the event
 * loop, so that a hundred files on a fast line leave it as free for quotes as one does.
 */
export async function* paced(chunks) {
  for await (const chunk of chunks) yield await fewAtOnce(nextTurn, chunk);
}

/** A browser reads a refusal only once it has sent its whole file, so the file has to be read. */
export function discardBody(req) {
  const nowhere = new Writable({ write: (_chunk, _encoding, done) => done() });
  // A sender who hangs up has had its answer.
  pipeline(paced(req), nowhere).catch(() => {});
}
