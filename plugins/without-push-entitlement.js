/**
 * Removes the push entitlement that expo-notifications always adds, because every notification is local.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
const { withEntitlementsPlist } = require('expo/config-plugins');

module.exports = function withoutPushEntitlement(appConfig) {
  return withEntitlementsPlist(appConfig, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });
};
