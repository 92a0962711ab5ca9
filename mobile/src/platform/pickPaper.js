import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { ensure, Refusal } from '#domain/errors.js';
import { LIMITS, MEGABYTE } from '#domain/limits.js';
import { PAPER_TYPES } from '#domain/papers.js';

// Enough to read the small print of an A4 page.
const LONGEST_SIDE = 1800;
const JPEG_QUALITY = 0.7;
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

async function prepare({ uri, mimeType, size, name }) {
  const isPhoto = Boolean(mimeType?.startsWith('image/'));
  const isAccepted = PAPER_TYPES.includes(mimeType);
  if (isPhoto && !(isAccepted && size <= SMALL_ENOUGH_BYTES)) {
    const shrunk = await shrink(uri).catch(() => Promise.reject(new Refusal('unsupported_file')));
    return { uri: shrunk, isPhoto, name };
  }
  ensure(isAccepted, 'unsupported_file');
  ensure((size ?? 0) <= LIMITS.paperBytes, 'file_too_large', {
    params: { limit: LIMITS.paperBytes / MEGABYTE },
  });
  return { uri, isPhoto, name };
}

// Both give `{uri, isPhoto, name}`, ready to send, or null if the user backs out.

/** Fails with the code `camera_refused` if the camera is not allowed or there is none. */
export async function photographPaper() {
  const refused = Object.assign(new Error('No camera'), { code: 'camera_refused' });
  if (!(await requestCameraPermissionsAsync()).granted) throw refused;
  const { assets } = await launchCameraAsync().catch(() => Promise.reject(refused));
  return assets ? prepare({ uri: assets[0].uri, mimeType: 'image/jpeg' }) : null;
}

export async function choosePaper() {
  const { assets } = await getDocumentAsync({ type: PAPER_TYPES, base64: false });
  return assets?.[0] ? prepare(assets[0]) : null;
}
