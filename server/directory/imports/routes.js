import { LIMITS } from '#domain/limits.js';
import { importSchema } from '#domain/schemas/directory.js';
import { write } from '../../http/declare.js';
import { importReport } from '../../views/imports.js';
import { endImport, importInParts, readFileOf } from './importing.js';

const PERMISSIONS = {
  consignees: 'manageMasters',
  products: 'manageMasters',
  transporters: 'manageTransporters',
  trucks: 'manageFleet',
  drivers: 'manageFleet',
};

export const importRoutes = Object.entries(PERMISSIONS).map(([kind, permission]) =>
  write(`POST /imports/${kind}`, {
    summary: `Add the sound, new ${kind} of a CSV or Excel file; \`?preview=true\` stores nothing`,
    permission,
    input: importSchema,
    upload: { bytes: LIMITS.importBytes, prepare: (call) => readFileOf(kind, call) },
    inParts: (command) => importInParts(kind, command),
    run: (context) => endImport(kind, context),
    // Each record that it adds has an entry of its own.
    audited: false,
    view: importReport,
  }),
);
