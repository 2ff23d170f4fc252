import { runningBreak } from '@gig/core/attendance/breaks';
import type { Break } from '@gig/core/attendance/schemas';
import { OPENS_EARLY_MS } from '@gig/core/attendance/shiftStates';
import { zoneOf } from '@gig/core/branches/zone';
import { MINUTE_MS, plusDays } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import type { KioskRoster, KioskStanding } from '@gig/core/kiosks/schemas';
import { kiosksServerMessages } from '@gig/core/kiosks/serverMessages';
import { NOT_IN } from '@gig/core/kiosks/standing';
import { inNameOrder } from '@gig/core/names';
import { tellApart } from '@gig/core/people/namesakes';
import type { Member } from '@gig/core/people/schemas';
import { dayIn, msBetween, type Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Store } from '../../platform/db/store.ts';
import { stillOpen } from '../attendance/index.ts';
import { gatherShifts } from '../calendar/index.ts';
import { personInBranch } from '../people/index.ts';
import type { KioskCaller } from './caller.ts';
import { makePass } from './passes.ts';
import type { KioskRow } from './tables.ts';

const HEARD_EVERY_MS = 15 * MINUTE_MS;
const PAYROLL_DIGITS_SHOWN = 3;

type Listed = Pick<Member, 'id' | 'displayName' | 'payrollNumber'>;

async function listStandIns(db: Db, kiosk: KioskRow, at: Instant, memberId?: string): Promise<string[]> {
  const day = dayIn(at, 'UTC');
  const shifts = await gatherShifts(db, kiosk.orgId, {
    from: plusDays(day, -2),
    to: plusDays(day, 1),
    branchIds: [kiosk.branchId],
    memberIds: memberId ? [memberId] : undefined,
  });
  const near = shifts.filter(({ start, end }) => at < end && msBetween(at, start) <= OPENS_EARLY_MS);
  return [...new Set(near.flatMap((shift) => shift.memberId ?? []))];
}

/**
 * The branch's people, those with a shift there about now, and those who are checked in there. No manager oversees an
 * Owner, so a kiosk shows one only once they have a PIN.
 */
async function listPeople(db: Db, kiosk: KioskRow, at: Instant, memberId?: string): Promise<Listed[]> {
  const { orgId, branchId } = kiosk;
  const standIns = await listStandIns(db, kiosk, at, memberId);
  const checkedIn = db
    .selectFrom('attendance')
    .select('memberId')
    .where('orgId', '=', orgId)
    .where('branchId', '=', branchId)
    .where(stillOpen(at));
  const withPin = db.selectFrom('kioskPins').select('memberId').where('orgId', '=', orgId);
  const people = db
    .selectFrom('members')
    .select(['id', 'displayName', 'payrollNumber'])
    .where('orgId', '=', orgId)
    .where('status', '=', 'active')
    .where((eb) => eb('role', '!=', 'owner').or('id', 'in', withPin))
    .where((eb) =>
      eb.or([
        personInBranch('members.id', branchId),
        eb('id', 'in', checkedIn),
        ...(standIns.length > 0 ? [eb('id', 'in', standIns)] : []),
      ]),
    );
  return (memberId ? people.where('id', '=', memberId) : people.orderBy('id')).execute();
}

export async function requireListed(db: Db, kiosk: KioskRow, memberId: string, at: Instant): Promise<void> {
  if ((await listPeople(db, kiosk, at, memberId)).length === 0)
    throw new Refusal('not_found', kiosksServerMessages.notListed);
}

/** A record that began on a phone, or at another branch, counts too. */
export async function readStandings(
  db: Db,
  orgId: string,
  now: Instant,
  memberId?: string,
): Promise<(memberId: string) => KioskStanding> {
  const open = db
    .selectFrom('attendance')
    .select(['memberId', 'inAt', 'dueUntil', 'breaks'])
    .where('orgId', '=', orgId)
    .where(stillOpen(now));
  const rows = await (memberId ? open.where('memberId', '=', memberId) : open).execute();
  const rowOf = new Map(rows.map((row) => [row.memberId, row]));
  return (id) => {
    const row = rowOf.get(id);
    if (!row) return NOT_IN;
    const { inAt, dueUntil } = row;
    return { inAt, dueUntil, isOnBreak: !!runningBreak({ breaks: JSON.parse(row.breaks) as Break[] }) };
  };
}

export async function readRoster(db: Db, kiosk: KioskCaller, now: Instant): Promise<KioskRoster> {
  const { orgId, branchId, organisation } = kiosk;
  const branch = await db
    .selectFrom('branches')
    .select(['name', 'timeZone'])
    .where('id', '=', branchId)
    .executeTakeFirstOrThrow();
  const people = await listPeople(db, kiosk, now);
  const standingOf = await readStandings(db, orgId, now);
  const notes = tellApart(
    people,
    [({ payrollNumber }) => (payrollNumber ? `…${payrollNumber.slice(-PAYROLL_DIGITS_SHOWN)}` : '')],
    (place) => `#${place}`,
  );
  return {
    name: kiosk.name,
    branchId,
    branchName: branch.name,
    timeZone: zoneOf(organisation.modules.branches ? branch : undefined, organisation),
    now,
    people: inNameOrder(people, ({ displayName }) => displayName).map(({ id, displayName }) => ({
      id,
      displayName,
      note: notes.get(id)?.join(' '),
      ...standingOf(id),
      pass: makePass(kiosk, id, 'listed', now),
    })),
  };
}

export async function noteHeard(store: Store, { id, orgId, heardAt }: KioskRow, now: Instant): Promise<void> {
  if (Math.abs(msBetween(heardAt, now)) < HEARD_EVERY_MS) return;
  await store.write({ orgId, memberId: id }, ({ db }) =>
    db.updateTable('kiosks').set({ heardAt: now }).where('id', '=', id).execute(),
  );
}
