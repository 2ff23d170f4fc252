import { noticeRoutes } from '@gig/core/notices/routes';
import type { Notice, NoticePreferences, NoticesRead, PreferenceChanges } from '@gig/core/notices/schemas';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';

export function useNotices(): LoadableList<Notice> {
  return useApiList(noticeRoutes.list, { query: {} }, { offline: true });
}

export function markNoticesRead(body: NoticesRead): Promise<void> {
  return perform(noticeRoutes.markRead, { body });
}

export function useNoticePreferences(): Loadable<NoticePreferences> {
  return useApi(noticeRoutes.preferences, {});
}

export function changeNoticePreferences(body: PreferenceChanges): Promise<NoticePreferences> {
  return perform(noticeRoutes.changePreferences, { body });
}
