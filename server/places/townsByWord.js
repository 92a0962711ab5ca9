import { spellingOf, wordsOf } from './spelling.js';

const MOST_TOWNS = 50;

/** A function from a word to the ids of the towns in whose name it is a word, or begins one. */
export function createTownsByWord(towns) {
  const entries = towns.map(({ place, names }) => ({
    id: place.id,
    words: ` ${names.flatMap((name) => [...wordsOf(name), spellingOf(name)]).join(' ')} `,
  }));
  return (word) => {
    const start = ` ${spellingOf(word)}`;
    if (start === ' ') return [];
    const begun = entries.filter(({ words }) => words.includes(start));
    const whole = begun.filter(({ words }) => words.includes(`${start} `));
    return [...new Set([...whole, ...begun.slice(0, MOST_TOWNS)])].map(({ id }) => id);
  };
}
