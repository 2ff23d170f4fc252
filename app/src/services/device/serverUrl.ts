import Constants from 'expo-constants';

export const serverUrl = String(Constants.expoConfig?.extra?.serverUrl);
