import { LINK_MINUTES } from '@gig/core/accounts/schemas';
import { MINUTE_MS } from '@gig/core/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePendingInvite } from '../../stores/pendingInvite';

// A device may be shared, and a code grants its role. So a code waits only a little, only in the page that opened it,
// and only for the next sign-in.

const STORED_KEY = 'pending-invite';
/** One long timer would stand still while the device sleeps. */
const CHECK_MS = 1000;

interface Stored {
  email?: string;
  code?: string;
  heldAt?: number;
}

let check: ReturnType<typeof setInterval> | undefined;

function isRecent(heldAt = 0): boolean {
  return Math.abs(Date.now() - heldAt) < LINK_MINUTES * MINUTE_MS;
}

/** The wait counts from when the link was opened, since whoever presses on may have come later. */
export function holdInvite(code: string, openedAt: number): void {
  dropInvite();
  if (!isRecent(openedAt)) return;
  usePendingInvite.setState({ code });
  check = setInterval(() => isRecent(openedAt) || dropInvite(), CHECK_MS);
}

export function dropInvite(): void {
  clearInterval(check);
  usePendingInvite.setState({ code: null });
}

/** A mailed link opens a new page, so the code is stored, for that address alone. */
export async function holdInviteFor(email: string): Promise<void> {
  const { code } = usePendingInvite.getState();
  if (!code) return;
  const stored: Stored = { email, code, heldAt: Date.now() };
  // With storage full, they open the invite again.
  await AsyncStorage.setItem(STORED_KEY, JSON.stringify(stored)).catch(() => undefined);
}

/** Leaves in the store the code that is for this sign-in, if any, and keeps none for later ones. */
export async function claimInvite(email: string | null): Promise<void> {
  const stored = JSON.parse((await AsyncStorage.getItem(STORED_KEY)) ?? '{}') as Stored;
  await AsyncStorage.removeItem(STORED_KEY);
  if (!stored.code || !isRecent(stored.heldAt)) return;
  if (stored.email === email) holdInvite(stored.code, Date.now());
  else if (stored.code === usePendingInvite.getState().code) dropInvite();
}
