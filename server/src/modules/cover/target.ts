import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { CoverNeed, CoverTarget } from '@gig/core/cover/schemas';
import { plusDays } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import { oversees } from '@gig/core/permissions';
import { mayPlanAt } from '@gig/core/schedule/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { findShift } from '../calendar/index.ts';
import { readMember } from '../people/index.ts';
import { listTemplates } from '../schedule/index.ts';
import { needsAmong } from './needs.ts';
import { placeOf, readNames, readPlaces } from './places.ts';
import { listOpenOrStandIn, listShortfalls } from './posts.ts';
import { pendingRequests } from './queries.ts';

export interface Target {
  /** Undefined if nothing is lacking. */
  need: CoverNeed | undefined;
  /** Undefined for a named shift that is short of one. */
  shift?: PlannedShift;
  breakMin: number;
}

/** What a published shift lacks now. One that its person offers counts too, until it begins. */
export async function findNeed(reading: Reading, shift: PlannedShift): Promise<CoverNeed | undefined> {
  if (!shift.published) return undefined;
  const places = await readPlaces(reading);
  const standIns = await listOpenOrStandIn(reading, { from: shift.day, to: plusDays(shift.day, 1) });
  const [need] = await needsAmong(reading, places, [shift], standIns);
  if (need || shift.start <= reading.now || standIns.some(({ coversId }) => coversId === shift.id))
    return need;
  const offer = await pendingRequests(reading.db, reading.caller.organisation.id)
    .select('memberId')
    .where('shiftId', '=', shift.id)
    .where('kind', '=', 'offer')
    .executeTakeFirst();
  if (offer?.memberId !== shift.memberId) return undefined;
  const name = (await readNames(reading.db, [shift.memberId])).get(shift.memberId) ?? null;
  const ids = { shiftId: shift.id, templateId: shift.templateId };
  return {
    ...placeOf(shift),
    ...ids,
    branchName: places.nameOf(shift.branchId),
    cause: 'offered',
    name,
    people: 1,
  };
}

/** One that the caller may not plan is not found. */
export async function readTarget(
  reading: Reading,
  { shiftId, templateId, day }: CoverTarget,
): Promise<Target> {
  const { db, caller } = reading;
  const orgId = caller.organisation.id;
  const template = templateId && (await listTemplates(db, orgId)).find(({ id }) => id === templateId);
  if (templateId && !(template && oversees(caller, [template.branchId]))) throw notFound();
  if (shiftId) {
    const shift = await findShift(db, orgId, shiftId);
    const holder = shift?.memberId ? await readMember(db, shift.memberId) : null;
    if (!shift || !mayPlanAt(caller, shift.branchId, holder)) throw notFound();
    return { need: await findNeed(reading, shift), shift, breakMin: shift.breakMin };
  }
  if (!template || !day) throw notFound();
  const shortfalls = await listShortfalls(reading, await readPlaces(reading), { from: day, to: day });
  return { need: shortfalls.find((lack) => lack.templateId === templateId), breakMin: template.breakMin };
}
