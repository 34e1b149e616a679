const path = require('node:path');

const packageJson = require('./package.json');

const APPLICATION_ID = 'app.cairn.planner';
const DEVELOPMENT_SUPPORT_EMAIL = 'support@example.com';
const BRAND = { primary: '#0F766E', tint: '#CCFBF1', light: '#F7FAF9', dark: '#111827' };

function getSupportEmail() {
  const email = process.env.EXPO_PUBLIC_SUPPORT_EMAIL || DEVELOPMENT_SUPPORT_EMAIL;
  const isRealAddress =
    /^\S+@\S+\.\S+$/.test(email) && !/[@.]example(\.(com|net|org))?$/i.test(email);
  if (process.env.EAS_BUILD_PROFILE === 'production' && !isRealAddress) {
    throw new Error(
      `EXPO_PUBLIC_SUPPORT_EMAIL must be a real address in a production build, received ${email}`,
    );
  }
  return email;
}

/** Absolute, so that the development project in `dev/` can reuse this configuration. */
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Cairn',
  slug: 'cairn',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // The app locks to portrait at run time, because the weight graph needs landscape.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Automatic backup would copy the database to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: BRAND.tint,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 160,
        backgroundColor: BRAND.light,
        dark: { backgroundColor: BRAND.dark },
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND.primary }],
    // The app is in English only, so its layout is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
  ],
  extra: { supportEmail: getSupportEmail() },
};
