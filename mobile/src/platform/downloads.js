import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const FOLDER = 'downloads';
// The pickers leave their own copies of each paper in these.
const PICKER_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Downloaded bytes as `{uri, name, type}`, which can be shown or handed to another app. */
export const downloads = {
  hold(bytes, { name, type }) {
    const file = new File(Paths.cache, FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(bytes));
    return { uri: file.uri, name, type };
  },
  handOver: ({ uri, name, type }) => shareAsync(uri, { mimeType: type, dialogTitle: name }),
  clear() {
    for (const name of [FOLDER, ...PICKER_FOLDERS]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
