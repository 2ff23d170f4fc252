export const notices = {
  title: 'Notices',
  bellWithUnread: 'Notices, {{figure}} unread',
  empty: 'No notices yet – news for you will appear here.',
  unread: 'Unread',
  unreadCount_zero: 'All read',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{figure}} unread',
  markAllRead: 'Mark all as read',
  several: '{{count}} new notices',
  somebody: 'Somebody',
} as const;
