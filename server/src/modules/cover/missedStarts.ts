import { randomUUIDv7 } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, plusDays } from '@gig/core/days';
import { NOTICE_KEPT_DAYS } from '@gig/core/notices/schemas';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { listDutyStates, type DutyState, type TimedReading } from '../attendance/index.ts';
import { sendNotice } from '../notices/index.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import { readMembers } from '../people/index.ts';
import type { Stamped } from './ending.ts';
import { listManagersToTell } from './managers.ts';
import { readPlaces } from './places.ts';

// Each organisation has a watch, set for the moment when its next start can be missed, so most runs read nothing else.
// A start from before the watch's time is never told. That keeps out a shift that is entered after the fact.

/** In case that something has changed without waking the watch. */
const LONGEST_WAIT_MS = HOUR_MS;
const PEOPLE_PER_WRITE = 10;
const ORGANISATIONS_PER_RUN = 500;

type Watch = Tables['startWatches'];
type Start = DutyState & { dueAt: Instant; missedAt: Instant };

/** Who is due has changed, so the next start may be sooner. */
export async function wakeWatch({ db, caller, now }: Writing): Promise<void> {
  const lookAt = sql<Instant>`case when "startWatches"."lookAt" < ${now} then "startWatches"."lookAt" else ${now} end`;
  await db
    .insertInto('startWatches')
    .values({ orgId: caller.organisation.id, lookAt: now, wakings: 0 })
    .onConflict((conflict) =>
      conflict.column('orgId').doUpdateSet({ lookAt, wakings: sql`"startWatches".wakings + 1` }),
    )
    .execute();
}

/** Also of those who are in already, as they may leave again before their start. */
async function listStarts(reading: TimedReading, memberIds?: string[]): Promise<Start[]> {
  const { modules, lateGraceMin } = reading.caller.organisation;
  if (!modules.attendance) return [];
  const { from, to } = (await readPlaces(reading)).daysAround(1);
  // A night that ended within the last day may have begun the day before yesterday.
  const duties = await listDutyStates(reading, { from: plusDays(from, -1), to }, memberIds);
  return duties.flatMap(({ dueAt, ...duty }) =>
    dueAt ? { ...duty, dueAt, missedAt: plusMs(dueAt, lateGraceMin * MINUTE_MS + 1) } : [],
  );
}

/** One that ended while the server was down is still told for a day. */
function isNewlyMissed(
  { state, missedAt, dueAt, dueUntil }: Start,
  { lookAt }: Watch,
  now: Instant,
): boolean {
  const endedLately = state === 'no_show' && (dueUntil ?? dueAt) >= plusMs(now, -DAY_MS);
  return (state === 'missing' || endedLately) && missedAt >= lookAt;
}

/** It looks again under the lock, as a check-in may have come meanwhile. */
async function tellManagers(
  transaction: Stamped & TimedReading,
  watch: Watch,
  memberIds: string[],
): Promise<void> {
  const { db, caller, now } = transaction;
  const { orgId } = watch;
  const people = await readMembers(db, orgId, memberIds);
  await db
    .deleteFrom('missedStarts')
    .where('memberId', 'in', memberIds)
    .where('start', '<', plusMs(now, -(NOTICE_KEPT_DAYS + 2) * DAY_MS))
    .execute();
  for (const missed of await listStarts(transaction, memberIds)) {
    const { memberId, branchId, timeZone, dueAt: start } = missed;
    const person = people.find(({ id, status }) => id === memberId && status === 'active');
    if (!person || !isNewlyMissed(missed, watch, now)) continue;
    const first = await db
      .insertInto('missedStarts')
      .values({ id: randomUUIDv7(), orgId, memberId, branchId, timeZone, start })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!first) continue;
    const to = await listManagersToTell(db, caller.organisation, person, branchId);
    await sendNotice(transaction, { orgId, kind: 'cover.missed', subjectId: first.id, actorId: null, to });
  }
}

async function look({ store, now: clock }: Services, watch: Watch): Promise<void> {
  const { orgId, wakings } = watch;
  const now = clock();
  const caller = { organisation: toOrganisation(await readOrganisationRow(store.db, orgId)) };
  const starts = await listStarts({ db: store.db, caller, now });
  const memberIds = [
    ...new Set(starts.filter((start) => isNewlyMissed(start, watch, now)).map(({ memberId }) => memberId)),
  ];
  while (memberIds.length > 0) {
    const some = memberIds.splice(0, PEOPLE_PER_WRITE);
    await store.write({ orgId }, (transaction) => tellManagers({ ...transaction, caller, now }, watch, some));
  }

  const next = starts.reduce(
    (soonest, { missedAt }) => (missedAt > now && missedAt < soonest ? missedAt : soonest),
    plusMs(now, LONGEST_WAIT_MS),
  );
  // If it was woken meanwhile, what was read above may lack a start.
  const lookAt = sql<Instant>`case when wakings = ${wakings} then ${next} else ${now} end`;
  await store.write({ orgId }, ({ db }) =>
    db.updateTable('startWatches').set({ lookAt }).where('orgId', '=', orgId).execute(),
  );
}

/** A branch's start is enough to be late for, with no shift ever planned. */
function selectUnwatched(db: Db): Promise<{ orgId: string }[]> {
  return db
    .selectFrom('branches')
    .select('orgId')
    .distinct()
    .where('shiftStart', 'is not', null)
    .where('archived', '=', 0)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('startWatches').select('orgId').whereRef('startWatches.orgId', '=', 'branches.orgId'),
        ),
      ),
    )
    .limit(ORGANISATIONS_PER_RUN)
    .execute();
}

export async function tellOfMissedStarts(services: Services): Promise<void> {
  const { store, now } = services;
  for (const { orgId } of await selectUnwatched(store.db)) {
    const watch = { orgId, lookAt: now(), wakings: 0 };
    await store.write({ orgId }, ({ db }) =>
      db
        .insertInto('startWatches')
        .values(watch)
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
  }
  const due = await store.db
    .selectFrom('startWatches')
    .selectAll()
    .where('lookAt', '<=', now())
    .orderBy('lookAt')
    .limit(ORGANISATIONS_PER_RUN)
    .execute();
  for (const watch of due) await look(services, watch);
}
