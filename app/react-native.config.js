const { globSync } = require('node:fs');
const path = require('node:path');

const app = path.dirname(require.resolve('./package.json'));
const lacks = (pattern) => globSync(pattern, { cwd: app }).length === 0;

// Crashlytics's build steps need Firebase's files, so it is linked only where prebuild has put them.
const platforms = {
  ...(lacks('android/app/google-services.json') && { android: null }),
  ...(lacks('ios/*/GoogleService-Info.plist') && { ios: null }),
};

module.exports = {
  dependencies:
    Object.keys(platforms).length === 0
      ? {}
      : { '@react-native-firebase/app': { platforms }, '@react-native-firebase/crashlytics': { platforms } },
};
