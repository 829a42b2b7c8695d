const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the remote-push entitlement that expo-notifications adds. Local alerts need none. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
