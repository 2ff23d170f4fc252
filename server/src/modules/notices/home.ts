import { MAX_UNREAD_COUNTED, type NoticesHome } from '@gig/core/notices/home';
import type { Reading } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readableNotices } from './queries.ts';

export async function readNoticesHome(reading: Reading, modules: Modules): Promise<NoticesHome> {
  const unread = await readableNotices(reading, modules)
    .select('notices.id')
    .where('notices.readAt', 'is', null)
    .limit(MAX_UNREAD_COUNTED)
    .execute();
  return { unread: unread.length };
}
