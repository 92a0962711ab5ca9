import { readTowns } from '../../../server/places/towns.js';

// How many of the most important towns each zoom may show.
const TOWNS_AT_ZOOM = { 2: 8, 3: 25, 4: 70, 5: 220, 6: 700, 7: 2500 };
const ZOOMS = Object.keys(TOWNS_AT_ZOOM).map(Number);
const TILE_PIXELS = 512;
// A suburb waits for a zoom at which it is this far from its city.
const CLEAR_PIXELS = 14;

// The glyphs hold Latin letters only, and a map has no room for a namesake's district.
const label = (name) => name.replace(/ \(.*/, '');
const latin = (name) =>
  label(name)
    .normalize('NFD')
    .replace(/[^ -~]/g, '');

function firstZoomOf({ lat, lon }, greater) {
  const degrees = Math.min(...greater.map((town) => Math.hypot(town.lat - lat, town.lon - lon)));
  const isClear = (zoom) => (degrees / 360) * TILE_PIXELS * 2 ** zoom >= CLEAR_PIXELS;
  return ZOOMS.find((zoom) => greater.length < TOWNS_AT_ZOOM[zoom] && isClear(zoom)) ?? Infinity;
}

export function townFeatures() {
  const places = readTowns()
    .slice(0, TOWNS_AT_ZOOM[ZOOMS.at(-1)])
    .map(({ place }) => place);
  return places.map((place, rank) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [place.lon, place.lat] },
    properties: {
      en: latin(place.name),
      ...(place.nameHi && { hi: label(place.nameHi) }),
      rank,
      fromZoom: firstZoomOf(place, places.slice(0, rank)),
    },
  }));
}
