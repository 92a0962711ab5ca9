import { StyleSheet } from 'react-native';

/**
 * Makes each style that `styleOf` gives only once, for arguments that have few values. A browser
 * then sets a class on each element, where it would work out and set every property again.
 */
export function sharedStyle(styleOf) {
  const made = new Map();
  return (...values) => {
    const key = values.join('|');
    if (!made.has(key)) made.set(key, StyleSheet.create({ style: styleOf(...values) }).style);
    return made.get(key);
  };
}
