import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gig Workforce',
  slug: 'gig-workforce',
  version: '0.1.0',
  scheme: 'gigworkforce',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.gigworkforce', supportsTablet: true },
  android: { package: 'app.gigworkforce' },
  web: { output: 'single' },
  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is read only when you check in or out, to show that you were on site.',
      },
    ],
    'expo-secure-store',
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:8080' },
};

export default config;
