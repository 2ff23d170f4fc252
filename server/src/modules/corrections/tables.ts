import type { AttendanceRequest } from '@gig/core/corrections/schemas';

export interface RequestRow extends Omit<AttendanceRequest, 'displayName' | 'reviewerName'> {
  orgId: string;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    attendanceRequests: RequestRow;
  }
}
