import { LINK_MINUTES } from '@gig/core/accounts/schemas';
import { MINUTE_MS } from '@gig/core/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePendingInvite } from '../stores/pendingInvite';

// A device may be shared, and a code grants its role. So a code waits only a little, only in the page that opened it,
// and only for the next sign-in.

const STORED_KEY = 'pending-invite';

interface Stored {
  email?: string;
  code?: string;
  heldAt?: number;
}

function isRecent(heldAt = 0): boolean {
  return Math.abs(Date.now() - heldAt) < LINK_MINUTES * MINUTE_MS;
}

export function holdInvite(code: string): void {
  usePendingInvite.setState({ code, heldAt: Date.now() });
}

export function dropInvite(): void {
  usePendingInvite.setState({ code: null });
}

/** A mailed link opens a new page, so the code is stored, for that address alone. */
export async function holdInviteFor(email: string): Promise<void> {
  const { code, heldAt } = usePendingInvite.getState();
  if (!code || !isRecent(heldAt)) return;
  const stored: Stored = { email, code, heldAt: Date.now() };
  // With storage full, they open the invite again.
  await AsyncStorage.setItem(STORED_KEY, JSON.stringify(stored)).catch(() => undefined);
}

/** Leaves in the store the code that is for this sign-in, if any, and keeps none for later ones. */
export async function claimInvite(email: string): Promise<void> {
  const stored = JSON.parse((await AsyncStorage.getItem(STORED_KEY)) ?? '{}') as Stored;
  await AsyncStorage.removeItem(STORED_KEY);
  if (stored.code && stored.email === email && isRecent(stored.heldAt)) holdInvite(stored.code);
  else if (!isRecent(usePendingInvite.getState().heldAt)) dropInvite();
}
