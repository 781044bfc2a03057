const { withEntitlementsPlist } = require('expo/config-plugins');

/** Reminders are local notifications, but expo-notifications always adds the push entitlement. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
