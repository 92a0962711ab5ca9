// What app.json cannot say: the parts that follow the server's address, and two corrections.
const { withAppBuildGradle, withEntitlementsPlist } = require('expo/config-plugins');
const { APP_LINK_PATHS } = require('../domain/appLinks.js');

function withAppLinks(config, address) {
  if (!address?.startsWith('https://')) return config;
  const { host, hostname } = new URL(address);
  const filter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: APP_LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [filter] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
}

/** expo-notifications always asks for push, and only local notifications are used. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Expo's template signs releases with a debug key that everyone has. Without a key of the
// operator's own, a release build now fails.
const RELEASE_SIGNING = `
android.buildTypes.release.signingConfig = android.signingConfigs.create('release') {
    def keystore = System.getenv('ANDROID_KEYSTORE')
    if (keystore) storeFile = file(keystore)
    storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
    keyAlias = System.getenv('ANDROID_KEY_ALIAS')
    keyPassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
}
`;

const withReleaseSigning = (config) =>
  withAppBuildGradle(config, (mod) => {
    const gradle = mod.modResults;
    gradle.contents = gradle.contents.replace(RELEASE_SIGNING, '') + RELEASE_SIGNING;
    return mod;
  });

module.exports = ({ config }) =>
  withReleaseSigning(withoutPush(withAppLinks(config, process.env.EXPO_PUBLIC_SERVER_URL)));
