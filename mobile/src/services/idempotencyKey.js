import { getRandomValues } from 'expo-crypto';

// Browsers withhold randomUUID from a page that is served over plain HTTP on a local network.
export const newIdempotencyKey = () => getRandomValues(new Uint32Array(4)).join('-');
