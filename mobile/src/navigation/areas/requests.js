import { RequestDetailScreen } from '../../screens/shipper/requests/detail/RequestDetailScreen';
import { RequestFormScreen } from '../../screens/shipper/requests/form/RequestFormScreen';
import { RequestsScreen } from '../../screens/shipper/requests/RequestsScreen';

export const screens = [
  {
    name: 'Requests',
    path: 'requests',
    component: RequestsScreen,
    permission: 'watchShipments',
    title: 'requests.title',
    icon: 'clipboard-text-outline',
  },
  {
    name: 'NewRequest',
    path: 'requests/new',
    component: RequestFormScreen,
    permission: 'manageRequests',
  },
  {
    name: 'Request',
    path: 'requests/:id',
    component: RequestDetailScreen,
    permission: 'watchShipments',
  },
  {
    name: 'EditRequest',
    path: 'requests/:id/edit',
    component: RequestFormScreen,
    permission: 'manageRequests',
  },
];
