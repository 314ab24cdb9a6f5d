const {version} = require('./package.json');

const APP_ID = 'app.shutterbeam';
const BACKGROUND_COLOR = '#010914';
const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

const getApiBaseUrl = () => {
  const url = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  // Expo sets NODE_ENV to production whenever it bundles a release.
  if (process.env.NODE_ENV === 'production' && !url?.startsWith('https://')) {
    throw new Error(
      `A release requires an https:// URL in EXPO_PUBLIC_API_URL; got "${url ?? ''}".`,
    );
  }
  return url || DEVELOPMENT_API_URL;
};

module.exports = () => ({
  name: 'Shutterbeam',
  slug: 'shutterbeam',
  scheme: 'shutterbeam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iPadOS ignores orientation locks in apps that allow Split View.
    requireFullScreen: true,
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: APP_ID,
  },
  plugins: [
    './modules/camera-link/app.plugin.js',
    'expo-font',
    'expo-image',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
    ['expo-localization', {supportedLocales: ['en', 'th', 'ja']}],
  ],
  extra: {apiBaseUrl: getApiBaseUrl()},
});
