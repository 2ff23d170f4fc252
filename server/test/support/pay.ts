import { eachDay, plusDays } from '../../../core/src/days.ts';
import { weekStartOf } from '../../../core/src/orgs/weeks.ts';
import { checkPunches } from '../../src/modules/pay/checking.ts';
import { punchBody } from './attendance.ts';
import { at, log } from './time.ts';

/** A Thursday, when October and November have ended. */
export const NOW = '2026-12-10T12:00:00.000Z';
export const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
export const NOVEMBER = { from: '2026-11-01', to: '2026-11-30' };
export const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

export const payrollOf = (viewer, range) => viewer.get(`payroll?${new URLSearchParams(range)}`);
export const close = (owner, range, fields) => owner.post('payroll/close', { ...range, ...fields });
export const rowOf = ({ rows }, person) => rows.find(({ memberId }) => memberId === person.id);
export const kindsOf = ({ exceptions }) => exceptions.map(({ kind }) => kind);
export const refsOf = (exceptions) => exceptions.map(({ id, memberId, day }) => ({ id, memberId, day }));

/** Regular, overtime and double, in hours. */
export function hoursOf({ regularMinutes = 0, overtimeMinutes = 0, doubleMinutes = 0 } = {}) {
  return [regularMinutes / 60, overtimeMinutes / 60, doubleMinutes / 60];
}

/** Submits the person's weeks with these pieces, and approves the pieces. */
export async function approve(manager, person, pieces) {
  const organisation = await person.get('');
  for (const weekStart of new Set(pieces.map(({ day }) => weekStartOf(organisation, day))))
    await person.post('timesheets/submit', { weekStart });
  return manager.post('timesheets/review', { entryIds: pieces.map(({ id }) => id), status: 'approved' });
}

export function withdraw(manager, pieces) {
  const entryIds = pieces.map(({ id }) => id);
  return manager.post('timesheets/review', {
    entryIds,
    status: 'rejected',
    withdraw: true,
    comment: 'Not worked',
  });
}

/** Logs the same times on each of these days, and has them approved. */
export async function work(manager, person, from, to, start = '09:00', end = '17:00') {
  const pieces = [];
  for (const day of eachDay(from, to)) pieces.push(await log(person, start, end, { day }));
  await approve(manager, person, pieces);
  return pieces;
}

/** A record that syncs now, in UTC. An end before the start is on the next date, and null leaves it open. */
export async function punch(server, person, day, start = '09:00', end = '17:00', fields = {}) {
  const record = await person.post(
    'attendance/check-in',
    punchBody(server, { at: at(start, day), ...fields }),
  );
  if (!end) return record;
  const out = punchBody(server, { at: at(end, end < start ? plusDays(day, 1) : day), ...fields });
  return person.post(`attendance/${record.id}/check-out`, out);
}

export async function piecesOf(person, { from, to }) {
  return (await person.get(`time-entries?from=${from}&to=${to}&memberId=${person.id}&limit=1000`)).items;
}

/** The daily check of an organisation's punches, also if it has run today. */
export async function checkNow({ db, services }, orgId) {
  const mark = db.selectFrom('payCheckDays').select('day').where('orgId', '=', orgId);
  await services.store.write({ orgId }, (write) =>
    write.db.deleteFrom('payCheckDays').where('orgId', '=', orgId).execute(),
  );
  while (!(await mark.executeTakeFirst())) await checkPunches(services);
}
