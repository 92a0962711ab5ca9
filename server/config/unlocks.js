import fs from 'node:fs/promises';
import path from 'node:path';

// The operator lifts a phone's lock by leaving a note in the data folder, because no command can
// open the embedded database while a server has it.

const noteFor = (dataDir, phone) => path.join(dataDir, `unlock${phone}`);

export const leaveUnlock = (dataDir, phone) => fs.writeFile(noteFor(dataDir, phone), '');

/** Whether there was a note. It works once. */
export const takeUnlock = (dataDir, phone) =>
  fs.unlink(noteFor(dataDir, phone)).then(
    () => true,
    () => false,
  );
