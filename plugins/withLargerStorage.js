const {AndroidConfig, withGradleProperties} = require('expo/config-plugins');

/** AsyncStorage, which holds the upload queue, is limited to 6 MB on Android. */
module.exports = config =>
  withGradleProperties(config, gradleConfig => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        'AsyncStorage_db_size_in_MB',
        '200',
      );
    return gradleConfig;
  });
