import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// In Expo Go on Android the picker's own copy lies outside the folders that an app may read.
const COPIES_ITSELF = Platform.OS !== 'android';

async function copyToCache(uri) {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, `picked-${Date.now()}`);
  await new File(uri).copy(copy);
  return copy;
}

/** Gives `{uri, name, mimeType, size}` of a file that the app can read, or null if none is chosen. */
export async function pickFile(types) {
  const { assets } = await getDocumentAsync({ type: types, copyToCacheDirectory: COPIES_ITSELF });
  if (!assets?.[0]) return null;
  const [{ uri, name, mimeType }] = assets;
  const file = COPIES_ITSELF ? new File(uri) : await copyToCache(uri);
  return { uri: file.uri, name, mimeType, size: file.size };
}

export async function firstBytesOf({ uri }, count) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(count, handle.size));
  } finally {
    handle.close();
  }
}

/** What FormData takes for a picked file. */
export const formPartOf = async ({ uri }) => ({
  uri,
  name: 'file',
  type: 'application/octet-stream',
});
