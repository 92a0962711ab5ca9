import { Map, Marker, setWorkerUrl } from 'maplibre-gl';
import { MAP_BOUNDS } from '#domain/mapExtent.js';
import { boxAround } from './geometry';
import { FIT_PADDING, ROUTE_LAYER, ZOOMS } from './mapStyle';

// The web build puts the worker beside the page, where the content security policy allows it.
setWorkerUrl('/maplibre-gl-worker.mjs');

const styleSheet = Object.assign(document.createElement('link'), {
  rel: 'stylesheet',
  href: '/maplibre-gl.css',
});
const styled = new Promise((resolve) =>
  Object.assign(styleSheet, { onload: resolve, onerror: resolve }),
);
document.head.prepend(styleSheet);

/** Everything that touches maplibre-gl, in a file loaded only when a map is shown. */
export async function openMap({ container, style, bounds, label, onRoutePress, onZoom }) {
  await styled;
  const map = new Map({
    container,
    style,
    bounds,
    fitBoundsOptions: { padding: FIT_PADDING },
    maxBounds: MAP_BOUNDS,
    minZoom: ZOOMS.min,
    maxZoom: ZOOMS.max,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  await map.once('style.load');

  onZoom(map.getZoom());
  map.on('zoomend', () => onZoom(map.getZoom()));
  map.on('click', ({ point: { x, y }, originalEvent }) => {
    if (originalEvent.target !== map.getCanvas()) return;
    const [route] = map.queryRenderedFeatures(boxAround([x, y]), { layers: [ROUTE_LAYER] });
    if (route) onRoutePress(route.properties.requestId);
  });

  return {
    setStyle: (next) => map.setStyle(next),
    show: (area) => map.fitBounds(area, { padding: FIT_PADDING, animate: false }),
    addMarker: (element, lonLat) =>
      new Marker({ element, anchor: 'bottom' }).setLngLat(lonLat).addTo(map),
    close: () => map.remove(),
  };
}
