import type { ShiftRequest } from '@gig/core/cover/requests';
import type { Instant } from '@gig/core/zone';

/** It keeps the shift's times and branch as they were asked for, as the shift may change or go. */
export interface ShiftRequestRow extends Omit<
  ShiftRequest,
  'displayName' | 'holderName' | 'endedByName' | 'branchName' | 'warnings'
> {
  orgId: string;
  holderId: string | null;
  breakMin: number;
  endedBy: string | null;
}

/** A start that managers were told of. It keeps them from being told twice. */
export interface MissedStartRow {
  id: string;
  orgId: string;
  memberId: string;
  branchId: string | null;
  timeZone: string;
  start: Instant;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    shiftRequests: ShiftRequestRow;
    missedStarts: MissedStartRow;
    /** Every start whose grace ended before `lookAt` has been dealt with. */
    startWatches: { orgId: string; lookAt: Instant; wakings: number };
  }
}
