// Runs test files one after another in this process, which saves loading and warming up the server
// for each. Several processes may be given the same files: each runs those that it claims first.
import fs from 'node:fs';
import path from 'node:path';
import { before, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const [claimsFolder, ...files] = process.argv.slice(2);

// Starts the reporter, so that a process that is left no file still prints its totals.
before(() => {});

// If a test waits for something that can never come, Node ends the report. Nothing more may start.
let isReporting = true;
process.once('beforeExit', () => (isReporting = false));

for (const file of files) {
  if (!isReporting) break;
  const isMine =
    fs.mkdirSync(path.join(claimsFolder, encodeURIComponent(file)), { recursive: true }) !==
    undefined;
  if (isMine) await describe(file, () => import(pathToFileURL(file)));
}
