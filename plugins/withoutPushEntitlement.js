const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that prebuild adds for expo-notifications; reminders are local.
 * Mods run in reverse order of registration, so list this before any expo-notifications entry.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
