import { LINK_PATH } from '@gig/core/accounts/schemas';

/**
 * Every screen, by the path that its section declares, with the ways into its sheets. A way is the names of the
 * buttons to press, each of which opens a sheet. `at` is the address to open, where the path alone is not one.
 */
export async function toursOf({ owner, worker }) {
  const first = async (person, list) => (await person.get(list)).items[0].id;
  const recordId = await first(worker, 'attendance?from=2026-06-09&to=2026-06-09');
  const taskId = await first(worker, 'tasks?status=in_progress');
  const blockedId = await first(owner, 'tasks?status=blocked');
  const request = (status) => first(worker, `leave-requests?status=${status}`);

  const everybody = [
    { path: '' },
    { path: 'notices' },
    { path: 'unsent' },
    { path: 'leave/calendar' },
    { path: 'settings/deletion', ways: [[/^(Delete my data|Request)/]] },
  ];

  return {
    visitor: [
      { path: 'sign-in', ways: [['E-mail me a link']] },
      { path: 'sign-up' },
      { path: 'join' },
      { path: LINK_PATH, at: `${LINK_PATH}#token=none` },
    ],
    leaver: [{ path: 'access-removed' }, { path: 'new-organisation', ways: [[/^Time zone/]] }],
    worker: [
      ...everybody,
      { path: 'notices/preferences' },
      { path: 'attendance' },
      { path: 'attendance/records/:id', at: `attendance/records/${recordId}` },
      { path: 'tasks', ways: [['Any date']] },
      { path: 'tasks/:id', at: `tasks/${taskId}`, ways: [['Mark blocked']] },
      { path: 'leave', ways: [['Request leave'], [/, Pending$/]] },
      { path: 'time', ways: [[/^Add hours/, /^Task/], [/^Submit/]] },
      { path: 'settings', ways: [[/^Profile/], ['Password']] },
    ],
    owner: [
      ...everybody,
      { path: 'attendance', ways: [[/^Not checked in/], [/^Add (a )?record/]] },
      { path: 'attendance/review' },
      {
        path: 'attendance/records/:id',
        at: `attendance/records/${recordId}`,
        ways: [[/^Correct/], [/^Void/]],
      },
      { path: 'tasks', at: `tasks?task=${blockedId}`, ways: [['New task', /^Assignees/]] },
      { path: 'tasks/:id', at: `tasks/${blockedId}`, ways: [['Edit task']] },
      { path: 'tasks/repeating', ways: [[/^Evening lock-up round/, 'Stop repeating']] },
      { path: 'leave', ways: [['Record leave'], [/, Pending$/]] },
      {
        path: 'leave',
        at: `leave?request=${await request('approved')}`,
        ways: [['Change dates'], ['Fell sick'], ['Withdraw approval']],
      },
      { path: 'leave/mine' },
      {
        path: 'leave/allowances',
        at: `leave/allowances?person=${worker.id}`,
        ways: [[/^Annual leave/], ['Add adjustment']],
      },
      { path: 'leave/work-week', ways: [[/^Everybody/]] },
      { path: 'time/review' },
      {
        path: 'time/review/:memberId',
        at: `time/review/${worker.id}?week=2026-06-01`,
        ways: [[/^Withdraw/]],
      },
      { path: 'reports', ways: [[/^Export/]] },
      {
        path: 'people',
        ways: [['Invite'], [/^Wes Amari/, 'Deactivate'], [/^Wes Amari/, 'Hand over ownership']],
      },
      { path: 'branches', ways: [[/^Canary Wharf/, 'Delete branch']] },
      { path: 'settings', ways: [[/^Harbour Security, London/]] },
      { path: 'settings/deletion', ways: [['Delete organisation']] },
      { path: 'settings/modules' },
      { path: 'settings/work-week', ways: [['Add holiday']] },
    ],
  };
}
