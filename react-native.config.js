const { hasFirebase } = require('./firebase.config');

const UNLINKED = { platforms: { android: null, ios: null } };

// Unconfigured Firebase modules would still autolink, which can break a native build.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
