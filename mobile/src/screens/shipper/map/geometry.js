import { INDIA_BOUNDS } from '#domain/mapExtent.js';

// Keeps a short trip from filling the screen with a map that has no detail at that scale.
const MARGIN_DEGREES = 0.3;

export const lonLatOf = ({ lon, lat }) => [lon, lat];

/** The planned lines and their destinations, each carrying its request's id. */
export function routeFeatures(shipments) {
  const feature = (id, type, coordinates) => ({
    type: 'Feature',
    properties: { requestId: id },
    geometry: { type, coordinates },
  });
  return {
    type: 'FeatureCollection',
    features: shipments.flatMap(({ id, route }) => [
      feature(id, 'LineString', route),
      feature(id, 'Point', route[route.length - 1]),
    ]),
  };
}

/** [west, south, east, north] around every route and truck. */
export function boundsOf(shipments) {
  const points = shipments.flatMap(({ route, position }) =>
    position ? [...route, lonLatOf(position)] : route,
  );
  if (points.length === 0) return INDIA_BOUNDS;
  const lons = points.map(([lon]) => lon);
  const lats = points.map(([, lat]) => lat);
  return [
    Math.min(...lons) - MARGIN_DEGREES,
    Math.min(...lats) - MARGIN_DEGREES,
    Math.max(...lons) + MARGIN_DEGREES,
    Math.max(...lats) + MARGIN_DEGREES,
  ];
}

const WORLD_PIXELS = 512;
const FLAG = { width: 112, height: 48 };

/** Where a position lies on the whole map at that zoom, in pixels (Web Mercator). */
function pixelOf({ lon, lat }, zoom) {
  const perRadian = (WORLD_PIXELS * 2 ** zoom) / (2 * Math.PI);
  const radians = (degrees) => (degrees * Math.PI) / 180;
  return { x: radians(lon) * perRadian, y: Math.asinh(Math.tan(radians(lat))) * perRadian };
}

/** The shipments with a position, in lists of those whose flags would cover each other. */
export function flagGroups(shipments, zoom) {
  const groups = [];
  for (const shipment of shipments.filter(({ position }) => position)) {
    const { x, y } = pixelOf(shipment.position, zoom);
    const near = groups.find(
      (group) => Math.abs(group.x - x) < FLAG.width && Math.abs(group.y - y) < FLAG.height,
    );
    if (near) near.trucks.push(shipment);
    else groups.push({ x, y, trucks: [shipment] });
  }
  return groups.map(({ trucks }) => trucks);
}

const THUMB_REACH = 16;

/** The box of pixels in which a tap counts as being on a line. */
export const boxAround = ([x, y]) => [
  [x - THUMB_REACH, y - THUMB_REACH],
  [x + THUMB_REACH, y + THUMB_REACH],
];
