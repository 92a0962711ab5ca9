// What the bundled tiles cover. Bounds are [west, south, east, north] in degrees.
export const MAP_BOUNDS = [40, -15, 125, 52];
export const INDIA_BOUNDS = [68, 6.5, 97.5, 37.2];
export const TILE_ZOOMS = { min: 2, max: 7 };
