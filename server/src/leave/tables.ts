import type { Adjustment, Allowance } from '@gig/core/leave/allowances';
import type { CountedDay } from '@gig/core/leave/counting';
import type { LeaveRequest, LeaveStep } from '@gig/core/leave/schemas';
import type { Holiday } from '@gig/core/leave/workSchedule';
import type { Generated } from 'kysely';
import type { Bit, JsonText } from '../db/columns.ts';

type Derived = 'displayName' | 'reviewerName' | 'daysByYear' | 'overAllowance';

export interface LeaveRequestRow extends Omit<LeaveRequest, Derived | 'halfDay' | 'version'> {
  halfDay: Bit;
}

type InOrganisation<Row> = Row & { orgId: string };

export interface LeaveTables {
  leaveRequests: LeaveRequestRow & { version: Generated<number> };
  /** The dates that a request counts, 1 or 0.5 each, so that a later change of work week cannot recount a decision. */
  leaveDays: InOrganisation<CountedDay & { requestId: string }>;
  leaveSteps: InOrganisation<Omit<LeaveStep, 'actorName'> & { requestId: string }>;
  leaveAllowances: InOrganisation<Allowance>;
  leaveAdjustments: InOrganisation<Adjustment & { createdBy: string }>;
  /** The row with no member is the organisation's. */
  workWeeks: InOrganisation<{ memberId: string | null; weekdays: JsonText }>;
  holidays: InOrganisation<Holiday>;
}
