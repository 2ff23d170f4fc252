import { sql, type SqlBool } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { OpenWork } from '../../platform/module.ts';
import { readRunningTimer } from './queries.ts';
import { stopTimerOf } from './stopping.ts';

const hasTimer = sql<SqlBool>`exists (select 1 from "timeEntries" as timer
  where timer."memberId" = members.id and timer."end" is null)`;

async function countUnapprovedWeeks({ db }: Reading, memberId: string): Promise<number> {
  const weeks = await db
    .selectFrom('timeEntries')
    .select('weekStart')
    .distinct()
    .where('memberId', '=', memberId)
    .where(sql<SqlBool>`status != 'approved' and "end" is not null`)
    .execute();
  return weeks.length;
}

export const runningTimer: OpenWork = {
  isOpen: hasTimer,
  close: stopTimerOf,
  closesWithModule: true,

  describe: async (reading, memberId) => ({
    timerStart: (await readRunningTimer(reading, memberId))?.start ?? null,
    unapprovedWeeks: await countUnapprovedWeeks(reading, memberId),
  }),

  count: async ({ db, caller }) => ({
    timers: await countOf(
      db.selectFrom('members').where('orgId', '=', caller.organisation.id).where(hasTimer),
    ),
  }),
};
