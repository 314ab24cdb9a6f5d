const {withEntitlementsPlist} = require('expo/config-plugins');

/**
 * Notifications are local, so signing must not require the push capability. List this plugin
 * before expo-notifications, which adds the entitlement: mods run in reverse order.
 */
module.exports = config =>
  withEntitlementsPlist(config, plistConfig => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
