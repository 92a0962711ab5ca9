// Each screen under the name of its route in navigation/routes.json.
export { AccountScreen as More } from '../common/account/AccountScreen';
export { BillingScreen as Billing } from '../common/bills/BillingScreen';
export { AlreadyJoinedScreen as Join } from '../common/DeadEndScreens';
export { TeamScreen as Team } from '../common/team/TeamScreen';
export { AnalyticsScreen as Analytics } from './analytics/AnalyticsScreen';
export { ConsoleScreen as Console } from './auction/ConsoleScreen';
export { AuditScreen as Audit } from './audit/AuditScreen';
export { MapScreen as Map, MapScreen as Track } from './map/MapScreen';
export { MastersScreen as Masters } from './masters/MastersScreen';
export { MonthSheetScreen as MonthSheet } from './payments/MonthSheetScreen';
export { NewTransferScreen as NewTransfer } from './payments/NewTransferScreen';
export { PaymentsScreen as Payments } from './payments/PaymentsScreen';
export { RequestDetailScreen as Request } from './requests/detail/RequestDetailScreen';
export {
  RequestFormScreen as NewRequest,
  RequestFormScreen as EditRequest,
} from './requests/form/RequestFormScreen';
export { RequestsScreen as Requests } from './requests/RequestsScreen';
export { TransporterScreen as Transporter } from './transporters/TransporterScreen';
export { TransportersScreen as Transporters } from './transporters/TransportersScreen';
