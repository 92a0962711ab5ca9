import { del, get, set } from 'idb-keyval';

export const keptFiles = {
  // Bytes, not the Blob: a Blob may only point at the user's file, which can move or change.
  keep: async (id, uri) => set(id, await (await fetch(uri)).arrayBuffer()),
  async formPart(id) {
    const bytes = await get(id);
    return bytes && new Blob([bytes]);
  },
  discard: (id) => del(id),
};
