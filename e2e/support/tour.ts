import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LINK_PATH } from '@gig/core/accounts/schemas';

const first = async (person, list) => (await person.get(list)).items[0].id;
const blockedTask = ({ owner }) => first(owner, 'tasks?status=blocked');
const record = async ({ worker }) =>
  `attendance/records/${await first(worker, 'attendance?from=2026-06-09&to=2026-06-09')}`;

const everybody = [
  { path: '' },
  { path: 'notices' },
  { path: 'unsent' },
  { path: 'leave/calendar' },
  { path: 'settings/deletion', ways: [[/^(Delete my data|Request)/]] },
];

/**
 * The screens that need more than the Owner opening their path: somebody else, an address (`at`), or the ways into
 * their sheets. A way is the names of the buttons to press, each of which opens a sheet.
 */
const listed = {
  visitor: [
    { path: 'sign-in', ways: [['E-mail me a link']] },
    { path: LINK_PATH, at: () => `${LINK_PATH}#token=none` },
  ],
  leaver: [{ path: 'access-removed' }, { path: 'new-organisation', ways: [[/^Time zone/]] }],
  worker: [
    ...everybody,
    { path: 'notices/preferences' },
    { path: 'shift-requests' },
    { path: 'attendance' },
    { path: 'attendance/records/:id', at: record },
    { path: 'attendance/schedule' },
    { path: 'tasks', ways: [['Any date']] },
    { path: 'tasks/report' },
    {
      path: 'tasks/:id',
      at: async ({ worker }) => `tasks/${await first(worker, 'tasks?status=in_progress')}`,
      ways: [['Mark blocked']],
    },
    { path: 'leave', ways: [['Request leave'], [/, Pending$/]] },
    { path: 'time', ways: [[/^Add hours/, /^Task/], [/^Submit/]] },
    { path: 'time/period' },
    { path: 'settings', ways: [[/^Profile/], ['Password']] },
  ],
  owner: [
    ...everybody,
    { path: 'attendance', ways: [[/^No check-in received/], [/^Add (a )?record/]] },
    {
      path: 'attendance/records/:id',
      at: record,
      ways: [[/^Correct/], [/^Void/]],
    },
    {
      path: 'tasks',
      at: async (demo) => `tasks?task=${await blockedTask(demo)}`,
      ways: [['New task', /^Assignees/]],
    },
    { path: 'tasks/:id', at: async (demo) => `tasks/${await blockedTask(demo)}`, ways: [['Edit task']] },
    { path: 'tasks/repeating', ways: [[/^Evening lock-up round/, 'Stop repeating']] },
    { path: 'leave', ways: [['Record leave'], [/, Pending$/]] },
    {
      path: 'leave',
      at: async ({ worker }) => `leave?request=${await first(worker, 'leave-requests?status=approved')}`,
      ways: [['Change dates'], ['Fell sick'], ['Withdraw approval']],
    },
    {
      path: 'leave/allowances',
      at: ({ worker }) => `leave/allowances?person=${worker.id}`,
      ways: [[/^Annual leave/], ['Add adjustment']],
    },
    { path: 'leave/work-week', ways: [[/^Everybody/]] },
    {
      path: 'time/review/:memberId',
      at: ({ worker }) => `time/review/${worker.id}?week=2026-06-01`,
      ways: [[/^Withdraw/]],
    },
    { path: 'pay', ways: [['File options'], ['Pay settings'], [/ 2026$/]] },
    { path: 'schedule', ways: [['Add shift', /^Person/]] },
    { path: 'schedule/named-shifts', ways: [['Name a shift']] },
    { path: 'schedule/patterns', ways: [['Add a pattern', /^Team/]] },
    { path: 'reports', ways: [[/^Export/]] },
    {
      path: 'people',
      ways: [['Add person'], ['Invite'], [/^Wes Amari/, 'Deactivate'], [/^Wes Amari/, 'Hand over ownership']],
    },
    { path: 'branches', ways: [[/^Canary Wharf/, 'Delete branch']] },
    { path: 'settings', ways: [[/^Harbour Security, London/], ['How long photos are kept']] },
    { path: 'settings/deletion', ways: [['Delete organisation']] },
    { path: 'settings/work-week', ways: [['Add holiday']] },
  ],
};

function declaredIn(files, pattern) {
  return globSync(path.resolve(import.meta.dirname, '../../app/src', files))
    .sort()
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, found]) => found));
}

export const inSections = declaredIn('screens/*/section.ts', /path: '(.*?)'/g);
export const outside = declaredIn('shell/linking.ts', /^ {6}\w+: '(.*?)',$/gm);

const listedStops = Object.entries(listed).flatMap(([role, stops]) =>
  stops.map((stop) => ({ role, ...stop })),
);

/** A path with a parameter is no address, so it has to be listed. */
function unlistedStops(role, paths) {
  return paths
    .filter((declared) => !declared.includes(':') && !listedStops.some((stop) => stop.path === declared))
    .map((declared) => ({ role, path: declared }));
}

/** Every screen that the app declares, with who opens it. */
export const tour = [
  ...listedStops,
  ...unlistedStops('visitor', outside),
  ...unlistedStops('owner', inSections),
];
