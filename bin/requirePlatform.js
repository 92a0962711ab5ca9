// Imported before anything else is loaded, and written in syntax that old versions can read.
const [major, minor] = process.versions.node.split('.').map(Number);

if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Freight Bidding needs Node 20.19 or later, and this is ${process.versions.node}.`);
  process.exit(1);
}

// The promise that nothing is lost rests on syncing folders to disk, which Windows does not offer.
if (process.platform === 'win32') {
  console.error('The Freight Bidding server runs on Linux and macOS. On Windows, run it in WSL.');
  process.exit(1);
}
