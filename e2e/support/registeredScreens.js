import fs from 'node:fs';

import { can } from '../../domain/access.js';
import { filesUnder, inProject } from '../../scripts/lib/project.js';

// Node cannot import the registry, whose entries import JSX, so its text is read instead.
const ENTRY =
  /name: '(?<name>[^']+)',\s*path: '(?<path>[^']*)',[^}]*?permission: '(?<permission>\w+)'/g;

function entriesIn(file) {
  const source = fs.readFileSync(file, 'utf8');
  const entries = [...source.matchAll(ENTRY)].map(({ groups }) => ({ ...groups }));
  if (entries.length !== source.split(/\bpath:/).length - 1) {
    throw new Error(`Each entry in ${file} must give its name, path and permission in that order.`);
  }
  return entries;
}

/** `{name, path, permission}` of every registered screen that this user may open. */
export const registeredScreens = (user) =>
  filesUnder(inProject('mobile/src/navigation/areas'))
    .flatMap(entriesIn)
    .filter(({ permission }) => can(user, permission));
