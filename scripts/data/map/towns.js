import { readTowns } from '../../../server/places/towns.js';

// How many of the most important towns each zoom shows.
const TOWNS_AT_ZOOM = { 2: 8, 3: 25, 4: 70, 5: 220, 6: 700, 7: 2500 };

// The glyphs hold Latin-1 only, and a map has no room for a namesake's district.
const label = (name) => name.replace(/ \(.*/, '');
const latin = (name) =>
  label(name)
    .normalize('NFD')
    .replace(/[^ -~]/g, '');

export function townFeatures() {
  const zooms = Object.keys(TOWNS_AT_ZOOM).map(Number);
  return readTowns()
    .slice(0, TOWNS_AT_ZOOM[zooms.at(-1)])
    .map(({ place: { name, nameHi, lat, lon } }, rank) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: {
        en: latin(name),
        ...(nameHi && { hi: label(nameHi) }),
        rank,
        fromZoom: zooms.find((zoom) => rank < TOWNS_AT_ZOOM[zoom]),
      },
    }));
}
