import type { AttendanceHome } from '@gig/core/attendance/home';
import type { Reading } from '../http/context.ts';

export async function readAttendanceHome(_reading: Reading): Promise<AttendanceHome> {
  return {};
}
