import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** Each script's Noto Sans family. Devanagari's also has Latin, digits and ₹. */
const FAMILIES = {
  Devanagari: 'Devanagari',
  Arabic: 'Arabic',
  Bengali: 'Bengali',
  Gujarati: 'Gujarati',
  Gurmukhi: 'Gurmukhi',
  Kannada: 'Kannada',
  Malayalam: 'Malayalam',
  Meetei_Mayek: 'MeeteiMayek',
  Ol_Chiki: 'OlChiki',
  Oriya: 'Oriya',
  Tamil: 'Tamil',
  Telugu: 'Telugu',
};
const SCRIPTS = Object.keys(FAMILIES);
export const [MAIN_SCRIPT] = SCRIPTS;

export function fontFile(script, bold) {
  const weight = bold ? '700Bold' : '400Regular';
  const name = script.toLowerCase().replace('_', '-');
  return resolve(
    `@expo-google-fonts/noto-sans-${name}/${weight}/NotoSans${FAMILIES[script]}_${weight}.ttf`,
  );
}

// ©, ® and ™ count as pictures too, but the font has them.
const EMOJI =
  /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\u200d?/gu;
const EMOJI_MARKS = /\ufe0f\u200d?|\u20e3/g;

/** Each leaves a space, so that the figures on its two sides are not read as one. */
const withoutEmoji = (text) => text.replace(EMOJI_MARKS, '').replace(EMOJI, ' ');

// A group for each script, then one for all else. Joiners and marks stay with their letters.
const letters = SCRIPTS.map((script) => `\\p{Script=${script}}`);
const RUN = new RegExp(
  [
    ...letters.map((one) => `(${one}[${one}\\p{Script=Inherited}]*)`),
    `[^${letters.join('')}]+`,
  ].join('|'),
  'gu',
);

/** A text as runs of one script, `{ text, script }`, without emoji. Each takes its own font and shaping. */
export const runsOf = (text) =>
  [...withoutEmoji(text).matchAll(RUN)].map(([run, ...groups]) => ({
    text: run,
    script: SCRIPTS[groups.findIndex(Boolean)] ?? MAIN_SCRIPT,
  }));

export const isRightToLeft = (text) => /[\u0600-\u06ff]/.test(text);
