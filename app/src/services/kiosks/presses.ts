import { tabletRoutes } from '@gig/core/kiosks/routes';
import type { KioskPerson, KioskStanding, PinChange } from '@gig/core/kiosks/schemas';
import { standingAfter, type KioskAction } from '@gig/core/kiosks/standing';
import { plusMs, type Instant } from '@gig/core/zone';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { Unreachable } from '../api/transport';
import { locatePress } from '../attendance/punches';
import { now } from '../clock';
import type { LocationProblem } from '../device/locationResult';
import { newId } from '../device/newId';
import { isWriteOf, NotSaved } from '../queue/queuedWrite';
import { callAsKiosk, stopOf, useTablet } from './connection';
import { kioskQueue, latestReceipt, readRoster } from './tablet';

/** With a line of people waiting, a server that takes longer counts as out of reach. */
const PIN_WAIT_MS = 2500;

/** Somebody who has entered a PIN. It holds nothing of that PIN. */
export interface Admitted extends KioskPerson {
  isChecked: boolean;
  /** When they entered it, by the server's clock. */
  at: Instant;
}

type Tablet = ReturnType<typeof useTablet.getState>;

/** `told` is what the server said, when `receipt` was the last write that it had. */
export function standingOf(
  told: KioskStanding & { id: string },
  { writes, receipt, skewMs }: Pick<Tablet, 'writes' | 'receipt' | 'skewMs'>,
  deviceNow: Instant,
): KioskStanding {
  const presses = writes.flatMap((write) => {
    if (!isWriteOf(write, tabletRoutes.punch) && !isWriteOf(write, tabletRoutes.break)) return [];
    const { memberId, action, at } = write.body;
    const isUnseen = write.state === 'pending' || (write.receipt ?? 0) > receipt;
    return memberId === told.id && isUnseen ? [{ action, at: plusMs(at, skewMs) }] : [];
  });
  return standingAfter(told, presses, plusMs(deviceNow, skewMs));
}

/** A wrong PIN is thrown. With no answer in time the person goes on unchecked, and the PIN is dropped. */
export async function enterPin(person: KioskPerson, pin: string): Promise<Admitted> {
  const receipt = latestReceipt();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const checked = await Promise.race([
    callAsKiosk(tabletRoutes.checkPin, { body: { memberId: person.id, pin } }),
    new Promise<undefined>((resolve) => (timer = setTimeout(() => resolve(undefined), PIN_WAIT_MS))),
  ])
    .catch((error: unknown) => {
      if (error instanceof Unreachable) return undefined;
      if (stopOf(error)) void readRoster();
      throw error;
    })
    .finally(() => clearTimeout(timer));
  const tablet = useTablet.getState();
  const told = { ...(tablet.roster?.people.find(({ id }) => id === person.id) ?? person), ...checked };
  return {
    ...told,
    ...standingOf(told, checked ? { ...tablet, receipt } : tablet, now()),
    isChecked: !!checked,
    at: plusMs(now(), tablet.skewMs),
  };
}

export function changePin(body: PinChange): Promise<void> {
  return callAsKiosk(tabletRoutes.changePin, { body });
}

/** Stores the press, and gives its time by the server's clock. A break reads no position. */
export async function press(
  { id: memberId, displayName, pass }: Admitted,
  action: KioskAction,
): Promise<{ at: Instant } | { problem: LocationProblem }> {
  const isPunch = action === 'in' || action === 'out';
  const located = isPunch ? await locatePress() : { at: now(), fix: undefined };
  if ('problem' in located) return located;

  const [{ roster, skewMs }, queue] = [useTablet.getState(), kioskQueue()];
  if (!roster || !queue) throw new NotSaved();
  const { at, fix } = located;
  const { method, path } = isPunch ? tabletRoutes.punch : tabletRoutes.break;
  const moment = formatMoment(plusMs(at, skewMs), roster.timeZone);
  const label = t(isPunch ? `attendance.queued.${action}` : `attendance.queued.break.${action}`, { moment });
  await queue.add({
    label: `${displayName} · ${label}`,
    key: newId(),
    method,
    path,
    params: {},
    body: {
      memberId,
      pass,
      action,
      at,
      sentAt: at,
      earlierSkewMs: skewMs,
      ...(fix && { ...fix, id: newId() }),
    },
    events: [],
    madeAt: at,
  });
  return { at: plusMs(at, skewMs) };
}
