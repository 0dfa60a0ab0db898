const { FIREBASE_FILES, hasFirebase } = require('./scripts/firebaseFiles');

/** Adds Crashlytics to app.json if the Firebase config files exist. Its plugins fail without them. */
module.exports = ({ config }) =>
  hasFirebase
    ? {
        ...config,
        ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
        android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
        extra: { ...config.extra, hasFirebase },
        plugins: [
          ...config.plugins,
          ['@react-native-firebase/app', { ios: { disableSPM: true } }],
          '@react-native-firebase/crashlytics',
          [
            'expo-build-properties',
            { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
          ],
        ],
      }
    : config;
