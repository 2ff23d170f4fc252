import type { Day } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
import type { Bit } from '../db/columns.ts';

export interface LeaveRequestRow {
  id: string;
  orgId: string;
  memberId: string;
  type: 'annual' | 'sick' | 'unpaid' | 'other';
  startDate: Day;
  endDate: Day;
  halfDay: Bit;
  days: number;
  reason: string;
  status: 'pending' | 'approved' | 'rejected' | 'cancelled';
  reviewerId: string | null;
  comment: string | null;
  createdAt: Instant;
}

export interface LeaveTables {
  leaveRequests: LeaveRequestRow;
  /** The dates that a request counts, 1 or 0.5 each, so that a later change of work week cannot recount a decision. */
  leaveDays: { orgId: string; requestId: string; day: Day; days: number };
}
