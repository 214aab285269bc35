import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import packageJson from './package.json';
import colors from './src/shared/styles/colors.json';

const APPLICATION_ID = 'app.quince.mobile';

/** AsyncStorage's Android default of 6 MB is too small for an archive of coupons. */
const STORAGE_SIZE_MB = 512;

const config: ExpoConfig = {
  name: 'Quince',
  slug: 'quince',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    // Expo's template requests these, and the app uses none.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.primary,
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.background },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.QUINCE_API_URL,
    operatorUrlTemplate: process.env.QUINCE_OPERATOR_URL_TEMPLATE,
    privacyPolicyUrl: process.env.QUINCE_PRIVACY_POLICY_URL,
  },
};

export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: String(STORAGE_SIZE_MB),
  });
  return gradleConfig;
});
