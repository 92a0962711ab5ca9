/**
 * `{ ...a, ...b }`, for what runs on every call or row. Node 20 gives each object that starts with a
 * spread and then grows a shape of its own, which takes ten times as long to make and to read.
 */
export const merged = (...parts) => Object.assign({}, ...parts);
