export { screens as account } from './account';
export { screens as fleet } from './fleet';
export { screens as bidding } from './bidding';
export { screens as map } from './map';
export { screens as money } from './money';
export { screens as office } from './office';
export { screens as requests } from './requests';
