import { useImperativeHandle, useRef, useState } from 'react';
import { TurboModuleRegistry } from 'react-native';
import { MAP_BOUNDS } from '#domain/mapExtent.js';
import { boundsOf, boxAround, flagGroups, lonLatOf } from './geometry';
import { FIT_PADDING, ROUTE_LAYER, useMapStyle, ZOOMS } from './mapStyle';
import { TruckMarker } from './TruckMarker';

/** Expo Go has no MapLibre, and there even a guarded import of it is fatal. */
export const canDrawMap = () => Boolean(TurboModuleRegistry.get('MLRNMapViewModule'));

export function MapCanvas({ ref, shipments, onOpen, onOpenTrucks, onFail }) {
  // Required here, so that it loads only once canDrawMap() has said yes.
  const { Camera, Map, Marker } = require('@maplibre/maplibre-react-native');
  const map = useRef(null);
  const camera = useRef(null);
  const [firstView] = useState(() => ({ bounds: boundsOf(shipments), padding: FIT_PADDING }));
  const [zoom, setZoom] = useState(ZOOMS.min);
  // Drawn from glyph files, Devanagari letters would not join.
  const mapStyle = useMapStyle(shipments, 'en');

  useImperativeHandle(ref, () => ({
    showAll: () =>
      camera.current?.fitBounds(boundsOf(shipments), { padding: FIT_PADDING, duration: 0 }),
  }));

  async function openRouteAt({ nativeEvent: { point } }) {
    const [route] = await map.current.queryRenderedFeatures(boxAround(point), {
      layers: [ROUTE_LAYER],
    });
    if (route) onOpen(route.properties.requestId);
  }

  return (
    <Map
      ref={map}
      testID="map"
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onPress={openRouteAt}
      onDidFinishLoadingMap={() => map.current.getZoom().then(setZoom)}
      onRegionDidChange={({ nativeEvent }) => setZoom(nativeEvent.zoom)}
      onDidFailLoadingMap={onFail}
    >
      <Camera
        ref={camera}
        initialViewState={firstView}
        minZoom={ZOOMS.min}
        maxZoom={ZOOMS.max}
        maxBounds={MAP_BOUNDS}
      />
      {flagGroups(shipments, zoom).map((trucks) => (
        <Marker
          key={trucks[0].id}
          anchor="bottom"
          lngLat={lonLatOf(trucks[0].position)}
          onPress={(event) => {
            event.stopPropagation();
            onOpenTrucks(trucks);
          }}
        >
          <TruckMarker trucks={trucks} />
        </Marker>
      ))}
    </Map>
  );
}
