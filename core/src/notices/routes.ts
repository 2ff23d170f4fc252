import { pageOf, pageQuery } from '../fields.ts';
import { route } from '../route.ts';
import {
  notice,
  noticeMail,
  noticeMailChoice,
  noticePreferences,
  noticesRead,
  preferenceChanges,
} from './schemas.ts';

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
  mail: route({
    id: 'readNoticeMail',
    method: 'GET',
    path: '/orgs/:org/notice-mail',
    summary: 'Read which kinds of notice the caller also gets by e-mail',
    events: ['notice.created'],
    response: noticeMail,
  }),
  chooseMail: route({
    id: 'chooseNoticeMail',
    method: 'PUT',
    path: '/orgs/:org/notice-mail',
    summary: 'Choose the kinds of notice that the caller also gets by e-mail',
    events: ['notice.created'],
    body: noticeMailChoice,
  }),
};
