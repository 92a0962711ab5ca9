export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { input: 8, card: 12, sheet: 20, chip: 20, pill: 999 };
export const TOUCH_TARGET = 48;

/** Keeps a phone's layout readable on a tablet or a desktop. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' };

// Lines are about one and a half times the size: any less clips Hindi's vowel marks.
export const TYPE_SCALE = {
  display: { fontSize: 64, lineHeight: 84, bold: true },
  hero: { fontSize: 28, lineHeight: 42, bold: true },
  figure: { fontSize: 24, lineHeight: 36, bold: true },
  title: { fontSize: 22, lineHeight: 33, bold: true },
  section: { fontSize: 18, lineHeight: 27, bold: true },
  heading: { fontSize: 16, lineHeight: 24, bold: true },
  input: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 14, lineHeight: 21 },
  meta: { fontSize: 12, lineHeight: 18 },
};
