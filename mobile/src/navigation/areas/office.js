import { ColleaguesScreen, TeamScreen } from '../../screens/common/team/TeamScreen';
import { AnalyticsScreen } from '../../screens/shipper/analytics/AnalyticsScreen';
import { AuditScreen } from '../../screens/shipper/audit/AuditScreen';
import { MastersScreen } from '../../screens/shipper/masters/MastersScreen';
import { MonthSheetScreen } from '../../screens/shipper/payments/MonthSheetScreen';
import { PaymentsScreen } from '../../screens/shipper/payments/PaymentsScreen';
import { TransporterScreen } from '../../screens/shipper/transporters/TransporterScreen';
import { TransportersScreen } from '../../screens/shipper/transporters/TransportersScreen';

export const screens = [
  {
    name: 'Payments',
    path: 'payments',
    component: PaymentsScreen,
    permission: 'readPayments',
    title: 'payments.title',
    icon: 'wallet-outline',
    menu: 10,
  },
  {
    name: 'MonthSheet',
    path: 'month-sheet',
    component: MonthSheetScreen,
    permission: 'readPayments',
  },
  {
    name: 'Transporters',
    path: 'transporters',
    component: TransportersScreen,
    permission: 'manageTransporters',
    title: 'transporters.transporters.title',
    icon: 'truck-outline',
    menu: 20,
  },
  {
    name: 'Transporter',
    path: 'transporters/:id',
    component: TransporterScreen,
    permission: 'manageTransporters',
  },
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
    name: 'Analytics',
    path: 'analytics',
    component: AnalyticsScreen,
    permission: 'readAnalytics',
    title: 'analytics.title',
    icon: 'chart-bar',
    menu: 40,
  },
  {
    name: 'Audit',
    path: 'audit',
    component: AuditScreen,
    permission: 'readAudit',
    title: 'audit.title',
    icon: 'history',
    menu: 50,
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
