// Writes this release's sample backup, which the tests of every later release must restore.
import fs from 'node:fs';

import { writeBackup } from '../server/backup/write.js';
import { makeHistory } from '../server/test/support/history.js';
import { startTestServer } from '../server/test/support/server.js';
import { inProject } from './lib/project.js';

const { version } = JSON.parse(fs.readFileSync(inProject('package.json'), 'utf8'));
const file = inProject(`server/test/fixtures/backup-${version}.tar.gz`);

const server = await startTestServer();
await makeHistory(server);
await writeBackup(server.db, { dataDir: server.config.dataDir, file });
await server.close();
console.log(`Wrote ${file}`);
