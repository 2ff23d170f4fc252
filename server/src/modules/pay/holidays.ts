import { holidayAt } from '@gig/core/calendar/holidays';
import { toWorkCalendar } from '@gig/core/calendar/workSchedule';
import type { Day } from '@gig/core/days';
import { homeOn } from '@gig/core/people/homeBranch';
import type { Reading } from '../../platform/http/context.ts';
import { listHolidays } from '../calendar/index.ts';
import { readHomeHistories } from '../people/index.ts';
import { EARLIEST_DAY } from './closings.ts';
import type { Share } from './hours.ts';
import { idsOf, type Payee } from './people.ts';

interface Holidays {
  differByBranch: boolean;
  covers(memberId: string, share: Share): boolean;
}

/** Hours are on a holiday if the branch where they were worked keeps one. Those at no branch go by the home branch. */
export async function readHolidays(
  { db, caller }: Reading,
  people: readonly Payee[],
  to: Day,
): Promise<Holidays> {
  const { id: orgId, modules } = caller.organisation;
  const holidays = await listHolidays(db, orgId, { from: EARLIEST_DAY, to });
  const calendar = toWorkCalendar({ weeks: [], holidays });
  const differByBranch = modules.branches && !!calendar.branchHolidays?.size;
  const homes = differByBranch ? await readHomeHistories(db, orgId, EARLIEST_DAY, idsOf(people)) : undefined;
  return {
    differByBranch,
    covers(memberId, { day, branchId }) {
      const home = homes?.get(memberId);
      return holidayAt(calendar, day, home ? (branchId ?? homeOn(home, day)) : null) !== undefined;
    },
  };
}
