export const MEGABYTE = 1024 * 1024;

/** The product's stated limits, each well above real use. docs/limits.md lists them for users. */
export const LIMITS = {
  bodyBytes: 100 * 1024,
  paperBytes: 15 * MEGABYTE,
  /** Of a HEIC or TIFF, which the server has to draw. */
  paperPages: 30,
  paperPixels: 64_000_000,
  paperBytesBeforeAward: 100 * MEGABYTE,
  paperBytesPerDay: 2048 * MEGABYTE,
  uploadsUnderWay: 128,
  lrNumberLength: 30,
  importBytes: 5 * MEGABYTE,
  importUnpackedBytes: 40 * MEGABYTE,
  importRows: 10_000,
  papersPerRequest: 100,
  papersPerDriver: 10,
  socketMessageBytes: 4 * 1024,
  socketMessagesPerMinute: 120,
  socketsNotSignedIn: 1000,
  codesPerDay: 10,
  wrongCodesPerDay: 15,
  nameLength: 120,
  addressLength: 300,
  searchWords: 12,
  noteLength: 500,
  instructionsLength: 2000,
  idempotencyKeyLength: 200,
  maxAmount: '100000000.00',
  maxWeightKg: 1_000_000,
  trucksPerRequest: 20,
  /** Steps from a bid down to its auto-bid's floor. */
  autoBidTaps: 100_000,
  invitees: 500,
  groups: 100,
  balanceDays: 365,
  /** Of a bill or a transfer. */
  linesPerRecord: 500,
  billNumberLength: 16,
  claimsPerRequest: 50,
  pageSize: 30,
  maxPageSize: 200,
  /** Counting stops here, so that a list's title costs the same at any size. */
  countCap: 1000,
};
