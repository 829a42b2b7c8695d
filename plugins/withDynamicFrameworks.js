const { withPodfileProperties } = require('expo/config-plugins');

/** Firebase's Swift packages require dynamic linkage; `pod install` fails without it. */
module.exports = function withDynamicFrameworks(config) {
  return withPodfileProperties(config, (podfileConfig) => {
    podfileConfig.modResults['ios.useFrameworks'] = 'dynamic';
    return podfileConfig;
  });
};
