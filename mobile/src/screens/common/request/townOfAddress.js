// A place in a form is the typed `text` beside its town, in the shape that requests carry.

const asWords = (text) => ` ${text.toLowerCase().replace(/[\s\d,.;:/()-]+/g, ' ')} `;

const names = (text, { town, townHi }) =>
  [town, townHi].some((name) => name && asWords(text).includes(asWords(name)));

/**
 * The town to take without asking: the best one found, if the address names it and it has no
 * namesake. A guess waits for a tap, and a town that was passed over once stays passed over.
 */
export function certainTown({ text, placeId, pickedFor = '' }, found) {
  const [best, ...others] = found;
  if (!best || found.some((place) => place.placeId === placeId)) return null;
  const hasNamesake = others.some(({ town }) => town === best.town);
  return names(text, best) && !names(pickedFor, best) && !hasNamesake ? best : null;
}

/** The town stays while its address is touched up, and goes when its name is typed over. */
export function withText(place, text) {
  if (!text) return null;
  if (!place?.placeId) return { text };
  const wasPickedAsNearest = !names(place.text, place) && text.length > 1;
  const keepsTown = names(text, place) || wasPickedAsNearest;
  return keepsTown ? { pickedFor: place.text, ...place, text } : { text };
}
