import { create } from 'zustand';
import { useSession } from '../../stores/session';
import { onStoredElsewhere } from '../device/otherTabs';
import { tokenVault } from '../device/tokenVault';
import { restoreSession, signOut } from './session';

const KEY = 'kiosk-token';

/** While there is a token, the device is a kiosk and shows nothing else. Undefined until it has been read. */
export const useKioskMode = create<{ token?: string | null }>(() => ({}));

async function readKioskMode(): Promise<void> {
  useKioskMode.setState({ token: await tokenVault.read(KEY) });
}

/** Nobody stays signed in on a kiosk, even if the app was ended halfway through setting it up. */
async function endSignInOnKiosk(): Promise<void> {
  if (useKioskMode.getState().token && useSession.getState().token) await signOut();
}

export async function restoreDevice(): Promise<void> {
  await Promise.all([readKioskMode(), restoreSession()]);
  await endSignInOnKiosk();
}

export async function enterKioskMode(token: string): Promise<void> {
  await tokenVault.save(token, KEY);
  useKioskMode.setState({ token });
  await endSignInOnKiosk();
}

export async function leaveKioskMode(): Promise<void> {
  await tokenVault.clear(KEY);
  useKioskMode.setState({ token: null });
}

onStoredElsewhere((key) => void (key === KEY && readKioskMode()));
