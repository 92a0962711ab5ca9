import { Directory, File, Paths } from 'expo-file-system';

// Not the cache, which the system empties when space runs low. Paths are made afresh each time,
// because iOS moves the app's folders at an update.
const folder = () => new Directory(Paths.document, 'outbox');
const fileOf = (id) => new File(folder(), id);

/** The files of papers that wait to be sent. */
export const keptFiles = {
  async keep(id, uri) {
    folder().create({ idempotent: true });
    await new File(uri).copy(fileOf(id));
  },
  /** What FormData takes for the file, or nothing if it is gone. */
  async formPart(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri, name: id, type: 'application/octet-stream' } : undefined;
  },
  async discard(id) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
