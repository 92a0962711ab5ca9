import { MapScreen } from '../../screens/shipper/map/MapScreen';

export const screens = [
  {
    name: 'Map',
    path: 'map',
    component: MapScreen,
    permission: 'watchShipments',
    title: 'map.views.map',
    icon: 'map-marker-path',
  },
];
