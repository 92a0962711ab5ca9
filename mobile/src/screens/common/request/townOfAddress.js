// A place in a form is the typed `text` beside its town, in the shape that requests carry.

export const placeOfTown = ({ id, name, nameHi, state, stateHi, lat, lon }) => ({
  placeId: id,
  town: name,
  townHi: nameHi,
  state,
  stateHi,
  lat,
  lon,
});

const asWords = (text) => ` ${text.toLowerCase().replace(/[\s\d,.;:/()-]+/g, ' ')} `;

const names = (text, { town, townHi }) =>
  [town, townHi].some((name) => name && asWords(text).includes(asWords(name)));

/** The best match, if the address names it and no other town of that name. A guess waits for a tap. */
export function certainTown(text, [best, ...others]) {
  const hasNamesake = others.some(({ town }) => town === best.town);
  return best && names(text, best) && !hasNamesake ? best : null;
}

/** The town stays while its address is touched up, and goes when its name is typed over. */
export function withText(place, text) {
  if (!text) return null;
  if (!place?.placeId) return { text };
  const wasPickedAsNearest = !names(place.text, place) && text.length > 1;
  return names(text, place) || wasPickedAsNearest ? { ...place, text } : { text };
}
