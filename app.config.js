const photoUsageDescriptions = require('./locales/photoUsageDescriptions.json');
const {version} = require('./package.json');

const APP_ID = 'app.shutterbeam';
const ACCENT_COLOR = '#00A0E9';
const BACKGROUND_COLOR = '#010914';
const DEVELOPMENT_API_URL = 'http://127.0.0.1:8000';

// Libraries declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// The store declarations in docs/release.md must match this list.
const COLLECTED_DATA_TYPES = [
  'CrashData',
  'DeviceID',
  'EmailAddress',
  'Name',
  'OtherDiagnosticData',
  'OtherUserContent',
  'PhotosorVideos',
  'PurchaseHistory',
  'UserID',
];

const describeCollectedData = dataType => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: [
    'NSPrivacyCollectedDataTypePurposeAppFunctionality',
  ],
});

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
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(
        describeCollectedData,
      ),
    },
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
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './modules/camera-link/app.plugin.js',
    './plugins/withBackgroundOnBack.js',
    './plugins/withLargerStorage.js',
    './plugins/withoutPushEntitlement.js',
    // The iOS 27 SDK requires the scene lifecycle.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-notifications', {icon: './assets/logo.png', color: ACCENT_COLOR}],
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
  ],
  extra: {apiBaseUrl: getApiBaseUrl()},
});
