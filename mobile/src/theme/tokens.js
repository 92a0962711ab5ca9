export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { input: 8, card: 12, sheet: 20, chip: 20, pill: 999 };
export const TOUCH_TARGET = 48;

/** Keeps a phone's layout readable on a tablet or a desktop. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };

// Lines are about one and a half times the size: any less clips Hindi's vowel marks. Type that is
// already large follows the user's text size only to `mostScale`, so that a sum stays on one line.
export const TYPE_SCALE = {
  display: { fontSize: 64, lineHeight: 84, bold: true, mostScale: 1.2 },
  hero: { fontSize: 28, lineHeight: 42, bold: true, mostScale: 1.4 },
  figure: { fontSize: 24, lineHeight: 36, bold: true, mostScale: 1.5 },
  title: { fontSize: 22, lineHeight: 33, bold: true, mostScale: 1.5 },
  section: { fontSize: 18, lineHeight: 27, bold: true, mostScale: 1.8 },
  heading: { fontSize: 16, lineHeight: 24, bold: true },
  input: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 14, lineHeight: 21 },
  table: { fontSize: 13, lineHeight: 20 },
  meta: { fontSize: 12, lineHeight: 18 },
};
