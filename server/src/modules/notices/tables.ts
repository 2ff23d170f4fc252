import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Instant } from '@gig/core/zone';
import type { JsonText } from '../../platform/db/columns.ts';

/** Holds ids alone. Its words are looked up when it is read, so they follow the reader's access and any erasure. */
export interface NoticeRow {
  id: string;
  orgId: string;
  memberId: string;
  kind: NoticeKind;
  subjectId: string;
  actorId: string | null;
  createdAt: Instant;
  readAt: Instant | null;
  /** While it waits to be mailed: when to try. */
  mailAt: Instant | null;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    notices: NoticeRow;
    /** A notice to many, for the moment between its cause and its sending. */
    noticeBatches: Omit<NoticeRow, 'memberId' | 'readAt' | 'mailAt'> & { memberIds: JsonText };
    /** The kinds that a member has switched off. Every other kind is on. */
    mutedNotices: { orgId: string; memberId: string; kind: NoticeKind };
    /** The kinds that a member also wants by e-mail. */
    mailedKinds: { orgId: string; memberId: string; kind: NoticeKind };
  }
}
