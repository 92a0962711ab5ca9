import { getDocumentAsync } from 'expo-document-picker';

/** `extensions` are for the types that a computer may have no name for. */
export async function pickFile(types, extensions = []) {
  const { assets } = await getDocumentAsync({ type: [...types, ...extensions], base64: false });
  return assets?.[0] ?? null;
}

export const firstBytesOf = async ({ file }, count) =>
  new Uint8Array(await file.slice(0, count).arrayBuffer());
