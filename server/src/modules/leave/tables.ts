import type { Adjustment, Allowance } from '@gig/core/leave/allowances';
import type { LeaveRequest, LeaveStep } from '@gig/core/leave/schemas';
import type { Marks } from '@gig/core/calendar/workingDays';
import type { Day } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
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
    /** Those that have begun and not ended. */
    leaveRecounts: InOrganisation<{ id: string; actorId: string; fromDate: Day; begunAt: Instant }>;
    leaveAllowances: InOrganisation<Allowance>;
    leaveAdjustments: InOrganisation<Adjustment & { createdBy: string }>;
  }
}
