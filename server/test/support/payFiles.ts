import { eachDay } from '@gig/core/days';
import { foundCompany } from './company.ts';
import { log } from './time.ts';

export const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
export const AFTER_OCTOBER = '2026-11-09T12:00:00.000Z';

export async function approve(owner, entries) {
  for (const { memberId, day, id } of entries) {
    const { items } = await owner.get(`timesheets?status=draft&from=${day}&to=${day}`);
    const weekStart = items.find((week) => week.memberId === memberId)?.weekStart;
    if (weekStart) await owner.post('timesheets/submit', { weekStart, memberId, reason: 'Payday' });
    await owner.post('timesheets/review', { entryIds: [id], status: 'approved' });
  }
}

/**
 * October 2026, closed. Zoë, number 007, has 40 regular hours, 8.5 of overtime, 8 of them on a holiday, and two days
 * of leave. Her colleague, whose name looks like a formula, has 7.25.
 */
export async function aClosedOctober(server) {
  const company = await foundCompany(server);
  const { owner, hire, addBranch } = company;
  await owner.patch('', { pay: { weekStartsOn: 7, overtime: { weeklyMin: 40 * 60 } } });
  const [branch, other] = [await addBranch({ name: 'Köln; Süd' }), await addBranch({ name: 'Hilltop' })];
  const zoe = await hire('worker', { branch, name: 'Zoë van Dijk' });
  const colleague = await hire('worker', { branch: other, name: '=1+1' });
  await owner.patch(`members/${zoe.id}`, { payrollNumber: '007' });
  await owner.post('holidays', { date: '2026-10-12', name: 'Fair' });
  const leave = { memberId: zoe.id, type: 'annual', startDate: '2026-10-20', endDate: '2026-10-21' };
  await owner.post('leave-requests', leave);

  const entries = [await log(colleague, '09:00', '16:15', { day: '2026-10-05' })];
  for (const day of eachDay('2026-10-11', '2026-10-15'))
    entries.push(await log(zoe, '09:00', '17:00', { day }));
  entries.push(await log(zoe, '09:00', '17:30', { day: '2026-10-16', branchId: other.id }));
  await approve(owner, entries);
  await owner.post('payroll/close', OCTOBER);
  return { ...company, branch, zoe, colleague, entries };
}

/** Gives the bytes of `payroll.xlsx` or `payroll.csv`, and the name that they come with. */
export async function download(server, { token, orgId }, extension, query) {
  const address = `${server.url}/orgs/${orgId}/payroll.${extension}?${new URLSearchParams(query)}`;
  const response = await fetch(address, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw Object.assign(new Error(), await response.json());
  const name = decodeURIComponent(response.headers.get('content-disposition').split("''")[1]);
  return { name, bytes: Buffer.from(await response.arrayBuffer()) };
}
