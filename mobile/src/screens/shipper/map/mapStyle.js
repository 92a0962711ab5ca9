import { useMemo } from 'react';
import { MAP_BOUNDS, TILE_ZOOMS } from '#domain/mapExtent.js';
import { serverUrl } from '../../../platform/serverUrl';
import { useTheme } from '../../../theme';
import { routeFeatures } from './geometry';

export const ZOOMS = { min: TILE_ZOOMS.min, max: 9 };
export const ROUTE_LAYER = 'routes';
export const FIT_PADDING = { top: 64, right: 56, bottom: 40, left: 56 };

// The server has the Latin letters of this font. A browser draws Hindi by this name in fonts.css.
const FONT = 'Noto';

const fromTiles = (layer, type, paint, more) => ({
  id: `${layer}-${type}`,
  type,
  source: 'base',
  'source-layer': layer,
  paint,
  ...more,
});

function groundLayers({ colors, tones }) {
  const water = tones.info.tint;
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': water } },
    fromTiles('land', 'fill', { 'fill-color': tones.neutral.tint }),
    fromTiles('states', 'fill', { 'fill-color': colors.background }),
    fromTiles('lakes', 'fill', { 'fill-color': water }),
    fromTiles('rivers', 'line', { 'line-color': tones.info.color, 'line-opacity': 0.25 }),
    fromTiles('states', 'line', { 'line-color': colors.fieldBorder, 'line-width': 0.5 }),
  ];
}

const routeLayers = ({ colors, tones }) => [
  {
    id: ROUTE_LAYER,
    type: 'line',
    source: 'routes',
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': tones.primary.color, 'line-width': 3 },
  },
  {
    id: 'destinations',
    type: 'circle',
    source: 'routes',
    filter: ['==', ['geometry-type'], 'Point'],
    paint: {
      'circle-radius': 4,
      'circle-color': colors.background,
      'circle-stroke-width': 3,
      'circle-stroke-color': tones.primary.color,
    },
  },
];

const townDots = ({ colors }) =>
  fromTiles('towns', 'circle', { 'circle-radius': 1.5, 'circle-color': colors.muted });

const townNames = ({ colors }, language) =>
  fromTiles(
    'towns',
    'symbol',
    { 'text-color': colors.muted, 'text-halo-color': colors.background, 'text-halo-width': 1.5 },
    {
      layout: {
        'text-field': ['coalesce', ['get', language], ['get', 'en']],
        'text-font': [FONT],
        'text-size': 12,
        'text-variable-anchor': ['top', 'left', 'right', 'bottom'],
        'text-radial-offset': 0.5,
        'symbol-sort-key': ['get', 'rank'],
      },
    },
  );

const buildStyle = (theme, language, shipments) => ({
  version: 8,
  glyphs: `${serverUrl()}/map/glyphs/{fontstack}/{range}.pbf`,
  sources: {
    base: {
      type: 'vector',
      tiles: [`${serverUrl()}/map/tiles/{z}/{x}/{y}.pbf`],
      minzoom: TILE_ZOOMS.min,
      maxzoom: TILE_ZOOMS.max,
      bounds: MAP_BOUNDS,
    },
    routes: { type: 'geojson', data: routeFeatures(shipments) },
  },
  layers: [
    ...groundLayers(theme),
    townDots(theme),
    ...routeLayers(theme),
    townNames(theme, language),
  ],
});

/** The one MapLibre style of phones and browsers: the base map, then the planned routes. */
export function useMapStyle(shipments, language) {
  const theme = useTheme();
  return useMemo(() => buildStyle(theme, language, shipments), [theme, language, shipments]);
}
