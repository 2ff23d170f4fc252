import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

const root = path.resolve(import.meta.dirname, '..');
const configuration = [
  'package.json',
  'app.config.ts',
  'react-native.config.js',
  'assets',
  'plugins',
  'src/theme',
];

/** Writes the iOS and Android projects in a copy of the app's configuration. Nothing is compiled. */
async function prebuild(t, settings) {
  const app = mkdtempSync(path.join(tmpdir(), 'gig-phones-'));
  t.after(() => rmSync(app, { recursive: true }));
  for (const name of configuration)
    cpSync(path.join(root, 'app', name), path.join(app, name), { recursive: true });
  symlinkSync(path.join(root, 'node_modules'), path.join(app, 'node_modules'));
  writeFileSync(path.join(app, 'firebase.android.json'), '{ "project_info": { "project_id": "example" } }');
  writeFileSync(
    path.join(app, 'firebase.ios.plist'),
    '<plist version="1.0"><dict><key>PROJECT_ID</key><string>example</string></dict></plist>',
  );

  const env = {
    PATH: process.env.PATH,
    HOME: app,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  const run = async (program, ...args) =>
    (await promisify(execFile)(path.join(root, 'node_modules/.bin', program), args, { cwd: app, env }))
      .stdout;
  await run('expo', 'prebuild', '--no-install');

  const read = (pattern) => readFileSync(globSync(path.join(app, pattern))[0], 'utf8');
  const linksFirebase = async (platform) => {
    const linked = await run(
      'expo-modules-autolinking',
      'react-native-config',
      '--json',
      '--platform',
      platform,
    );
    const { dependencies } = JSON.parse(linked);
    assert.ok('react-native-maps' in dependencies);
    return '@react-native-firebase/crashlytics' in dependencies;
  };
  return {
    read,
    has: (name) => existsSync(path.join(app, name)),
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    plist: read('ios/*/Info.plist').replace(/>\s+</g, '><'),
    appDelegate: read('ios/*/AppDelegate.swift'),
    extra: JSON.parse(await run('expo', 'config', '--json', '--type', 'public')).extra,
    firebaseLinked: [await linksFirebase('ios'), await linksFirebase('android')],
  };
}

function requireCommonGround({ manifest, plist, has, read }) {
  const granted = [...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => !rest.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(granted.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // The picker's own manifest brings the camera, which the build merges in unless it is removed here.
  assert.doesNotMatch(manifest, /permission\.CAMERA|READ_MEDIA/);
  assert.match(manifest, /RECORD_AUDIO" tools:node="remove"/);
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/);
  assert.match(manifest, /ACCESS_BACKGROUND_LOCATION" tools:node="remove"/);
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /<data android:scheme="gigworkforce"/);

  assert.match(plist, /NSLocationWhenInUseUsageDescription<\/key><string>Your position is read only when/);
  assert.match(plist, /NSCameraUsageDescription<\/key><string>The camera is used only when/);
  assert.match(plist, /NSPhotoLibraryUsageDescription<\/key><string>Only the photos that you choose/);
  assert.doesNotMatch(plist, /NSLocationAlways|UIBackgroundModes|NSMotion|NSFaceID|NSMicrophone/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key><false/);
  assert.match(plist, /<string>gigworkforce<\/string>/);

  assert.ok(has('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp'));
  assert.ok(has('android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png'));
  assert.match(read('ios/*/Images.xcassets/AppIcon.appiconset/Contents.json'), /"filename"/);
  assert.match(read('ios/*/SplashScreen.storyboard'), /SplashScreenLogo/);
}

test('with no keys, a development build asks only for foreground location and the camera, and holds nothing of Google', async (t) => {
  const projects = await prebuild(t, {});
  requireCommonGround(projects);
  assert.doesNotMatch(projects.appDelegate, /Firebase|GMSServices/);
  assert.doesNotMatch(projects.manifest, /geo\.API_KEY/);
  assert.doesNotMatch(projects.read('android/app/build.gradle'), /google-services|crashlytics/);
  assert.deepEqual(projects.firebaseLinked, [false, false]);
  assert.deepEqual(projects.extra, { serverUrl: 'http://localhost:8080', crashReports: false });
});

test('with keys, a store build starts Firebase and Maps, and speaks HTTPS only', async (t) => {
  const projects = await prebuild(t, {
    APP_VARIANT: 'store',
    APP_ID: 'com.example.crew',
    BUILD_NUMBER: '7',
    SERVER_URL: 'https://work.example.com/',
    GOOGLE_MAPS_API_KEY: 'maps-key',
    GOOGLE_SERVICES_JSON: './firebase.android.json',
    GOOGLE_SERVICES_PLIST: './firebase.ios.plist',
  });
  const { appDelegate, manifest, plist, read } = projects;
  requireCommonGround(projects);
  assert.match(plist, /NSAllowsLocalNetworking<\/key><false/);
  assert.doesNotMatch(plist + manifest, /exp\+gig-workforce/);

  assert.match(appDelegate, /^import FirebaseCore$/m);
  assert.equal(appDelegate.split('FirebaseApp.configure()').length, 2);
  assert.match(appDelegate, /didFinishLaunchingWithOptions[^{]*\{\s*FirebaseApp\.configure\(\)/);
  assert.match(read('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks'], 'static');
  const gradle = read('android/app/build.gradle');
  for (const line of [
    /gms\.google-services/,
    /firebase\.crashlytics/,
    /'com\.example\.crew'/,
    /versionCode 7/,
  ]) {
    assert.match(gradle, line);
  }
  assert.deepEqual(projects.firebaseLinked, [true, true]);

  assert.match(appDelegate, /GMSServices\.provideAPIKey\("maps-key"\)/);
  assert.match(manifest, /geo\.API_KEY" android:value="maps-key"/);
  assert.deepEqual(projects.extra, {
    serverUrl: 'https://work.example.com',
    googleMapsApiKey: 'maps-key',
    crashReports: true,
  });
});

test('a store build for a plain HTTP server is refused', async (t) => {
  await assert.rejects(
    prebuild(t, { APP_VARIANT: 'store', SERVER_URL: 'http://work.example.com' }),
    /SERVER_URL must start with https:\/\/ in a store build/,
  );
});
