// Each screen under its name in navigation/SignedOutNavigator.js.
export { CodeScreen as Code } from './CodeScreen';
export { NewAccountScreen as NewAccount } from './NewAccountScreen';
export { PhoneScreen as Phone } from './PhoneScreen';
