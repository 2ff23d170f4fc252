import { skewBetween } from '@gig/core/attendance/punchTime';
import { tabletRoutes } from '@gig/core/kiosks/routes';
import { findLostWrites } from '@gig/core/restores/lostWrites';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { dropStoredCache } from '../api/cache';
import { now } from '../clock';
import { deliveryMs, KEPT_MS, trimArchive } from '../queue/archive';
import { WriteQueue } from '../queue/writeQueue';
import { enterKioskMode, leaveKioskMode, useKioskMode } from '../session/kioskMode';
import { callAsKiosk, sendAsKiosk, stopOf, useTablet, type Known } from './connection';

const KNOWN_KEY = 'kiosk';
const REREAD_MS = 30_000;

let queue: WriteQueue | undefined;
let reading: Promise<void> | undefined;

/** It is the branch's, and not this kiosk's, so a tablet that is set up there again sends what was left on it. */
function openQueue(branchId: string): WriteQueue {
  return (queue ??= new WriteQueue(`kiosk-${branchId}`, {
    storage: AsyncStorage,
    makeRoom: dropStoredCache,
    now,
    author: () => undefined,
    send: (request) =>
      sendAsKiosk(
        request.route === findLostWrites ? { ...request, route: tabletRoutes.lostWrites } : request,
      ),
    schedule(work, ms) {
      const timer = setTimeout(work, ms);
      return () => clearTimeout(timer);
    },
    onChange: (writes) => useTablet.setState({ writes }),
    onSettled: ({ failure }) => void (failure && readRoster()),
  }));
}

/** Undefined until the kiosk has learnt its branch. */
export function kioskQueue(): WriteQueue | undefined {
  return queue;
}

export function latestReceipt(): number {
  return Math.max(0, ...useTablet.getState().writes.map(({ receipt }) => receipt ?? 0));
}

async function remember(known: Known): Promise<void> {
  // The answer may come after the device has stopped being a kiosk.
  if (!useKioskMode.getState().token) return;
  useTablet.setState(known);
  // With storage full the kiosk still works; it just cannot open offline next time.
  await AsyncStorage.setItem(KNOWN_KEY, JSON.stringify(known)).catch(() => undefined);
}

async function askForRoster(): Promise<void> {
  const [earlier, receipt] = [queue, latestReceipt()];
  try {
    const roster = await callAsKiosk(tabletRoutes.roster, {});
    const skewMs = skewBetween(now(), roster.now);
    await openQueue(roster.branchId).read();
    await remember({ roster, skewMs, receipt: earlier ? receipt : latestReceipt(), stop: undefined });
  } catch (error) {
    const { roster, skewMs } = useTablet.getState();
    const stop = stopOf(error);
    if (stop) await remember({ roster: roster && { ...roster, people: [] }, skewMs, receipt, stop });
  }
}

/** It never rejects: what is known stays, and the screen says why. */
export function readRoster(): Promise<void> {
  return (reading ??= askForRoster().finally(() => (reading = undefined)));
}

/** Sent punches name people. A phone lets them go when it starts or signs out, and a kiosk may never do either. */
async function forgetOldPunches(): Promise<void> {
  const keptFrom = Date.parse(now()) - KEPT_MS;
  for (const write of useTablet.getState().writes)
    if (write.state === 'delivered' && deliveryMs(write) < keptFrom) await queue?.discard(write.key);
  await trimArchive(AsyncStorage, now());
}

async function catchUp(): Promise<void> {
  await forgetOldPunches().catch(() => undefined);
  await readRoster();
  await queue?.catchUp();
}

async function openKnown(): Promise<void> {
  const stored = await AsyncStorage.getItem(KNOWN_KEY).catch(() => null);
  const known = JSON.parse(stored ?? '{}') as Partial<Known>;
  // First, or the names would show for a moment as they stood before the punches that are waiting.
  if (known.roster) await openQueue(known.roster.branchId).read();
  useTablet.setState(known);
}

/** Opens with what the device remembers, and keeps it fresh. Gives the way to stop. */
export function runTablet(): () => void {
  void openKnown().then(catchUp);
  const timer = setInterval(() => void catchUp(), REREAD_MS);
  const network = addNetworkStateListener(({ isConnected }) => void (isConnected && catchUp()));
  const app = AppState.addEventListener('change', (state) => void (state === 'active' && catchUp()));
  return () => {
    clearInterval(timer);
    network.remove();
    app.remove();
    void queue?.close().finally(() => useTablet.setState({ writes: [] }));
    queue = undefined;
    useTablet.setState(useTablet.getInitialState(), true);
  };
}

/** With nothing left of a kiosk that the device was before. */
export async function beginTablet(token: string): Promise<void> {
  await AsyncStorage.removeItem(KNOWN_KEY);
  await enterKioskMode(token);
}

/** For a kiosk that has been revoked. Unsent punches stay on the device. */
export async function closeTablet(): Promise<void> {
  await reading;
  await leaveKioskMode();
  await AsyncStorage.removeItem(KNOWN_KEY);
}

/** With punches left over, the screen shows them before it closes. */
export async function leaveWithPin(pin: string): Promise<void> {
  await callAsKiosk(tabletRoutes.leave, { body: { pin } });
  await Promise.all([queue?.send(), reading]);
  const isAllSent = useTablet.getState().writes.every(({ state }) => state === 'delivered');
  await (isAllSent ? closeTablet() : readRoster());
}
