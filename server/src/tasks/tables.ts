import type { Instant } from '@gig/core/zone';

export interface TaskRow {
  id: string;
  orgId: string;
  branchId: string | null;
  title: string;
  description: string;
  priority: 'low' | 'normal' | 'high';
  dueAt: Instant | null;
  status: 'open' | 'in_progress' | 'blocked' | 'done' | 'cancelled';
  createdBy: string;
  createdAt: Instant;
  /** When it became done or cancelled. Null while it is unfinished. */
  finishedAt: Instant | null;
  updatedAt: Instant;
  version: number;
}

export interface TaskTables {
  tasks: TaskRow;
  taskAssignees: { orgId: string; taskId: string; memberId: string };
}
