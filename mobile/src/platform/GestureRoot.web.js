// Only a phone's sheets follow a finger.
export { View as GestureRoot } from 'react-native';
