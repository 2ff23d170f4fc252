import { accountRoutes } from '@gig/core/accounts/routes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { serverUrl } from '../device/serverUrl';
import { exchange } from '../api/transport';

// Sign-outs that the server has not heard of. The device keeps each sign-in's id, which can end it and nothing else.

const KEY_PREFIX = 'signed-out:';
const RETRY_MS = 15_000;

let retry: ReturnType<typeof setTimeout> | undefined;
let network: ReturnType<typeof addNetworkStateListener> | undefined;

export async function sendSignOuts(): Promise<void> {
  clearTimeout(retry);
  try {
    for (const key of await AsyncStorage.getAllKeys()) {
      if (!key.startsWith(KEY_PREFIX)) continue;
      const body = { sessionId: key.slice(KEY_PREFIX.length) };
      await exchange(serverUrl, null, { route: accountRoutes.endSession, body });
      await AsyncStorage.removeItem(key);
    }
    network?.remove();
    network = undefined;
  } catch {
    clearTimeout(retry);
    retry = setTimeout(() => void sendSignOuts(), RETRY_MS);
    network ??= addNetworkStateListener(({ isConnected }) => isConnected && void sendSignOuts());
  }
}

export function noteSignOut(sessionId: string): Promise<void> {
  // With storage full, signing out must still work.
  return AsyncStorage.setItem(KEY_PREFIX + sessionId, 'unsent').catch(() => undefined);
}
