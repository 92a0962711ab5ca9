#!/usr/bin/env node
import './requirePlatform.js';

import('../server/commands/index.js').then(
  ({ runCommand }) => runCommand(process.argv.slice(2)),
  (error) => {
    if (!/^Cannot find package/.test(error.message)) throw error;
    console.error('The packages are not installed. Run "npm install" first, or use "npm start".');
    process.exit(1);
  },
);
