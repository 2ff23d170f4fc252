import type { ScheduleChange } from '@gig/core/notices/schemas';
import type { Instant } from '@gig/core/zone';

/** What one notice tells its person. It is kept apart from the shift, which may change again or go. */
export interface ScheduleChangeRow extends Omit<ScheduleChange, 'branchName' | 'isOtherZone'> {
  id: string;
  orgId: string;
  memberId: string;
  branchId: string | null;
  createdAt: Instant;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    scheduleChanges: ScheduleChangeRow;
  }
}
