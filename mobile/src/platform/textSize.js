import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has asked for text to be. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** A phone applies the user's text size by itself. */
export const atUsersSize = (size) => size;
