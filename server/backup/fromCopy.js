// A process that writes a daily backup from a copy of the embedded database. Whatever befalls it
// or its engine, the server stays up. It ends with status 1 and a line on stderr if it fails.
import { connect } from '../db/index.js';
import { writeBackup } from './write.js';

// The server ends it, and then removes what it left.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit(1));

const { copyDir, ...options } = JSON.parse(process.argv[2]);
try {
  const db = await connect({ dataDir: copyDir, isThrowaway: true });
  await writeBackup(db, { ...options, papersBeside: true });
  process.exit(0);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
