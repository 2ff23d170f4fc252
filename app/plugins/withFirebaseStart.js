const { withAppDelegate } = require('expo/config-plugins');

const START = 'FirebaseApp.configure()';
const FIRST_LINE_OF_LAUNCH = /^( *)let delegate = ReactNativeDelegate\(\)$/m;

/** React Native Firebase adds its import to this SDK's AppDelegate, but finds no place for the call. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START)) return mod;
    if (!FIRST_LINE_OF_LAUNCH.test(contents)) throw new Error(`AppDelegate has no place for ${START}.`);
    mod.modResults.contents = contents.replace(FIRST_LINE_OF_LAUNCH, `$1${START}\n$&`);
    return mod;
  });
