/** A town from the search, as the fields that stand beside an address's text. */
export const placeOfTown = ({ id, name, nameHi, state, stateHi, lat, lon }) => ({
  placeId: id,
  town: name,
  townHi: nameHi,
  state,
  stateHi,
  lat,
  lon,
});

export const townIn = (language, { town, townHi }) => (language === 'hi' && townHi) || town;
