import { makeSignInLink } from '../../../src/modules/accounts/links.ts';
import { checkIn, north } from '../attendance.ts';
import { issueCard } from '../cards.ts';
import { foundCompany } from '../company.ts';
import { givePin, startKiosk } from '../kiosks.ts';
import { allow, ask, record } from '../leave.ts';
import { at, log, MONDAY } from '../time.ts';
import { addOpenShift, furnishCover } from './coverRows.ts';
import { furnishPhotos } from './photoRows.ts';
import { furnishSchedule } from './scheduleRows.ts';
import { furnishWaysIn } from './wayInRows.ts';

const LAST_MONDAY = '2026-06-01';

async function foundEmployer(server) {
  const company = await foundCompany(server, { seats: 40 });
  const { owner } = company;
  const branch = await company.addBranch();
  await allow(owner, 25);
  const link = await makeSignInLink(server.services, owner);
  return {
    ...company,
    branch,
    manager: await company.hire('manager', { branch }),
    emptyBranch: await company.addBranch({ name: 'Old yard', ...north(9000) }),
    holiday: await owner.post('holidays', { date: '2026-12-25', name: 'Christmas' }),
    code: (await owner.post('invites', { role: 'owner' })).code,
    cardToken: await issueCard(owner, await owner.post('members', { displayName: 'Carl Holt' })),
    linkToken: link.split('#token=')[1],
  };
}

/**
 * Four sides, each a worker with a branch, a manager and an Owner. `victim` and `neighbour` share a branch,
 * `south` is another branch of that organisation, and `foreign` is another organisation.
 */
export async function foundWorld(server) {
  const [ours, theirs] = await Promise.all([foundEmployer(server), foundEmployer(server)]);
  const side = async (employer, mark, newcomer) => ({
    ...employer,
    mark,
    newcomer,
    kiosk: await startKiosk(server, employer.manager, employer.branch),
    openShift: await addOpenShift(employer),
    worker: await employer.hire('worker', { branch: employer.branch, name: `${mark} Amari` }),
  });
  const branch = await ours.addBranch({ name: 'South gate', ...north(-9000) });
  const southern = { ...ours, branch, manager: await ours.hire('manager', { branch }) };
  const [victim, neighbour, south, foreign, deactivated] = await Promise.all([
    side(ours, 'Zebedee', theirs.owner),
    side(ours, 'Nadia', theirs.owner),
    side(southern, 'Soren', theirs.owner),
    side(theirs, 'Fatima', ours.owner),
    ours.hire('owner'),
  ]);
  await ours.owner.patch(`members/${deactivated.id}`, { status: 'deactivated' });
  return { victim, neighbour, south, foreign, deactivated };
}

/** Gives a side's worker a record of each kind. Its `secrets` are their ids, and the word that is in all their texts. */
export async function furnish(server, side) {
  const { owner, manager, worker, branch, mark } = side;
  const memberId = worker.id;
  const work = { title: mark, branchId: branch.id, assigneeIds: [memberId], checklist: [{ text: mark }] };
  const task = await manager.post('tasks', { ...work, dueAt: at('12:00') });
  const submitted = await log(worker, '09:00', '17:00', { day: LAST_MONDAY, note: mark });
  await worker.post('timesheets/submit', { weekStart: LAST_MONDAY });
  await owner.put('work-weeks', { memberId, weekdays: [1, 2, 3, 4, 5, 6] });
  await allow(owner, 30, { memberId });
  const adjusted = { memberId, type: 'annual', date: MONDAY, days: 2, reason: mark };
  const records = {
    task,
    submitted,
    step: task.checklist[0],
    note: await worker.post(`tasks/${task.id}/notes`, { text: mark }),
    series: await manager.post('task-series', { ...work, times: ['09:00'] }),
    shift: await checkIn(server, worker, north(600, branch)),
    entry: await log(worker, '09:00', '12:00', { taskId: task.id, note: mark }),
    pending: await ask(worker, '2026-06-22', '2026-06-23', { reason: mark }),
    approved: await record(manager, worker, '2026-06-15', '2026-06-19', { reason: mark }),
    adjustment: await owner.post('leave-adjustments', adjusted),
    invite: await manager.post('invites', { role: 'worker', branchId: branch.id, name: mark }),
    ...(await furnishSchedule(side)),
    ...(await furnishCover(side)),
    ...(await furnishWaysIn(side)),
    erasure: await worker.post('/deletion-requests', { scope: 'me' }),
    notice: (await worker.get('notices')).items[0],
  };
  Object.assign(records, await furnishPhotos(side, records));
  records.correction = await worker.post('attendance-requests', {
    inAt: at('09:00', '2026-05-25'),
    outAt: at('17:00', '2026-05-25'),
    reason: mark,
  });
  for (const person of [worker, manager]) await givePin(person);
  const ids = [worker, ...Object.values(records)].map(({ id }) => id);
  Object.assign(side, records, { ids, secrets: [...ids, mark, worker.email, records.invite.code] });
}
