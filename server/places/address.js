import { spellingOf, wordsOf } from './spelling.js';
import { STATES } from './states.js';

const MOST_WORDS = 30;
const MOST_WORDS_IN_A_NAME = 5;
const PIN = /(?<!\d)[1-9]\d\d ?\d{3}(?!\d)/g;

const STATE_OF_SPELLING = new Map(
  STATES.flatMap(({ code, name, nameHi, aliases }) =>
    [code, name, nameHi, ...aliases].map((other) => [spellingOf(other), name]),
  ),
);

// A road is named after where it leads, which may be a day's drive away.
const ROADS = new Set(
  wordsOf(`road rd marg highway hwy highways expressway रोड मार्ग राजमार्ग हाईवे हाइवे एक्सप्रेसवे`),
);

// After these a town's name is only part of another: 'Delhi Gate', 'Jaipur Transport'.
const NAMED_AFTER_A_TOWN = new Set([
  ...ROADS,
  ...wordsOf(`bypass gate naka chowk street lane colony vihar transport roadlines roadways carriers
    mills traders complex tower towers plaza society apartment apartments bhavan bhawan hotel बाईपास गेट नाका चौक कॉलोनी विहार ट्रांसपोर्ट`),
]);

// Some town sounds like almost any word, so the usual words of an address are set aside.
const ADDRESS_WORDS = new Set([
  ...NAMED_AFTER_A_TOWN,
  ...wordsOf(`plot survey khasra gala shop no sector phase block near opp behind midc gidc riico sidcul sipcot
    industrial indl area estate park nagar village vill post po dist distt district taluka tal
    tehsil godown warehouse factory plant unit floor building complex compound market mandi yard
    main new old east west north south port station bazar city india pin at the and of pvt ltd
    प्लॉट गाला दुकान नंबर सेक्टर फेज के पास सामने औद्योगिक क्षेत्र इंडस्ट्रियल एरिया नगर गांव ग्राम पोस्ट
    जिला तहसील गोदाम मंडी बाजार भारत`),
]);

const isNumber = (word) => /\d/.test(word);

// 'Mumbai Pune Highway' is named after two towns, but in 'Khopoli, Pune Highway' a comma parts them.
const isFollowedBy = (endings, words, last) =>
  words
    .slice(last + 1, last + 3)
    .some(({ text, part }) => part === words[last].part && endings.has(text));

function phrasesOf(words) {
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    const furthest = Math.min(words.length, start + MOST_WORDS_IN_A_NAME);
    for (let end = start + 1; end <= furthest && !isNumber(words[end - 1].text); end += 1) {
      if (ROADS.has(words[start].text) || isFollowedBy(ROADS, words, end - 1)) continue;
      const texts = words.slice(start, end).map(({ text }) => text);
      const isWhole = texts.length === words.length;
      const isIncidental =
        !isWhole &&
        (texts.every((text) => ADDRESS_WORDS.has(text)) ||
          isFollowedBy(NAMED_AFTER_A_TOWN, words, end - 1));
      const isRoad = texts.length > 1 && ROADS.has(texts.at(-1));
      const isQuarter = !isWhole && texts.length > 1 && ['nagar', 'नगर'].includes(texts.at(-1));
      const isLast = words.slice(end).every(({ text }) => isNumber(text));
      const spelling = texts.join('');
      phrases.push({ spelling, start, end, isWhole, isIncidental, isRoad, isQuarter, isLast });
    }
  }
  return phrases;
}

/** What a query holds: a PIN, a state, and each run of words that might be a town's name. */
export function readAddress(query) {
  // An address ends with its town, so a very long one loses its beginning.
  const words = query
    .split(/[,;\n]/)
    .flatMap((line, part) => wordsOf(line).map((text) => ({ text, part })))
    .slice(-MOST_WORDS);
  const plain = words.map(({ text }) => text).join(' ');
  const phrases = phrasesOf(words);
  const statePhrase = phrases.findLast(
    ({ spelling, start, isIncidental }) =>
      start > 0 && !isIncidental && STATE_OF_SPELLING.has(spelling),
  );
  return {
    plain,
    phrases: phrases.map((one) =>
      one.end === statePhrase?.start ? { ...one, isLast: true } : one,
    ),
    pin: plain.match(PIN)?.at(-1).replace(' ', ''),
    state: STATE_OF_SPELLING.get(statePhrase?.spelling),
  };
}
