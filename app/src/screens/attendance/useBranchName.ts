import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { useMembership } from '../../stores/session';

export function useBranchName(record: AttendanceRecord | undefined): string | null {
  return (useMembership().organisation.modules.branches && record?.branchName) || null;
}
