import Constants from 'expo-constants';

/**
 * Gradle and Xcode evaluate app.config.js a second time, without NODE_ENV, to
 * embed it. The release check there does not apply to that value.
 */
export const getApiBaseUrl = () => {
  const {apiBaseUrl} = Constants.expoConfig.extra;
  if (!__DEV__ && !apiBaseUrl.startsWith('https://')) {
    throw new Error(
      `This release was built without an https:// URL in EXPO_PUBLIC_API_URL; got "${apiBaseUrl}".`,
    );
  }
  return apiBaseUrl;
};
