import type { Reading } from '../../platform/http/context.ts';
import { writeCalendar } from '../../platform/calendarFile.ts';
import { withStates } from '../attendance/index.ts';
import { listOwnShifts } from './queries.ts';

const DAYS_AHEAD = 183;

/** A shift keeps its id when it changes, so a calendar that takes the file again moves it. */
export async function writeCalendarFile(reading: Reading): Promise<string> {
  const { db, caller, now } = reading;
  const { id: orgId, name } = caller.organisation;
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'address'])
    .where('orgId', '=', orgId)
    .execute();
  const shifts = await withStates(reading, await listOwnShifts(reading, DAYS_AHEAD));
  const toWork = shifts.filter(({ state }) => state !== 'on_leave');
  const events = toWork.map(({ id, branchId, start, end, breakMin }) => {
    const branch = branches.find((each) => each.id === branchId);
    return {
      id,
      stamp: new Date(now),
      summary: `Shift at ${branch?.name ?? name}`,
      location: branch?.address || null,
      description: breakMin > 0 ? `Unpaid break: ${breakMin} min` : null,
      start: new Date(start),
      end: new Date(end),
    };
  });
  return writeCalendar(`Shifts at ${name}`, 'Shifts', events);
}
