module.exports = {
  dependencies: {
    // Version 26.4's dSYM upload phase fails the iOS build: it requires ios/GoogleService-Info.plist, and Expo writes
    // that file to ios/Cumbre/. See https://github.com/invertase/react-native-firebase/issues/9304.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
