import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  // Android's key store can fail to decrypt. The person then signs in again, which beats a blank screen.
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY).catch(() => null),
  save: (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
