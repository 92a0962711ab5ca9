import { Linking } from 'react-native';

// expo-linking would replace the app's own page; this opens a new tab.
export const openOutside = (url) => Linking.openURL(url);
