/** Eurasia's outline jumps from 180°E to 180°W, which on a flat map would turn it inside out. */
function withoutJumps(ring) {
  let previous = ring[0][0];
  return ring.map(([lon, lat]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
}

export const landFeatures = (features) =>
  features
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'Polygon' ? [coordinates] : coordinates,
    )
    .map((rings) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: rings.map(withoutJumps) },
    }));
