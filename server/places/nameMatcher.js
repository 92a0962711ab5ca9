import { distance } from 'fastest-levenshtein';
import { groupBy } from '#domain/lists.js';
import { inLatin, soundOf, spellingOf } from './spelling.js';

// A score is a kind of match plus the town's weight, which runs from 2 for a village to 8.
const SCORE = { exact: 20, prefix: 14, sound: 16, slip: 15, soundPrefix: 8, soundSlip: 11 };
const OTHER_SPELLING_COST = 2.5;
const COST_PER_EDIT = 1.5;
const SHORTEST_SOUND = 3;

const sortedLetters = (text) => [...text].sort().join('');

/** Edits between two spellings; two letters swapped count as one. */
function editsBetween(a, b) {
  const edits = distance(a, b);
  const isSwap = edits === 2 && a.length === b.length && sortedLetters(a) === sortedLetters(b);
  return isSwap ? 1 : edits;
}

function nameOf(town, spelling, cost) {
  const latin = inLatin(spelling);
  return {
    town,
    spelling,
    latin,
    sound: soundOf(latin),
    isUsual: cost === 0,
    base: town.weight - cost,
  };
}

function scoreWhole(typed, name) {
  if (name.spelling === typed.spelling) return SCORE.exact;
  return SCORE.sound - Math.min(4, editsBetween(typed.latin, name.latin) * 0.75);
}

function scoreLoosely(typed, name) {
  if (name.spelling.startsWith(typed.spelling)) return SCORE.prefix;
  const allowed = Math.min(2, Math.floor(typed.latin.length / 4));
  const isCloseInLength = Math.abs(name.latin.length - typed.latin.length) <= 2;
  const edits = isCloseInLength ? editsBetween(typed.latin, name.latin) : 4;
  if (edits <= allowed) return SCORE.slip - edits * COST_PER_EDIT;
  if (typed.sound.length < SHORTEST_SOUND) return null;
  if (typed.sound.length > SHORTEST_SOUND && distance(typed.sound, name.sound) === 1) {
    return SCORE.soundSlip - edits * 0.5;
  }
  return name.sound.startsWith(typed.sound) ? SCORE.soundPrefix : null;
}

const matchOf = ({ town, base, isUsual }, score) => ({
  town,
  score: score + base,
  isExact: score === SCORE.exact,
  isUsual,
});

// Vowels share a shelf, as 'Erode' is 'इरोड' and 'Ongole' may be typed 'Angole'.
const shelfOf = ({ sound }) => sound[0]?.replace(/[aiu]/, 'a').replace('v', 'b');

/** Matches one typed name against the towns' names. Each match is `{ town, score }`. */
export function createNameMatcher(towns) {
  const names = towns.flatMap((town) => [
    ...town.names.map((name) => nameOf(town, spellingOf(name), 0)),
    ...town.otherSpellings.map((spelling) => nameOf(town, spelling, OTHER_SPELLING_COST)),
  ]);
  const bySound = groupBy(names, (name) => [name.sound]);
  const bySpelling = groupBy(names, (name) => [name.spelling]);
  const byShelf = groupBy(names, (name) => [shelfOf(name)]);

  function matches(spelling, candidatesFor, scoreOf) {
    const latin = inLatin(spelling);
    const typed = { spelling, latin, sound: soundOf(latin) };
    const found = [];
    for (const name of candidatesFor(typed) ?? []) {
      const score = scoreOf(typed, name);
      if (score) found.push(matchOf(name, score));
    }
    return found;
  }

  return {
    /** Towns that are spelt just like this. */
    spelt: (spelling) => (bySpelling.get(spelling) ?? []).map((name) => matchOf(name, SCORE.exact)),
    /** Towns that are spelt or sound like this. */
    whole: (spelling) => matches(spelling, ({ sound }) => bySound.get(sound), scoreWhole),
    /** Towns that begin like this, or are a slip away from it. */
    loosely: (spelling) => matches(spelling, (typed) => byShelf.get(shelfOf(typed)), scoreLoosely),
  };
}
