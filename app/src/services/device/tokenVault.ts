import * as SecureStore from 'expo-secure-store';

type Key = 'session-token' | 'kiosk-token';

export const tokenVault = {
  // Android's key store can fail to decrypt. The person then signs in again, which beats a blank screen.
  read: (key: Key = 'session-token'): Promise<string | null> =>
    SecureStore.getItemAsync(key).catch(() => null),
  save: (token: string, key: Key = 'session-token'): Promise<void> => SecureStore.setItemAsync(key, token),
  clear: (key: Key = 'session-token'): Promise<void> => SecureStore.deleteItemAsync(key),
};
