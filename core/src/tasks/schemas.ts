import * as z from 'zod';
import { seen } from '../edits.ts';
import { day, id, ids, instant, pageQuery, requiredText, text } from '../fields.ts';
import { receivedMessage, saying } from '../wording.ts';
import { tasksMessages } from './messages.ts';

export const unfinishedStatuses = ['open', 'in_progress', 'blocked'] as const;
export const taskStatuses = [...unfinishedStatuses, 'done', 'cancelled'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

export const priorities = ['low', 'normal', 'high'] as const;
export type Priority = (typeof priorities)[number];

export const MAX_ASSIGNEES = 50;
export const MAX_CHECKLIST_ITEMS = 50;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SEARCH_LENGTH = 120;
export const MAX_TITLE_LENGTH = 120;
export const MAX_WINDOW_MIN = 12 * 60;
/** A longer selection is sent in parts, so that no write keeps check-ins waiting. */
export const MAX_TASKS_PER_WRITE = 100;

const status = z.enum(taskStatuses, saying(tasksMessages.chooseStatus));
const priority = z.enum(priorities, saying(tasksMessages.choosePriority));
const version = z.int(saying(tasksMessages.sendVersion)).min(0);
const assigneeIds = ids.max(MAX_ASSIGNEES, saying(tasksMessages.tooManyPeople({ count: MAX_ASSIGNEES })));

const windowMin = z
  .int(saying(tasksMessages.chooseWindow({ count: MAX_WINDOW_MIN })))
  .min(1, saying(tasksMessages.chooseWindow({ count: MAX_WINDOW_MIN })))
  .max(MAX_WINDOW_MIN, saying(tasksMessages.chooseWindow({ count: MAX_WINDOW_MIN })))
  .nullable()
  .describe('Its window opens this many minutes before it is due. Done outside that, it is early or late');

/** What a worker must have done at a step before the task can be done. An answer leaves out those that are false. */
export const stepDemands = z.object({
  required: z.boolean().optional().describe('It must be ticked'),
  needsPhoto: z.boolean().optional().describe('It must have a photo'),
});

export const checklistItem = z.object({
  id,
  text: z.string(),
  ...stepDemands.shape,
  doneBy: id.nullable(),
  doneAt: instant.nullable(),
});
export type ChecklistItem = z.output<typeof checklistItem>;

export const task = z.object({
  id,
  orgId: id,
  branchId: id.nullable(),
  title: z.string(),
  description: z.string(),
  assigneeIds: z.array(id),
  priority,
  dueAt: instant.nullable(),
  windowMin: windowMin.default(null),
  status,
  checklist: z.array(checklistItem),
  seriesId: id.nullable(),
  /** A round that the clock cancelled because nobody began it. It can still be moved as an open one can. */
  lapsed: z.boolean(),
  passed: z
    .boolean()
    .default(false)
    .describe('A manager marked it done with a required step or photo missing'),
  reportedBy: id.nullable().default(null).describe('Set on a problem. Its reporter can follow it'),
  createdBy: id,
  createdAt: instant,
  finishedAt: instant.nullable(),
  updatedAt: instant,
  version: z.int(),
});
export type Task = z.output<typeof task>;

/** Today's names of the people and branches that a record mentions, by id. Answers to writes are stored, so have none. */
const names = z.record(z.string(), z.string());
export type Names = z.output<typeof names>;

export const namedTask = task.extend({
  names,
  timeZone: z.string().optional().describe('Its branch’s own zone, if that has one'),
  address: z.string().optional().describe('Its branch’s, if that has one'),
  photoStepIds: z.array(id).optional().describe('The steps that have a photo. Left out if no step needs one'),
});
export type NamedTask = z.output<typeof namedTask>;

const checklistText = requiredText(200, tasksMessages.describeStep);

/** An item that keeps its id keeps its tick. */
export const listedStep = z.object({ id: id.optional(), text: checklistText, ...stepDemands.shape });
const checklist = z
  .array(listedStep)
  .max(MAX_CHECKLIST_ITEMS, saying(tasksMessages.tooManySteps({ count: MAX_CHECKLIST_ITEMS })))
  .refine(
    (items) => new Set(items.map((item, index) => item.id ?? index)).size === items.length,
    saying(tasksMessages.repeatedStepId),
  );

/** What a task and a series of tasks have in common. */
export const workFields = z.object({
  title: requiredText(MAX_TITLE_LENGTH, tasksMessages.enterTitle),
  description: text(4000),
  branchId: id.nullable(),
  assigneeIds,
  priority,
  windowMin,
  checklist,
});

export const newWork = workFields.extend({
  id: id.optional(),
  description: workFields.shape.description.default(''),
  branchId: id.nullable().default(null),
  assigneeIds: assigneeIds.default([]),
  priority: priority.default('normal'),
  windowMin: windowMin.default(null),
  checklist: checklist.default([]),
});

export const newTask = newWork.extend({ dueAt: instant.nullable().default(null) });
export type NewTask = z.output<typeof newTask>;

export const newProblem = z.object({
  id: id.optional(),
  text: requiredText(MAX_NOTE_LENGTH, tasksMessages.describeProblem),
  priority: priority.default('normal').describe('How urgent it is'),
  branchId: id
    .optional()
    .describe('If left out, where the caller was checked in when they sent it, or else their home branch'),
});
export type NewProblem = z.output<typeof newProblem>;

export const taskChanges = workFields
  .extend({ dueAt: instant.nullable(), status, note: text(MAX_NOTE_LENGTH) })
  .partial()
  .extend({ version, seen });
export type TaskChanges = z.output<typeof taskChanges>;
export type TaskEdit = Omit<TaskChanges, 'version' | 'seen'>;

export const newNote = z.object({
  id: id.optional(),
  text: requiredText(MAX_NOTE_LENGTH, tasksMessages.writeNote),
});
export type NewNote = z.output<typeof newNote>;

export const tick = z.object({ done: z.boolean() });

/** Somebody who was taken off the task meanwhile gets its id alone. */
export const tickedTask = z.union([task, z.object({ id })]);
export type TickedTask = z.output<typeof tickedTask>;

export const trackedFields = [
  'status',
  'assigneeIds',
  'title',
  'description',
  'branchId',
  'dueAt',
  'windowMin',
  'priority',
  'checklist',
  'requiredSteps',
  'photoSteps',
] as const;

const fieldValue = z.union([z.string(), z.array(z.string()), z.null()]);
export const fieldChange = z.object({ field: z.enum(trackedFields), from: fieldValue, to: fieldValue });
export type FieldChange = z.output<typeof fieldChange>;

export const taskEvent = z.object({
  id,
  taskId: id,
  memberId: id,
  kind: z.enum(['created', 'status', 'note', 'reassigned', 'edited', 'ticked', 'unticked']),
  /** A note, the reason for a move, or the step that was ticked. */
  text: z.string(),
  changes: z.array(fieldChange),
  /** The task's version once this had happened. */
  version: z.int(),
  at: instant,
});
export type TaskEvent = z.output<typeof taskEvent>;

export const namedTaskEvent = taskEvent.extend({ names });
export type NamedTaskEvent = z.output<typeof namedTaskEvent>;

export const taskFilter = z.object({
  branchId: id.optional(),
  assigneeId: z.union([id, z.literal('none')], saying(tasksMessages.notAnAssignee)).optional(),
  /** `today` is Home's rule, which takes in overdue and undated tasks. */
  due: z.enum(['overdue', 'today', 'undated']).optional(),
  /** The first and last due dates. */
  from: day.optional(),
  to: day.optional(),
  search: text(MAX_SEARCH_LENGTH).optional(),
  only: z.enum(['problems']).optional(),
});
export type TaskFilter = z.output<typeof taskFilter>;

export const statusFilters = ['unfinished', ...taskStatuses] as const;
export type StatusFilter = (typeof statusFilters)[number];

export const taskQuery = pageQuery.extend({ ...taskFilter.shape, status: z.enum(statusFilters).optional() });
export type TaskQuery = z.output<typeof taskQuery>;
export type TaskSelection = TaskFilter & { status?: StatusFilter };

export const taskCounts = z.record(status, z.int());
export type TaskCounts = z.output<typeof taskCounts>;

export const bulkChanges = z
  .object({
    tasks: z
      .array(z.object({ id, version }))
      .min(1, saying(tasksMessages.chooseTask))
      .max(MAX_TASKS_PER_WRITE, saying(tasksMessages.tooManyTasks({ count: MAX_TASKS_PER_WRITE }))),
    assigneeIds: assigneeIds.optional(),
    /** With this, `assigneeIds` take this person's place and the other assignees stay. Tasks without them are skipped. */
    fromMemberId: id.optional(),
    priority: priority.optional(),
    status: z.literal('cancelled').optional(),
  })
  .refine((body) => body.assigneeIds ?? body.priority ?? body.status, saying(tasksMessages.nothingToChange));
export type BulkChanges = z.output<typeof bulkChanges>;

export const bulkOutcome = z.object({
  changedIds: z.array(id),
  skipped: z.array(z.object({ id, code: z.string(), ...receivedMessage.shape })),
});
export type BulkOutcome = z.output<typeof bulkOutcome>;

export const handOver = z
  .object({ fromMemberId: id, assigneeIds })
  .refine((body) => !body.assigneeIds.includes(body.fromMemberId), {
    path: ['assigneeIds'],
    ...saying(tasksMessages.chooseSomebodyElse),
  });
export type HandOver = z.output<typeof handOver>;

export const handOverOutcome = z.object({ tasks: z.int(), series: z.int(), hasMore: z.boolean() });
export type HandOverOutcome = z.output<typeof handOverOutcome>;

export const hintQuery = z.object({ branchId: id.optional(), day: day.optional(), at: instant.optional() });
export type HintQuery = z.output<typeof hintQuery>;

/** Has a key only for a module that is on. */
export const assigneeHints = z.object({
  unfinished: z.record(z.string(), z.int()),
  checkedInIds: z.array(id).optional(),
  onLeaveIds: z.array(id).optional(),
  onShiftIds: z
    .array(id)
    .optional()
    .describe('At the time `at`. Left out if the organisation has never had a shift'),
});
export type AssigneeHints = z.output<typeof assigneeHints>;
