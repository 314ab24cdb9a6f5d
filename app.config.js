const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

const photoUsageDescriptions = require('./locales/photoUsageDescriptions.json');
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

// AsyncStorage, which holds the upload queue, is limited to 6 MB on Android.
const withLargerStorage = config =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        'AsyncStorage_db_size_in_MB',
        '200',
      );
    return gradleConfig;
  });

module.exports = () => ({
  name: 'Shutterbeam',
  slug: 'shutterbeam',
  scheme: 'shutterbeam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(photoUsageDescriptions).map(([language, ios]) => [
      language,
      {ios},
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // iPadOS ignores orientation locks in apps that allow Split View.
    requireFullScreen: true,
    infoPlist: photoUsageDescriptions.en,
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: APP_ID,
    // A restored backup would hold queue records without their files or token.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The system photo picker needs no permission to read the library.
    blockedPermissions: ['android.permission.READ_MEDIA_VISUAL_USER_SELECTED'],
  },
  plugins: [
    './modules/camera-link/app.plugin.js',
    'expo-font',
    'expo-iap',
    'expo-image',
    'expo-web-browser',
    ['expo-secure-store', {faceIDPermission: false}],
    '@react-native-community/datetimepicker',
    ['expo-localization', {supportedLocales: ['en', 'th', 'ja']}],
    ['expo-image-picker', {microphonePermission: false}],
    ['expo-media-library', {granularPermissions: []}],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 140,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    withLargerStorage,
  ],
  extra: {apiBaseUrl: getApiBaseUrl()},
});
