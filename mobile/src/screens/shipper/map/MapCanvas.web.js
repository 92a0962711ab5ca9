import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components';
import { boundsOf, flagGroups } from './geometry';
import { useMapStyle } from './mapStyle';
import { TruckMarker } from './TruckMarker';

export function canDrawMap() {
  const context = document.createElement('canvas').getContext('webgl2');
  // A page may hold only a few contexts, so this one is given back at once.
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return Boolean(context);
}

function Pin({ map, position: { lon, lat }, children }) {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = map.addMarker(element, [lon, lat]);
    return () => marker.remove();
  }, [map, element, lon, lat]);
  return createPortal(children, element);
}

export function MapCanvas({ ref, shipments, onOpen, onOpenTrucks, onFail }) {
  const { t, i18n } = useTranslation();
  const container = useRef(null);
  const [map, setMap] = useState(null);
  const [zoom, setZoom] = useState(0);
  const style = useMapStyle(shipments, i18n.language);
  const onRoutePress = useEffectEvent(onOpen);
  const fail = useEffectEvent(onFail);
  const firstView = useEffectEvent(() => ({
    style,
    bounds: boundsOf(shipments),
    label: t('map.title'),
  }));

  useEffect(() => {
    let isShown = true;
    const options = {
      ...firstView(),
      container: container.current,
      onRoutePress: (id) => onRoutePress(id),
      onZoom: setZoom,
    };
    const opening = import(/* webpackChunkName: "browserMap" */ './browserMap')
      .then(({ openMap }) => openMap(options))
      .catch(() => isShown && fail());
    opening.then((opened) => isShown && setMap(opened));
    return () => {
      isShown = false;
      opening.then((opened) => opened && opened.close());
    };
  }, []);

  useEffect(() => void map?.setStyle(style), [map, style]);
  useImperativeHandle(ref, () => ({ showAll: () => map?.show(boundsOf(shipments)) }));

  const groups = map ? flagGroups(shipments, zoom) : [];
  return (
    <>
      <View ref={container} testID="map" style={styles.map} />
      {groups.map((trucks) => (
        <Pin key={trucks[0].id} map={map} position={trucks[0].position}>
          <Touchable onPress={() => onOpenTrucks(trucks)}>
            <TruckMarker trucks={trucks} />
          </Touchable>
        </Pin>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
