// The SVG is a Mercator drawing with no coordinates. These are the edges of India in it, in degrees.
const WEST = 68.184;
const EAST = 97.418;
const NORTH = 37.084;
const DRAWING_WIDTH = 611.86;

const RADIANS = Math.PI / 180;
const DEGREES_PER_UNIT = (EAST - WEST) / DRAWING_WIDTH;

function toLonLat({ x, y }) {
  const mercatorY = Math.asinh(Math.tan(NORTH * RADIANS)) - y * DEGREES_PER_UNIT * RADIANS;
  return [WEST + x * DEGREES_PER_UNIT, Math.atan(Math.sinh(mercatorY)) / RADIANS];
}

function ringsOf(commands) {
  const rings = [];
  for (const command of commands) {
    if (command.code === 'M') rings.push([]);
    rings.at(-1).push(toLonLat(command));
  }
  return rings;
}

/** India's states and union territories, with the outer border as India's own maps draw it. */
export function stateFeatures(drawing, { parseSVG, makeAbsolute }) {
  return drawing.locations.map(({ path }) => ({
    type: 'Feature',
    properties: {},
    geometry: {
      type: 'MultiPolygon',
      coordinates: ringsOf(makeAbsolute(parseSVG(path))).map((ring) => [ring]),
    },
  }));
}
