import type { LeaveHome } from '@gig/core/leave/home';
import type { Reading } from '../http/context.ts';

export async function readLeaveHome(_reading: Reading): Promise<LeaveHome> {
  return {};
}
