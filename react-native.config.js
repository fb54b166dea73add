const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebase = existsSync(path.join(__dirname, 'ios/GiftDating/GoogleService-Info.plist'));

module.exports = {
  dependencies: {
    // Sign in with Apple is offered on iOS only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    // Crashlytics adds a build phase that fails without Firebase's file.
    ...(!hasIosFirebase && {
      '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
    }),
  },
};
