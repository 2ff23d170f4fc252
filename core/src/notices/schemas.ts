import * as z from 'zod';
import { day, id, ids, instant } from '../fields.ts';
import { saying } from '../wording.ts';
import { noticeKinds, type NoticeKind } from './kinds.ts';
import { noticesMessages } from './messages.ts';

export const NOTICE_KEPT_DAYS = 90;

/** One shift, with its times, or the dates of many. */
export const scheduleChange = z.object({
  fromDate: day,
  toDate: day.nullable(),
  start: instant.nullable(),
  end: instant.nullable(),
  timeZone: z.string().nullable(),
  isOtherZone: z.boolean().describe('`timeZone` is not the organisation’s'),
  branchName: z.string().nullable(),
});
export type ScheduleChange = z.output<typeof scheduleChange>;

export const notice = z.object({
  id,
  kind: z.enum(noticeKinds),
  subjectId: id,
  /** Who did it. Null for something that the clock did. */
  actorName: z.string().nullable(),
  task: z.object({ title: z.string() }).nullable(),
  leave: z.object({ displayName: z.string(), startDate: day, endDate: day }).nullable(),
  attendance: z.object({ day: z.iso.date() }).nullable(),
  schedule: scheduleChange.nullable(),
  cover: z
    .object({
      displayName: z.string(),
      branchName: z.string().nullable(),
      start: instant,
      timeZone: z.string(),
      isOtherZone: scheduleChange.shape.isOtherZone,
    })
    .nullish(),
  createdAt: instant,
  readAt: instant.nullable(),
});
export type Notice = z.output<typeof notice>;

export const noSubject = {
  task: null,
  leave: null,
  attendance: null,
  schedule: null,
} satisfies Partial<Notice>;

export const noticesRead = z
  .object({
    ids: ids.optional(),
    /** Everything up to the newest that the reader saw, so that one arriving meanwhile stays unread. */
    through: instant.optional(),
  })
  .refine(({ ids, through }) => !ids !== !through, {
    path: ['ids'],
    ...saying(noticesMessages.idsOrThrough),
  });
export type NoticesRead = z.output<typeof noticesRead>;

/** An Owner is always told of a deletion request, and anybody of a change to the records that their pay rests on, or to their shifts. */
const optionalKind = z
  .enum(noticeKinds)
  .exclude([
    'leave.recounted',
    'attendance.added',
    'attendance.corrected',
    'attendance.voided',
    'attendance.restored',
    'correction.requested',
    'correction.rejected',
    'schedule.published',
    'schedule.added',
    'schedule.changed',
    'schedule.removed',
    'schedule.stopped',
    'cover.approved',
    'deletion.requested',
    'deletion.coming',
  ]);
export const optionalKinds = optionalKind.options;
export type OptionalKind = z.output<typeof optionalKind>;

export const noticePreferences = z.record(optionalKind, z.boolean());
export type NoticePreferences = z.output<typeof noticePreferences>;

export const preferenceChanges = z.partialRecord(optionalKind, z.boolean());
export type PreferenceChanges = z.output<typeof preferenceChanges>;

export const noticeMailChoice = z.object({ kinds: z.array(z.enum(noticeKinds)).max(noticeKinds.length) });

export const noticeMail = noticeMailChoice.extend({
  isDelivered: z.boolean().describe('False while the operator has given no mail server'),
});
export type NoticeMail = z.output<typeof noticeMail>;

export type NoticeTopic = NoticeKind extends `${infer Topic}.${string}` ? Topic : never;

export function topicOf(kind: NoticeKind): NoticeTopic {
  return kind.slice(0, kind.indexOf('.')) as NoticeTopic;
}
