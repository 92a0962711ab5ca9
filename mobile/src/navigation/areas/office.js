import { ColleaguesScreen, TeamScreen } from '../../screens/common/team/TeamScreen';
import { MastersScreen } from '../../screens/shipper/masters/MastersScreen';

export const screens = [
  {
    name: 'Masters',
    path: 'masters',
    component: MastersScreen,
    permission: 'manageMasters',
    title: 'masters.title',
    icon: 'book-open-outline',
    menu: 30,
  },
  {
    name: 'Team',
    path: 'team',
    component: TeamScreen,
    permission: 'manageAccess',
    title: 'team.title',
    icon: 'account-group-outline',
    menu: 60,
  },
  {
    name: 'Colleagues',
    path: 'colleagues',
    component: ColleaguesScreen,
    permission: 'quote',
    title: 'team.colleagues',
    icon: 'account-group-outline',
    menu: 60,
  },
];
