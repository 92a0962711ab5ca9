import { MAP_BOUNDS } from '#domain/mapExtent.js';

const [WEST, SOUTH, EAST, NORTH] = MAP_BOUNDS;
const isInBounds = ([lon, lat]) => lon >= WEST && lon <= EAST && lat >= SOUTH && lat <= NORTH;

// Siberia's tip lies past 180°, where its jump to the far west would turn Eurasia inside out.
const keptInTheEast = ([lon, lat]) => [lon < -160 ? lon + 360 : lon, lat];

// The source lists the Caspian Sea before the coast that surrounds it.
const outlineFirst = (rings) => rings.toSorted((a, b) => b.length - a.length);

export const landFeatures = (features) =>
  features
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    )
    .filter((rings) => rings.flat().some(isInBounds))
    .map((rings) => ({
      type: 'Feature',
      properties: {},
      geometry: {
        type: 'Polygon',
        coordinates: outlineFirst(rings).map((ring) => ring.map(keptInTheEast)),
      },
    }));
