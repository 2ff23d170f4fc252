import type { NoticeKind } from '@gig/core/notices/kinds';
import { noticeRoutes } from '@gig/core/notices/routes';
import type {
  Notice,
  NoticeMail,
  NoticePreferences,
  NoticesRead,
  PreferenceChanges,
} from '@gig/core/notices/schemas';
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

export function useNoticeMail(): Loadable<NoticeMail> {
  return useApi(noticeRoutes.mail, {});
}

export function chooseMailedKinds(kinds: NoticeKind[]): Promise<void> {
  return perform(noticeRoutes.chooseMail, { body: { kinds } });
}
