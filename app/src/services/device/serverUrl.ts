import Constants from 'expo-constants';

export const serverUrl = String(Constants.expoConfig?.extra?.serverUrl);

if (!__DEV__ && !serverUrl.startsWith('https://')) {
  throw new Error('A release build needs a SERVER_URL that starts with https://.');
}
