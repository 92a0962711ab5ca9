import { getDocumentAsync } from 'expo-document-picker';
import { Refusal } from '#domain/errors.js';

/** `extensions` are for the types that a computer may have no name for. */
export async function pickFile(types, extensions = []) {
  const { assets } = await getDocumentAsync({ type: [...types, ...extensions], base64: false });
  return assets?.[0] ?? null;
}

export const firstBytesOf = async ({ file }, count) =>
  new Uint8Array(await file.slice(0, count).arrayBuffer());

// A browser cannot read a file that has been saved again since it was picked.
export const formPartOf = async ({ file }) =>
  new Blob([await file.arrayBuffer().catch(() => Promise.reject(new Refusal('file_changed')))]);
