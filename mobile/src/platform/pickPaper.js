import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { filetypemime } from 'magic-bytes.js';
import { Platform } from 'react-native';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { PAPER_TYPES, SHOWN_TYPES } from '#domain/papers.js';
import { firstBytesOf, pickFile } from './pickedFiles';

// Enough to read the small print of an A4 page.
const LONGEST_SIDE = 1800;
const JPEG_QUALITY = 0.7;
const SIGNATURE_BYTES = 64;
const SMALL_ENOUGH_BYTES = 300 * 1024;

async function shrink(uri) {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const longest = original.width > original.height ? 'width' : 'height';
  if (original[longest] > LONGEST_SIDE) context.resize({ [longest]: LONGEST_SIDE });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes tens of megabytes, which a cheap phone cannot spare until the next GC.
  [context, original, image].forEach((held) => held.release());
  return saved.uri;
}

const shrunkenPhoto = async (uri) => ({ uri: await shrink(uri), hasPreview: true });

/** A file is judged by its content, since its name may say anything. */
async function prepare(picked) {
  const { uri, name, size, mimeType } = picked;
  ensure(size > 0, 'empty_file');
  const found = filetypemime(await firstBytesOf(picked, SIGNATURE_BYTES));
  const type = PAPER_TYPES.find((known) => found.includes(known));
  const isShown = SHOWN_TYPES.includes(type);
  // Shrinking would keep only a scan's first page.
  const isPhoto = (type ?? mimeType)?.startsWith('image/') && type !== 'image/tiff';
  if (isPhoto && isShown && size <= SMALL_ENOUGH_BYTES) return { uri, hasPreview: true };

  // Most browsers cannot draw an iPhone's photo, which then goes as it is.
  const shrunken = isPhoto && (await shrunkenPhoto(uri).catch(() => null));
  if (shrunken) return shrunken;
  ensure(type && !(isPhoto && isShown), 'unsupported_file');
  const limit = LIMITS.paperBytes / MEGABYTE;
  ensure(size <= LIMITS.paperBytes, 'file_too_large', { params: { limit } });
  return { uri, name };
}

const photoOf = (result) =>
  result?.assets?.[0]
    ? shrunkenPhoto(result.assets[0].uri).catch(() =>
        Promise.reject(new Refusal('unsupported_file')),
      )
    : null;

// Each gives a file that is ready to send, or null if the user backs out. It has a `uri`, and
// either `hasPreview` or a `name`.

/** Fails with the code `camera_refused` if the camera is not allowed or there is none. */
export async function photographPaper() {
  const refused = Object.assign(new Error('No camera'), { code: 'camera_refused' });
  if (!(await requestCameraPermissionsAsync()).granted) throw refused;
  return photoOf(await launchCameraAsync().catch(() => Promise.reject(refused)));
}

/** The photo that the camera took while Android had closed the app behind it. */
export const recoverPhoto = async () => photoOf(await getPendingResultAsync());

/** Elsewhere the files include the photos. An iPhone's picker needs no permission. */
export const keepsPhotosApart = Platform.OS === 'ios';
export const choosePhoto = async () => photoOf(await launchImageLibraryAsync());

export async function choosePaper() {
  const picked = await pickFile(PAPER_TYPES, ['.heic', '.heif', '.tif', '.tiff']);
  return picked && prepare(picked);
}
