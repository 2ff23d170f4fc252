import { at, MONDAY, NOW } from '../time.ts';
import {
  anyManager,
  anyMember,
  asking,
  inside,
  on,
  row,
  sending,
  theirManager,
  thoseConcerned,
} from './rights.ts';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };
const ofBranch = (s) => ({ ...JUNE, branchId: s.branch.id });
const ofWorker = (s) => ({ ...ofBranch(s), memberId: s.worker.id });
const ofAssignee = (s) => ({ branchId: s.branch.id, assigneeId: s.worker.id });
const forWorker = (s) => ({ memberId: s.worker.id, reason: 'Asked by phone' });
const punch = (when) => (s) => ({
  at: when,
  sentAt: NOW,
  lat: s.branch.lat,
  lng: s.branch.lng,
  accuracyM: 10,
});
const work = (s) => ({
  title: 'Lock up',
  branchId: s.branch.id,
  assigneeIds: [s.worker.id],
  checklist: [{ text: 'Gate' }],
});
const hours = (s) => ({
  start: at('13:00'),
  end: at('14:00'),
  taskId: s.task.id,
  branchId: s.branch.id,
  reason: 'Asked by phone',
});

/** Attendance, tasks, time and reports. */
export const workRows = {
  'POST attendance/check-in': row('worker', anyMember, sending(punch(at('09:00'))), { makes: 'shift' }),
  'POST attendance/:id/check-out': row('worker', thoseConcerned, on('shift', punch(NOW))),
  'GET attendance': row('worker', anyMember, asking(ofWorker)),
  'GET attendance/summary': row(
    'manager',
    anyManager,
    asking((s) => ({ day: s.shift.day, branchId: s.branch.id })),
  ),
  'GET attendance/log': row(
    'manager',
    anyManager,
    asking((s) => ({ day: s.shift.day, branchId: s.branch.id })),
  ),
  'GET attendance/:id': row('worker', thoseConcerned, on('shift')),
  'POST attendance': row(
    'manager',
    theirManager,
    sending((s) => ({ ...forWorker(s), branchId: s.branch.id, inAt: at('09:00'), outAt: at('17:00') })),
    { makes: 'shift', atAnyBranch: true },
  ),
  'PATCH attendance/:id': row(
    'manager',
    theirManager,
    on('shift', (s) => ({ reason: 'Came early', inAt: at('09:00', s.shift.day), branchId: s.branch.id })),
    { atAnyBranch: true },
  ),
  'POST attendance/:id/review': row('manager', theirManager, on('shift')),

  'GET tasks': row('worker', anyMember, asking(ofAssignee)),
  'GET task-counts': row('worker', anyMember, asking(ofAssignee)),
  'GET tasks/:id': row('worker', thoseConcerned, on('task')),
  'GET tasks/:id/events': row('worker', thoseConcerned, on('task')),
  'POST tasks': row('manager', inside(403, 403), sending(work), { makes: 'task' }),
  'POST tasks/problems': row(
    'worker',
    anyMember,
    sending((s) => ({ text: 'The gate is broken', branchId: s.branch.id })),
    { makes: 'task', atAnyBranch: true },
  ),
  'PATCH tasks/:id': row(
    'manager',
    thoseConcerned,
    on('task', (s) => ({ ...work(s), version: s.task.version })),
  ),
  'POST tasks/:id/notes': row(
    'worker',
    thoseConcerned,
    on('task', () => ({ text: 'Done soon' })),
    { makes: 'note' },
  ),
  'PUT tasks/:id/checklist/:itemId': row('worker', thoseConcerned, (s) => ({
    params: { id: s.task.id, itemId: s.step.id },
    body: { done: true },
  })),
  'POST tasks/bulk': row(
    'manager',
    inside(400, 403),
    sending((s) => ({
      tasks: [{ id: s.task.id, version: s.task.version }],
      fromMemberId: s.worker.id,
      assigneeIds: [s.manager.id],
    })),
  ),
  'POST tasks/hand-over': row(
    'manager',
    theirManager,
    sending((s) => ({ fromMemberId: s.worker.id, assigneeIds: [s.manager.id] })),
  ),
  'GET assignee-hints': row(
    'manager',
    anyManager,
    asking((s) => ({ branchId: s.branch.id, day: s.approved.startDate })),
  ),
  'GET task-series': row(
    'manager',
    anyManager,
    asking((s) => ({ assigneeId: s.worker.id })),
  ),
  'POST task-series': row(
    'manager',
    inside(403, 403),
    sending((s) => ({ ...work(s), weekdays: [6], times: ['10:00'] })),
    { makes: 'series' },
  ),
  'PATCH task-series/:id': row('manager', theirManager, on('series', work)),
  'DELETE task-series/:id': row('manager', theirManager, on('series')),

  'GET time-entries': row(
    'worker',
    anyMember,
    asking((s) => ({ ...JUNE, memberId: s.worker.id })),
  ),
  'POST time-entries': row(
    'manager',
    thoseConcerned,
    sending((s) => ({ ...hours(s), ...forWorker(s) })),
    { makes: 'entry', atAnyBranch: true },
  ),
  'PATCH time-entries/:id': row('worker', thoseConcerned, on('entry', hours), { atAnyBranch: true }),
  'DELETE time-entries/:id': row(
    'worker',
    thoseConcerned,
    on('entry', () => ({ reason: 'Logged twice' })),
  ),
  'GET time-totals': row(
    'worker',
    anyMember,
    asking((s) => ({ taskId: s.task.id })),
  ),
  'POST timesheets/submit': row(
    'worker',
    thoseConcerned,
    sending((s) => ({ weekStart: MONDAY, seen: { groupIds: [s.entry.id], minutes: 180 }, ...forWorker(s) })),
  ),
  'POST timesheets/review': row(
    'manager',
    theirManager,
    sending((s) => ({ entryIds: [s.submitted.id], status: 'approved' })),
  ),
  'GET timesheets': row(
    'manager',
    anyManager,
    asking((s) => ({ branchId: s.branch.id })),
  ),
  'GET timesheets/people/:id': row('manager', theirManager, on('worker')),
  'GET timesheets/history': row(
    'worker',
    anyMember,
    asking((s) => ({ weekStart: s.submitted.day, memberId: s.worker.id })),
  ),

  'GET reports': row('manager', inside(403, 403), asking(ofBranch)),
  'GET reports.csv': row('manager', inside(403, 403), asking(ofBranch)),
  'GET time-entries.csv': row('manager', inside(403, 403), asking(ofWorker)),
  'GET attendance.csv': row('manager', inside(403, 403), asking(ofWorker)),
};
