import { MAP_BOUNDS, TILE_ZOOMS } from '#domain/mapExtent.js';

const column = (lon, zoom) => Math.floor(((lon + 180) / 360) * 2 ** zoom);
const row = (lat, zoom) =>
  Math.floor(((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom);

function* tilesInBounds() {
  const [west, south, east, north] = MAP_BOUNDS;
  for (let z = TILE_ZOOMS.min; z <= TILE_ZOOMS.max; z += 1) {
    for (let x = column(west, z); x <= column(east, z); x += 1) {
      for (let y = row(north, z); y <= row(south, z); y += 1) yield [z, x, y];
    }
  }
}

/** Cuts `{ layer: features }` into `{ 'z/x/y': base64 vector tile }`, leaving out the open sea. */
export function cutTiles(layers, { GeoJSONVT, fromGeojsonVt }) {
  const indexes = Object.entries(layers).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom: TILE_ZOOMS.max }),
  ]);
  const tiles = {};
  for (const [z, x, y] of tilesInBounds()) {
    const isShown = ({ tags }) => (tags?.fromZoom ?? 0) <= z;
    const filled = indexes
      .map(([name, index]) => [
        name,
        { features: index.getTile(z, x, y)?.features.filter(isShown) },
      ])
      .filter(([, { features }]) => features?.length);
    if (filled.length === 0) continue;
    const tile = fromGeojsonVt(Object.fromEntries(filled), { version: 2 });
    tiles[`${z}/${x}/${y}`] = Buffer.from(tile).toString('base64');
  }
  return tiles;
}
