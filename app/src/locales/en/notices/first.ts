export const notices = {
  title: 'Notices',
  bellWithUnread: 'Notices, {{figure}} unread',
  several: '{{count}} new notices',
} as const;
