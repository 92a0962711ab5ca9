import { FleetScreen } from '../../screens/transporter/fleet/FleetScreen';

export const screens = [
  {
    name: 'Fleet',
    path: 'fleet',
    component: FleetScreen,
    permission: 'manageFleet',
    title: 'fleet.title',
    icon: 'truck-outline',
    menu: 25,
  },
];
