import Sanscript from '@indic-transliteration/sanscript';
import { simplify } from '#domain/typed/plain.js';

export const withoutAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** The words and numbers of a name or address. 'भिवण्डी' and 'भिवंडी' become the same word. */
export function wordsOf(text) {
  const plain = withoutAccents(simplify(text)).replace(/ँ|(?:ङ|ञ|ण|न|म)्(?=[क-घच-झट-ढत-धप-भ])/g, 'ं');
  return plain.match(/[\p{L}\p{M}]+|\d+/gu) ?? [];
}

/** Spaces do not count: 'Dehra Dun' is spelt as 'Dehradun'. */
export const spellingOf = (name) => wordsOf(name).join('');

const isDevanagari = (text) => /\p{Script=Devanagari}/u.test(text);

/** Hindi in the letters that people type for it: 'भिवंडी' gives 'bhivandi'. */
export function inLatin(spelling) {
  if (!isDevanagari(spelling)) return spelling;
  const iast = Sanscript.t(spelling.replace(/ॉ/g, 'ो'), 'devanagari', 'iast')
    .replace(/ṃ/g, 'n')
    .replace(/ṛ/g, 'ri')
    .replace(/[śṣ]/g, 'sh')
    .replace(/c/g, 'ch');
  return withoutAccents(iast).replace(/(?<=[^aeiou])a$/, '');
}

// Applied in order. Each rule removes a difference that spellings of one Indian name often have.
const SOUND_RULES = [
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/(?<=.)h/g, ''],
  [/p(oo|o|ou)re?$/, 'pur'],
  [/gaon|ga[nm]v$/, 'gav'],
  [/gad$/, 'gar'],
  [/m(?=[bp])/g, 'n'],
  [/[ey]/g, 'i'],
  [/o/g, 'u'],
  [/(.)\1+/g, '$1'],
  // Hindi writes the short 'a' nowhere, and English spellings disagree on it.
  [/(?<=.)a/g, ''],
];

/** A key that is the same for 'Bhiwandi', 'Bhivandee' and 'भिवंडी'. */
export const soundOf = (latin) =>
  SOUND_RULES.reduce((key, [pattern, replacement]) => key.replace(pattern, replacement), latin);
