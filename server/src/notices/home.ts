import type { NoticesHome } from '@gig/core/notices/home';
import type { Reading } from '../http/context.ts';

export async function readNoticesHome(_reading: Reading): Promise<NoticesHome> {
  return {};
}
