import { foundCompany } from './company.ts';

/** A Monday. */
export const NOW = '2026-06-08T09:00:00Z';
export const [FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = [12, 13, 14, 15, 16].map(
  (day) => `2026-06-${day}`,
);
export const JUNE = 'from=2026-06-01&to=2026-06-30';

/** A company with one branch, which has a manager and two workers. */
export async function foundCrew(server, options) {
  const company = await foundCompany(server, { seats: 12, ...options });
  const branch = await company.addBranch();
  return {
    ...company,
    branch,
    manager: await company.hire('manager', { branch }),
    worker: await company.hire('worker', { branch }),
    colleague: await company.hire('worker', { branch, name: 'Cara Diaz' }),
  };
}

export function ask(person, startDate = FRIDAY, endDate = startDate, fields = {}) {
  return person.post('leave-requests', { type: 'annual', startDate, endDate, ...fields });
}

export function record(manager, person, startDate, endDate = startDate, fields = {}) {
  return ask(manager, startDate, endDate, { memberId: person.id, ...fields });
}

export function decide(person, request, status, fields = {}) {
  return person.patch(`leave-requests/${request.id}`, { status, ...fields });
}

export function reread(person, request) {
  return person.get(`leave-requests/${request.id}`);
}

export async function balanceOf(person, type = 'annual', year = 2026) {
  const { items } = await person.get(`leave-balances?year=${year}`);
  const { allowed, taken, pending, left } = items.find((balance) => balance.type === type);
  return { allowed, taken, pending, left };
}

export function allow(owner, days, fields = {}) {
  return owner.put('leave-allowances', { type: 'annual', fromYear: 2026, days, ...fields });
}
