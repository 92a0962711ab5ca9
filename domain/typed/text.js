import { simplify } from './plain.js';

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Text as typed, trimmed, without the NULs and half characters that PostgreSQL cannot store.
 * Text with nothing to see becomes ''; the caller decides whether that is allowed.
 */
export function cleanText(input) {
  const text = String(input ?? '')
    .replaceAll('\0', '')
    .replace(SURROGATES, (pair) => (pair.length === 2 ? pair : ''))
    .trim();
  return simplify(text) ? text : '';
}

const TITLE = /^(m\/s|m\.s\.|messrs|मेसर्स|मैसर्स|मे\.)\.? ?/;
const FILLERS = new Set(
  'the and pvt private p ltd limited llp co company एंड प्रा लि प्राइवेट लिमिटेड कंपनी'.split(' '),
);
const SHORTEST_NAME_WITH_A_SLIP = 8;

function nameKey(name) {
  const plain = simplify(name);
  const words = plain.replace(TITLE, '').split(/[ -/:-@[-`{-~।॰’]+/);
  const key = words
    .filter((word) => !FILLERS.has(word))
    .map((word) => word.replace(/^s(h?ree|h?ri)$/, 'shri').replace(/(...)s$/, '$1'))
    .join('');
  return key || plain;
}

function differByOneSlip(a, b) {
  if (Math.min(a.length, b.length) < SHORTEST_NAME_WITH_A_SLIP) return false;
  if (Math.abs(a.length - b.length) > 1) return false;
  // 'Godown 1' and 'Godown 2' are different places.
  if (a.replace(/\D/g, '') !== b.replace(/\D/g, '')) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const restAgrees = (skipA, skipB) => a.slice(at + skipA) === b.slice(at + skipB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at] && restAgrees(2, 2);
  return isSwap || restAgrees(1, 1) || restAgrees(1, 0) || restAgrees(0, 1);
}

const areAlike = (key, other) => key === other || differByOneSlip(key, other);

/** The records whose `name` is probably this name written another way. */
export function likelyDuplicates(name, records) {
  const key = nameKey(name);
  if (!key) return [];
  return records.filter((record) => areAlike(key, nameKey(record.name)));
}

// Keys that differ by one slip become the same when each loses a letter.
const withALetterLess = (key) =>
  key.length < SHORTEST_NAME_WITH_A_SLIP
    ? [key]
    : [key, ...[...key].map((_, at) => key.slice(0, at) + key.slice(at + 1))];

const areInDifferentTowns = (a, b) => a.placeId && b.placeId && a.placeId !== b.placeId;

/**
 * `[original, duplicate]` for each likely duplicate. The shortest name counts as the original, and
 * namesakes in different towns are branches.
 */
export function likelyPairs(records) {
  const originals = new Map();
  return [...records]
    .sort((a, b) => a.name.length - b.name.length)
    .flatMap((record) => {
      const key = nameKey(record.name);
      const shelves = withALetterLess(key).map((part) => `${key.replace(/\D/g, '')} ${part}`);
      const original = shelves
        .flatMap((shelf) => originals.get(shelf) ?? [])
        .find((other) => areAlike(other.key, key) && !areInDifferentTowns(other.record, record));
      if (original) return [[original.record, record]];
      for (const shelf of shelves) {
        originals.set(shelf, [...(originals.get(shelf) ?? []), { key, record }]);
      }
      return [];
    });
}
