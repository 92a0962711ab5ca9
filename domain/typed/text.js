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

/** `[original, duplicate]` for each likely duplicate. The shortest name counts as the original. */
export function likelyPairs(records) {
  const sorted = [...records].sort((a, b) => a.name.length - b.name.length);
  const keys = sorted.map((record) => nameKey(record.name));
  return sorted.flatMap((record, index) => {
    const first = keys.findIndex((key) => areAlike(key, keys[index]));
    return first < index ? [[sorted[first], record]] : [];
  });
}
