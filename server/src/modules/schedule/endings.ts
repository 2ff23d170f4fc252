import { patternShifts } from '@gig/core/calendar/patterns';
import { plusDays } from '@gig/core/days';
import type { Member } from '@gig/core/people/schemas';
import { LAST_DAY, lastBegunDay } from '@gig/core/schedule/patterns';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Reading, Writing } from '../../platform/http/context.ts';
import type { Belongings, Ending, Modules, OpenWork } from '../../platform/module.ts';
import { followDueChange, listPatterns, listStoredShifts } from '../calendar/index.ts';
import { announcePlans, whoAndWhere } from './changes.ts';
import { endPattern, insertShifts } from './rows.ts';

/** A leaver's pattern leaves this many days of open shifts behind, so that no post stands empty unnoticed. */
const OPEN_DAYS = 14;

async function freeShifts(writing: Writing, person: Member, { at }: Ending, modules: Modules): Promise<void> {
  const { db, caller } = writing;
  const from = plusDays(dayIn(at, caller.organisation.timeZone), -1);
  const theirs = { from, to: LAST_DAY, memberIds: [person.id], withDrafts: true };
  const stored = (await listStoredShifts(db, person.orgId, theirs)).filter(({ start }) => start > at);
  const { patterns, gaps } = await listPatterns(db, person.orgId, theirs);
  const running = patterns.filter((pattern) => (pattern.toDate ?? LAST_DAY) > lastBegunDay(pattern, at));
  if (stored.length + running.length === 0) return;

  const ahead = sql<boolean>`"memberId" = ${person.id} and start > ${at}`;
  // The shift that they stood in for needs cover again, so theirs is not a second open one.
  await db.deleteFrom('shifts').where(ahead).where('coversId', 'is not', null).execute();
  await db.updateTable('shifts').set({ memberId: null }).where(ahead).execute();
  const next = patternShifts(running, gaps, { from, to: plusDays(from, OPEN_DAYS + 1) });
  const opened = next.filter(({ start }) => start > at).map((shift) => ({ ...shift, memberId: null }));
  await insertShifts(writing, opened);
  for (const pattern of running) await endPattern(writing, pattern, lastBegunDay(pattern, at));

  const plans = [...stored, ...running];
  await announcePlans(writing, [...plans, ...plans.map((plan) => ({ ...plan, memberId: null }))]);
  await followDueChange(writing, modules, { ...whoAndWhere(plans), from });
}

/** When somebody leaves, their shifts to come are opened and their patterns stop. */
export const plansOfLeaver: OpenWork = {
  isOpen: sql`exists (select 1 from "shiftPatterns" as pattern
    where pattern."memberId" = members.id and pattern."toDate" is null)`,
  close: freeShifts,
  closesWithModule: false,
  describe: async () => ({}),
};

export function plansAt({ db, caller, now }: Reading, branchId: string): Belongings {
  const here = { orgId: caller.organisation.id, branchId };
  const today = dayIn(now, caller.organisation.timeZone);
  const patterns = db
    .selectFrom('shiftPatterns')
    .select('id')
    .where(({ and }) => and(here))
    .where((eb) => eb('toDate', 'is', null).or('toDate', '>=', today));
  return {
    shifts: db
      .selectFrom('shifts')
      .select('id')
      .where(({ and }) => and(here))
      .where('day', '>=', plusDays(today, -2))
      .where('end', '>', now)
      .unionAll(patterns),
  };
}
