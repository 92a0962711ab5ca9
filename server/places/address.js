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

// After these a town's name is only part of another: 'Delhi Road', 'Jaipur Transport'.
const NAMED_AFTER_A_TOWN = new Set(
  wordsOf(`road rd marg highway hwy expressway bypass gate naka chowk street lane colony transport
    roadlines roadways carriers mills traders रोड मार्ग हाईवे बाईपास गेट नाका चौक कॉलोनी ट्रांसपोर्ट`),
);

// Some town sounds like almost any word, so the usual words of an address are set aside.
const ADDRESS_WORDS = new Set([
  ...NAMED_AFTER_A_TOWN,
  ...wordsOf(`plot gala shop no sector phase block near opp behind midc gidc riico sidcul sipcot
    industrial indl area estate park nagar village vill post po dist distt district taluka tal
    tehsil godown warehouse factory plant unit floor building complex compound market mandi yard
    main new old east west north south port station bazar city india pin at the and of pvt ltd
    प्लॉट गाला दुकान नंबर सेक्टर फेज के पास सामने औद्योगिक क्षेत्र इंडस्ट्रियल एरिया नगर गांव ग्राम पोस्ट
    जिला तहसील गोदाम मंडी बाजार भारत`),
]);

function phrasesOf(words) {
  return words.flatMap((_, start) =>
    words.slice(start, start + MOST_WORDS_IN_A_NAME).flatMap((__, extra) => {
      const end = start + extra + 1;
      const own = words.slice(start, end);
      if (own.some((word) => /\d/.test(word))) return [];
      const isWhole = own.length === words.length;
      const isIncidental =
        own.every((word) => ADDRESS_WORDS.has(word)) || NAMED_AFTER_A_TOWN.has(words[end]);
      return {
        spelling: own.join(''),
        start,
        end,
        isWhole,
        isIncidental: isIncidental && !isWhole,
      };
    }),
  );
}

/** What a query holds: a PIN, a state, and each run of words that might be a town's name. */
export function readAddress(query) {
  // An address ends with its town, so a very long one loses its beginning.
  const words = wordsOf(query).slice(-MOST_WORDS);
  const pin = words.join(' ').match(PIN)?.at(-1).replace(' ', '');
  const phrases = phrasesOf(words);
  const statePhrase = phrases.findLast(
    ({ spelling, start, isIncidental }) =>
      start > 0 && !isIncidental && STATE_OF_SPELLING.has(spelling),
  );
  return { words, phrases, pin: Number(pin), state: STATE_OF_SPELLING.get(statePhrase?.spelling) };
}
