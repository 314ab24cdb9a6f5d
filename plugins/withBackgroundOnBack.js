const {withMainActivity} = require('expo/config-plugins');

const BACK_HANDLER_PATTERN =
  /^( *)override fun invokeDefaultOnBackPressed\(\) \{\n[\s\S]*?^\1\}/m;

/**
 * Makes Back on the first screen move the app to the background. From Android 12 the default
 * finishes an activity that the launcher did not start, as after a USB camera was attached. That
 * unmounts the app, which stops the camera link and the uploads.
 */
module.exports = config =>
  withMainActivity(config, activityConfig => {
    const {modResults} = activityConfig;
    if (!BACK_HANDLER_PATTERN.test(modResults.contents)) {
      throw new Error(`${modResults.path} has no invokeDefaultOnBackPressed`);
    }
    modResults.contents = modResults.contents.replace(
      BACK_HANDLER_PATTERN,
      '$1override fun invokeDefaultOnBackPressed() {\n$1  moveTaskToBack(true)\n$1}',
    );
    return activityConfig;
  });
