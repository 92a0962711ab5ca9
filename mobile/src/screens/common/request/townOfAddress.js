import { simplify } from '#domain/typed/plain.js';

// A place in a form is the typed `text` beside its town, in the shape that requests carry. While it
// is being edited it also has `pickedFor`, the text as it was when the town was chosen, and
// `isUnasked` if the town was taken without a tap.

const wordsOf = (text) => simplify(text).match(/[^\s,.;:/()\d-]+|\d+/g) ?? [];
const isNumber = (word) => /\d/.test(word);
const pinOf = (text) => /\b[1-9]\d\d ?\d{3}\b/.exec(simplify(text))?.[0];

const names = (text, { town, townHi }) =>
  [town, townHi].some(
    (name) => name && ` ${wordsOf(text).join(' ')} `.includes(` ${wordsOf(name).join(' ')} `),
  );

/** Whether something was added to an address, or only its numbers changed. */
function isTouchedUp(before, after) {
  const [old, now] = [before, after].map(wordsOf);
  const lost = old.filter((word) => !now.includes(word));
  const gained = now.filter((word) => !old.includes(word));
  return lost.length === 0 || [...lost, ...gained].every(isNumber);
}

/** The town stays while its address is touched up, and goes when its name or PIN is typed over. */
export function withText(place, text) {
  if (!text) return null;
  if (!place?.placeId) return { text };
  const { pickedFor = place.text } = place;
  const hasItsPin = !pinOf(pickedFor) || pinOf(pickedFor) === pinOf(text);
  const fits = names(pickedFor, place) ? names(text, place) : isTouchedUp(pickedFor, text);
  return hasItsPin && fits ? { ...place, pickedFor, text } : { text };
}

/**
 * The place once the server has `found` the towns for its text. One that is beyond doubt is taken,
 * unless it was passed over before. A guess waits for a tap.
 */
export function withFoundTowns(place, found) {
  const { text, placeId, isUnasked, pickedFor = text } = place;
  const { isCertain, ...best } = found[0] ?? {};
  if (isCertain && best.placeId === placeId) return place;
  const isOpen = !placeId || isUnasked || (pickedFor !== text && !names(pickedFor, best));
  if (isCertain && isOpen) return { ...best, text, isUnasked: true };
  if (!placeId || pickedFor === text) return place;

  // 'Nagpur' has become 'Nagpur Road', or a PIN of somewhere else has been added.
  const isDoubted = names(text, place) || pinOf(text) !== pinOf(pickedFor);
  const isFound = found.some((town) => town.placeId === placeId);
  return isUnasked || (isDoubted && !isFound) ? { text } : place;
}
