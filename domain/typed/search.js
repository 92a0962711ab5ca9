import { ensure, Refusal } from '../errors.js';
import { LIMITS } from '../limits.js';
import { simplify } from './plain.js';
import { parseTruckNumber } from './truckNumber.js';

// Words are split as the database's search_words() splits what is stored.
const WORD = /#?[^\s!-/:-@[-`{-~।]+/g;
const ARROW = /→|->|=>/g;
const BETWEEN_TOWNS = ['to', 'se', 'से'];
const FILLERS = [...BETWEEN_TOWNS, 'from', 'tak', 'तक'];

function asTruckNumber(text) {
  try {
    return parseTruckNumber(text).toLowerCase();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

/**
 * The words of a search, each `{ text, number?, end? }`. `number` may be a request's, and
 * '#1042' is nothing else, so it has no `text`. In 'Vapi to Surat' each town has its `end`.
 */
export function parseSearch(input) {
  const plain = simplify(input).replace(ARROW, ' to ').replace(/#\s+/g, '#');
  const typed = asTruckNumber(plain) ? [asTruckNumber(plain)] : (plain.match(WORD) ?? []);
  const limit = LIMITS.searchWords;
  ensure(typed.length <= limit, 'too_many', { field: 'q', params: { limit } });

  const words = typed.map((word, index) => {
    const number = /^#?0*(\d{1,9})$/.exec(word)?.[1];
    const text = word.replace('#', '');
    const [before, after] = [typed[index - 1], typed[index + 1]];
    const isPickup = before === 'from' || BETWEEN_TOWNS.includes(after);
    const isDrop = BETWEEN_TOWNS.includes(before);
    return {
      text: number && word !== text ? undefined : (asTruckNumber(text) ?? text),
      number,
      end: isPickup ? 'pickup' : isDrop ? 'drop' : undefined,
    };
  });
  const meant = words.filter(({ text }) => !FILLERS.includes(text));
  return meant.length > 0 ? meant : words;
}
