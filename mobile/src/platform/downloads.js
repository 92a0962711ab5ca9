import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'downloads');

/** Downloaded bytes as `{uri, name, type}`, which can be shown or handed to another app. */
export const downloads = {
  hold(bytes, { name, type }) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    return { uri: file.uri, name, type };
  },
  handOver: ({ uri, name, type }) => shareAsync(uri, { mimeType: type, dialogTitle: name }),
  clear() {
    if (folder().exists) folder().delete();
  },
};
