const { hasFirebase } = require('./scripts/firebaseFiles');

const UNLINKED = { platforms: { ios: null, android: null } };

/** The Firebase modules would autolink even without their plugins, and then fail to build. */
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
