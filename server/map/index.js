import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { Router } from 'express';

const ONE_WEEK = 'public, max-age=604800';

export const TILES_FILE = new URL('tiles.json.gz', import.meta.url);
export const GLYPHS_FILE = new URL('glyphs.pbf', import.meta.url);

function readTiles() {
  const archive = JSON.parse(gunzipSync(readFileSync(TILES_FILE)));
  return new Map(Object.entries(archive).map(([zxy, tile]) => [zxy, Buffer.from(tile, 'base64')]));
}

const sendProtobuf = (response, bytes) =>
  response.set('Cache-Control', ONE_WEEK).type('application/x-protobuf').send(bytes);

/** The base map. It holds nothing about any company, so it needs no token. */
export function serveMapData() {
  const tiles = readTiles();
  const latinGlyphs = readFileSync(GLYPHS_FILE);

  return Router()
    .get('/tiles/:z/:x/:y.pbf', ({ params: { z, x, y } }, response) => {
      const tile = tiles.get(`${z}/${x}/${y}`);
      // MapLibre takes 204 as a tile with nothing on it, and logs a 404 as a fault.
      if (tile) sendProtobuf(response, tile);
      else response.status(204).end();
    })
    .get('/glyphs/:font/0-255.pbf', (_request, response) => sendProtobuf(response, latinGlyphs));
}
