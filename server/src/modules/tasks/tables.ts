import type { Task, TaskEvent } from '@gig/core/tasks/schemas';
import type { Series } from '@gig/core/tasks/series';
import type { Instant } from '@gig/core/zone';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

/** `finishedAt` is when it became done or cancelled, and null while it is unfinished. */
export type TaskRow = Omit<Task, 'assigneeIds' | 'checklist' | 'seriesId' | 'lapsed' | 'passed'>;

interface TaskTable extends TaskRow {
  checklist: Generated<JsonText>;
  /** The title and description, folded here because the two databases fold letter case differently. */
  searchText: Generated<string>;
  seriesId: string | null;
  lapsed: Generated<Bit>;
  passed: Generated<Bit>;
  /** Which occurrence of its series it is. Emptied when an edit of the series takes that time away. */
  slot: string | null;
  /** For a round: the assignees whom its series' `toOnShift` put on it. */
  onShiftIds: JsonText | null;
  /** Whether the notice for the present `dueAt` has gone out. */
  overdueTold: Generated<Bit>;
  /** Whether it has no assignee, so that such tasks are listed from an index. */
  unassigned: Generated<Bit>;
  /** The twin of core's `inListOrder`. */
  sortKey: GeneratedAlways<string>;
}

export interface TaskEventRow extends Omit<TaskEvent, 'changes'> {
  orgId: string;
  /** Counts the task's events, padded so that it sorts as text. */
  position: string;
  changes: JsonText;
}

type SeriesList = 'assigneeIds' | 'checklist' | 'weekdays' | 'times';

export interface SeriesRow extends Omit<Series, SeriesList | 'toOnShift'>, Record<SeriesList, JsonText> {
  toOnShift: Bit;
  /** Nothing that was due before this is made. */
  since: Instant;
  /** The first occurrence that has not been made. */
  nextDueAt: Instant;
  /** What the clock said when the job last set those two. Null after an edit, until the job has looked again. */
  lookedAt: Instant | null;
  /** What it counts towards the organisation's limit. */
  weeklyRounds: number;
}

interface AssigneeTable {
  orgId: string;
  taskId: string;
  memberId: string;
  /** The task's `sortKey` while it is unfinished. Triggers keep it. */
  unfinishedKey: GeneratedAlways<string | null>;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    tasks: TaskTable;
    taskAssignees: AssigneeTable;
    taskEvents: TaskEventRow;
    taskSeries: SeriesRow;
  }
}
