import type { Organisation } from '../orgs/schemas.ts';

/** The zone of a branch's shifts, records, hours and repeating tasks. With no branch, it is the organisation's. */
export function zoneOf(
  branch: { timeZone?: string | null } | null | undefined,
  organisation: Pick<Organisation, 'timeZone'>,
): string {
  return branch?.timeZone ?? organisation.timeZone;
}
