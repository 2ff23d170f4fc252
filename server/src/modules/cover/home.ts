import { COMING_DAYS, MAX_COMING, stillToCome, type ComingDuty, type CoverHome } from '@gig/core/cover/home';
import { hasRole } from '@gig/core/permissions';
import { countForBadge } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { listDutyStates } from '../attendance/index.ts';
import { readPlaces } from './places.ts';
import { requestsToDecide } from './queries.ts';

async function listComing(reading: Reading): Promise<ComingDuty[]> {
  const places = await readPlaces(reading);
  const duties = await listDutyStates(reading, places.daysAround(COMING_DAYS), [reading.caller.member.id]);
  const coming = duties.flatMap(({ state, branchId, day, timeZone, dueAt, dueUntil }) =>
    dueAt && state !== 'on_leave'
      ? { branchId, branchName: places.nameOf(branchId), day, timeZone, start: dueAt, end: dueUntil }
      : [],
  );
  return stillToCome(coming, reading.now).slice(0, MAX_COMING);
}

export async function readCoverHome(reading: Reading): Promise<CoverHome> {
  const isManager = hasRole(reading.caller, 'manager');
  return {
    coming: await listComing(reading),
    toDecide: isManager ? await countForBadge(reading.db, requestsToDecide(reading)) : undefined,
  };
}
