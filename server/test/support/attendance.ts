import { foundCompany, SITE } from './company.ts';

/** A position this many metres north of the usual site. */
export function north(metres, from = SITE) {
  return { lat: from.lat + metres / 111_194.93, lng: from.lng };
}

/** A company with one branch, its manager and a worker. `branch` holds fields for that branch. */
export async function staffedSite(server, { branch: fields, ...options } = {}) {
  const company = await foundCompany(server, options);
  const branch = await company.addBranch(fields);
  const [manager, worker] = await Promise.all([
    company.hire('manager', { branch }),
    company.hire('worker', { branch }),
  ]);
  return { ...company, branch, manager, worker };
}

/** A punch sent now from the site, by a phone whose clock is right. */
export function punchBody(server, fields) {
  return { at: server.now(), sentAt: server.now(), ...SITE, accuracyM: 10, ...fields };
}

export function checkIn(server, person, fields) {
  return person.post('attendance/check-in', punchBody(server, fields));
}

export function checkOut(server, person, record, fields) {
  return person.post(`attendance/${record.id}/check-out`, punchBody(server, fields));
}

/** Checks in at one moment and out at another, and leaves the clock there. `fields` go with both punches. */
export async function work(server, person, inAt, outAt, fields) {
  server.setClock(inAt);
  const record = await checkIn(server, person, fields);
  if (!outAt) return record;
  server.setClock(outAt);
  return checkOut(server, person, record, fields);
}

export async function grantLeave(person, approver, startDate, endDate = startDate, fields = {}) {
  const { id } = await person.post('leave-requests', { type: 'annual', startDate, endDate, ...fields });
  return approver.patch(`leave-requests/${id}`, { status: 'approved' });
}
