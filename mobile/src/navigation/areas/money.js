import { BidsScreen } from '../../screens/transporter/bids/BidsScreen';
import { WinRateScreen } from '../../screens/transporter/bids/WinRateScreen';
import { EarningsScreen } from '../../screens/transporter/earnings/EarningsScreen';
import { MoneyScreen } from '../../screens/transporter/money/MoneyScreen';
import { ShipperMoneyScreen } from '../../screens/transporter/money/ShipperMoneyScreen';

export const screens = [
  { name: 'Bids', path: 'bids', component: BidsScreen, permission: 'quote', title: 'bids.tab', icon: 'gavel' },
  { name: 'BidHistory', path: 'bid-history', component: BidsScreen, permission: 'quote', title: 'bids.title', icon: 'history', menu: 35 },
  { name: 'WinRate', path: 'win-rate', component: WinRateScreen, permission: 'quote' },
  { name: 'Money', path: 'money', component: MoneyScreen, permission: 'readEarnings', title: 'money.title', icon: 'wallet-outline' },
  { name: 'ShipperMoney', path: 'money/:shipperId', component: ShipperMoneyScreen, permission: 'readEarnings' },
  { name: 'Earnings', path: 'earnings', component: EarningsScreen, permission: 'readEarnings', title: 'earnings.title', icon: 'chart-bar', menu: 34 },
];
