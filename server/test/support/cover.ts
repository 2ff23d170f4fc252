import { foundCompany } from './company.ts';

/** A time on Tuesday 9 June 2026, or on another day of that month. */
export const june = (time, date = 9) => `2026-06-${String(date).padStart(2, '0')}T${time}:00.000Z`;

/** A firm whose people work only when scheduled: one branch, its manager, and guards with these names. */
export async function guardedSite(server, names, { branch: fields } = {}) {
  server.setClock(june('00:00', 8));
  const company = await foundCompany(server, { seats: 30 });
  await company.owner.put('work-weeks', { weekdays: [] });
  const branch = await company.addBranch({ name: 'Quay Offices', ...fields });
  const manager = await company.hire('manager', { branch });
  const guards = [];
  for (const name of names) guards.push(await company.hire('worker', { branch, name }));
  /** A published shift, for a guard or open. */
  const plan = (guard, start, end, more) =>
    company.owner.post('shifts', {
      memberId: guard?.id,
      branchId: branch.id,
      start,
      end,
      published: true,
      ...more,
    });
  return { ...company, branch, manager, guards, plan };
}

export async function coverNotices(person) {
  const { items } = await person.get('notices');
  return items.filter(({ kind }) => kind.startsWith('cover.'));
}
