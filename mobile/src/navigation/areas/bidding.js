import { ConsoleScreen } from '../../screens/shipper/auction/ConsoleScreen';
import { JobsScreen } from '../../screens/transporter/jobs/JobsScreen';
import { useJobsTab } from '../../screens/transporter/jobs/useJobsTab';
import { RequestScreen } from '../../screens/transporter/RequestScreen';

export const screens = [
  {
    name: 'Jobs',
    path: 'jobs',
    component: JobsScreen,
    permission: 'quote',
    title: 'jobs.title',
    icon: 'clipboard-list-outline',
    useCount: useJobsTab,
  },
  { name: 'Request', path: 'requests/:id', component: RequestScreen, permission: 'quote' },
  {
    name: 'Console',
    path: 'requests/:id/auction',
    component: ConsoleScreen,
    permission: 'watchShipments',
  },
];
