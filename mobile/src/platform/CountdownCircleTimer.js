export { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
