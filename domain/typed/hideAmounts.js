import { KG, QUINTAL, TONNE } from './units.js';

const HIDDEN = '₹•••';

const FIGURE =
  /(?:(₹|\b(?:rs|inr)\.?|(?<!\p{L}\p{M}*)रु(?:पये|पए|\.)?|@) ?)?(\p{Nd}+(?:[,.]\p{Nd}+)*)/giu;
const ending = (words) => new RegExp(`^ ?(?:${words})(?![\\p{L}\\p{M}])`, 'iu');
const MONEY_UNIT = ending(
  `/-|/=|k|rs|inr|rupees?|lakhs?|lacs?|ha[zj]a+r|thousand|रु(?:पये|पए)?|लाख|हज़?ार|` +
    `(?:/|per |प्रति )(?:${KG}|${QUINTAL}|${TONNE}|day|trip|truck|दिन)|pmt`,
);
const OTHER_UNIT = ending(
  `${KG}|${QUINTAL}|${TONNE}|%|km|ft|hrs|[ap]m|bags?|boxes|pcs|nos|बोरी|बजे`,
);
const MONEY_WORD =
  /advance|balance|freight|\brates?\b|price|budget|target|\bpa(?:y|id)|cash|charge|cost|penalt|detention|hamali|bhad|kiraya|भाड|किराय|एडवांस|पेमेंट|रेट|हमाली|नकद/i;
const SENTENCE = /(?:[^\n;।.]|\.(?!\s+\p{Lu}))+/gu;

// Number words are spelt in too many ways to list, so a spelt amount is the word before its scale.
const WORD = '[\\p{L}\\p{M}]+';
const TENS = '(?:twen|thir|for|fif|six|seven|eigh|nine)ty|sa+[dr]h?e|sa[vw]a+|paune|साढ़े|सवा|पौने';
const LARGE = 'thousand|lakhs?|lacs?|ha[zj]a+r|हज़?ार|ह\u095bार|लाख';
const SCALE = `${LARGE}|hundred|sau|सौ`;
const SPELT = new RegExp(
  `(?<![\\p{L}\\p{M}])(?:(?:(?:${TENS})[ -])?${WORD} (?:${SCALE})(?![\\p{L}\\p{M}]) ?)+(?<! )`,
  'giu',
);

const HAS_LARGE = new RegExp(` (?:${LARGE})`, 'iu');

const hideSpelt = (sentence) =>
  sentence.replace(SPELT, (whole, at) => {
    const rest = sentence.slice(at + whole.length);
    const isLikely = HAS_LARGE.test(whole) || MONEY_UNIT.test(rest) || MONEY_WORD.test(sentence);
    return isLikely && !OTHER_UNIT.test(rest) ? HIDDEN : whole;
  });

function isAmount({ currency, figure, rest, sentence }) {
  if (currency || MONEY_UNIT.test(rest)) return true;
  if (OTHER_UNIT.test(rest)) return false;
  if (/^\p{Nd}{1,3}(?:,\p{Nd}{2,3})+(?:\.\p{Nd}+)?$|^\p{Nd}{3,}\.\p{Nd}{2}$/u.test(figure))
    return true;
  // Longer ones are phone numbers.
  return /^\p{Nd}{3,7}$/u.test(figure) && MONEY_WORD.test(sentence);
}

/**
 * Special instructions are for everyone who handles the load, so they cannot be withheld like a
 * note. This blanks what reads as money in them: 'Advance 35,000 at gate 2' keeps only the gate.
 */
export const hideAmounts = (text) =>
  text.replace(SENTENCE, (sentence) =>
    hideSpelt(
      sentence.replace(FIGURE, (whole, currency, figure, at) => {
        const rest = sentence.slice(at + whole.length);
        return isAmount({ currency, figure, rest, sentence }) ? HIDDEN : whole;
      }),
    ),
  );
