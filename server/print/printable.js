import Sanscript from '@indic-transliteration/sanscript';

const OTHER_SCRIPTS = 'Bengali Gujarati Gurmukhi Kannada Malayalam Oriya Tamil Telugu'
  .split(' ')
  .map((name) => [name.toLowerCase(), new RegExp(`\\p{Script=${name}}+`, 'gu')]);

const EMOJI = /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\ufe0f|\u20e3/gu;
const LATIN_BEFORE_DEVANAGARI = /(\p{Script=Latin}\P{L}?)(?=\p{Script=Devanagari})/gu;

/**
 * Text that the PDF's one font can draw. Other Indian scripts become Devanagari and emoji are left
 * out. pdfkit shapes each word by its first letter's script, so a word holds only one.
 */
export function printable(text) {
  const inDevanagari = OTHER_SCRIPTS.reduce(
    (rest, [script, run]) => rest.replace(run, (found) => Sanscript.t(found, script, 'devanagari')),
    text,
  );
  return inDevanagari
    .replace(EMOJI, '')
    .replace(LATIN_BEFORE_DEVANAGARI, '$1 ')
    .replace(/\s+/g, ' ')
    .trim();
}
