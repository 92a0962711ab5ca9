export { CountdownCircleTimer } from 'react-countdown-circle-timer';
