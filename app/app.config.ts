import type { ExpoConfig } from 'expo/config';
import { palettes } from './src/theme/palette.ts';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const forStore = setting('APP_VARIANT') === 'store';
const appId = setting('APP_ID') ?? 'app.gigworkforce';
const buildNumber = setting('BUILD_NUMBER') ?? '1';
const serverUrl = (setting('SERVER_URL') ?? 'http://localhost:8080').replace(/\/+$/, '');
const googleMapsApiKey = setting('GOOGLE_MAPS_API_KEY');
const firebaseFiles = { android: setting('GOOGLE_SERVICES_JSON'), ios: setting('GOOGLE_SERVICES_PLIST') };
const crashReports = Boolean(firebaseFiles.android ?? firebaseFiles.ios);

if (!forStore && (setting('APP_VARIANT') ?? 'development') !== 'development') {
  throw new Error('APP_VARIANT must be development or store.');
}
if (!(forStore ? /^https:\/\/./ : /^https?:\/\/./).test(serverUrl)) {
  throw new Error(
    `SERVER_URL must start with ${forStore ? 'https:// in a store build' : 'https:// or http://'}.`,
  );
}
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');

const locationReason = 'Your position is read only when you check in or out, to show that you were on site.';

const cameraReason = 'The camera is used only when you take a photo for a task.';
const photosReason = 'Only the photos that you choose are added to a task.';

// Firebase's plugins fail without its files.
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseStart.js',
];
const firebaseLinking = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const config: ExpoConfig = {
  name: 'Gig Workforce',
  slug: 'gig-workforce',
  version: '0.1.0',
  scheme: 'gigworkforce',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build loads its code from the developer's machine, over plain HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !forStore },
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    // A restored copy of the queue would hold positions, and send old writes from another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.accent,
    },
    // WRITE_EXTERNAL_STORAGE stays: before Android 10 the picker opens no camera without it.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission: locationReason,
        locationFullAccuracyPermission: locationReason,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission: cameraReason, photosPermission: photosReason, microphonePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: !forStore }],
    'expo-font',
    '@react-native-community/datetimepicker',
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: googleMapsApiKey, iosGoogleMapsApiKey: googleMapsApiKey },
    ],
    // Android's debug builds allow plain HTTP again, in a manifest of their own.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: false }, ios: crashReports ? firebaseLinking : {} },
    ],
    ...(crashReports ? firebasePlugins : []),
  ],
  experiments: { reactCompiler: true },
  extra: { serverUrl, googleMapsApiKey, crashReports },
};

export default config;
