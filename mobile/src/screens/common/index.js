// Each screen under the name of its route in navigation/routes.json.
export { LinkedDataScreen as LinkedData } from './account/LinkedDataScreen';
export { BillScreen as Bill } from './bills/BillScreen';
export { InboxScreen as Notifications } from './inbox/InboxScreen';
export { TransferScreen as Transfer } from './transfers/TransferScreen';
