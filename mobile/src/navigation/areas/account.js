import { AccountScreen } from '../../screens/common/account/AccountScreen';
import { JoinScreen } from '../../screens/common/account/JoinScreen';
import { LinkedDataScreen } from '../../screens/common/account/LinkedDataScreen';
import { AlreadyJoinedScreen } from '../../screens/common/DeadEndScreens';
import { InboxScreen } from '../../screens/common/inbox/InboxScreen';

export const screens = [
  {
    name: 'Profile',
    path: 'profile',
    component: AccountScreen,
    permission: 'quote',
    title: 'account.profile',
    icon: 'account-circle-outline',
  },
  {
    name: 'More',
    path: 'more',
    component: AccountScreen,
    permission: 'watchShipments',
    title: 'account.more',
    icon: 'dots-horizontal-circle-outline',
  },
  {
    name: 'Join',
    path: 'join/:code?',
    component: JoinScreen,
    permission: 'joinShippers',
    title: 'account.join.title',
    icon: 'handshake-outline',
    menu: 90,
  },
  {
    name: 'Join',
    path: 'join/:code?',
    component: AlreadyJoinedScreen,
    permission: 'watchShipments',
  },
  {
    name: 'LinkedData',
    path: 'linked-data',
    component: LinkedDataScreen,
    permission: 'useAccount',
  },
  {
    name: 'Notifications',
    path: 'notifications',
    component: InboxScreen,
    permission: 'useAccount',
  },
];
