// Each screen under the name of its route in navigation/routes.json.
export { AccountScreen as Profile } from '../common/account/AccountScreen';
export { BillingScreen as Billing } from '../common/bills/BillingScreen';
export { JoinScreen as Join } from '../common/account/JoinScreen';
export { ColleaguesScreen as Colleagues } from '../common/team/TeamScreen';
export { BidsScreen as Bids, BidsScreen as BidHistory } from './bids/BidsScreen';
export { RouteScreen as Route } from './bids/RouteScreen';
export { RoutesScreen as Routes } from './bids/RoutesScreen';
export { NewBillScreen as NewBill } from './bills/NewBillScreen';
export { EarningsScreen as Earnings } from './earnings/EarningsScreen';
export { FleetScreen as Fleet } from './fleet/FleetScreen';
export { JobsScreen as Jobs } from './jobs/JobsScreen';
export { SearchScreen as Search } from './jobs/SearchScreen';
export { MoneyScreen as Money } from './money/MoneyScreen';
export { ShipperMoneyScreen as ShipperMoney } from './money/ShipperMoneyScreen';
export { RequestScreen as Request } from './RequestScreen';
