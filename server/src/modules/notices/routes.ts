import { noticeRoutes } from '@gig/core/notices/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { listMailedKinds, listNotices, readPreferences } from './queries.ts';
import { changePreferences, chooseMailedKinds, markRead } from './service.ts';

export const longReads = { notices: asJson(listNotices) };

export function serveNotices(api: Api): void {
  api.read(noticeRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.notices, reading, query),
  );
  api.write(noticeRoutes.markRead, (writing, { body }) => markRead(writing, body), 'own');
  api.read(noticeRoutes.preferences, ({ db, caller }) => readPreferences(db, caller.member.id));
  api.write(noticeRoutes.changePreferences, (writing, { body }) => changePreferences(writing, body), 'own');
  api.read(noticeRoutes.mail, async ({ db, caller }) => ({
    kinds: await listMailedKinds(db, caller.member.id),
    isDelivered: !!api.services.settings.smtpUrl,
  }));
  api.write(noticeRoutes.chooseMail, (writing, { body }) => chooseMailedKinds(writing, body.kinds), 'own');
}
