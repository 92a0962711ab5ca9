export { screens as account } from './account';
