import { pageOf, pageQuery } from '../fields.ts';
import { route } from '../route.ts';
import { notice, noticePreferences, noticesRead, preferenceChanges } from './schemas.ts';

export const noticeRoutes = {
  list: route({
    id: 'listNotices',
    method: 'GET',
    path: '/orgs/:org/notices',
    summary: 'List the caller’s notices, newest first, about things that they may still see',
    events: ['notice.created', 'task.updated', 'leave.changed'],
    query: pageQuery,
    response: pageOf(notice),
  }),
  markRead: route({
    id: 'markNoticesRead',
    method: 'POST',
    path: '/orgs/:org/notices/read',
    summary: 'Mark some of the caller’s notices as read',
    events: ['notice.created'],
    body: noticesRead,
  }),
  preferences: route({
    id: 'readNoticePreferences',
    method: 'GET',
    path: '/orgs/:org/notice-preferences',
    summary: 'Read which kinds of notice the caller gets',
    events: ['notice.created'],
    response: noticePreferences,
  }),
  changePreferences: route({
    id: 'changeNoticePreferences',
    method: 'PATCH',
    path: '/orgs/:org/notice-preferences',
    summary: 'Switch kinds of notice on or off for the caller',
    events: ['notice.created'],
    body: preferenceChanges,
    response: noticePreferences,
  }),
};
