import type { Adjustment, Allowance } from '@gig/core/leave/allowances';
import type { LeaveRequest, LeaveStep } from '@gig/core/leave/schemas';
import type { Marks } from '@gig/core/calendar/workingDays';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/db/columns.ts';

type Derived = 'displayName' | 'reviewerName' | 'daysByYear' | 'overAllowance' | 'leftOn';

export interface LeaveRequestRow extends Omit<LeaveRequest, Derived | 'halfDay' | 'version'> {
  halfDay: Bit;
  /** Which of its dates cost leave. */
  counted: Marks;
}

type InOrganisation<Row> = Row & { orgId: string };

declare module '../../platform/db/schema.ts' {
  interface Tables {
    leaveRequests: LeaveRequestRow & { version: Generated<number> };
    leaveSteps: InOrganisation<Omit<LeaveStep, 'actorName'> & { requestId: string }>;
    leaveAllowances: InOrganisation<Allowance>;
    leaveAdjustments: InOrganisation<Adjustment & { createdBy: string }>;
  }
}
