export const messages = {
  inbox: 'Inbox',
  inboxWithUnread: 'Inbox, {{count}} unread',
  unread: 'New',
  seeAll: 'See all',
  markAllRead: 'Mark all as read',
  none: 'No messages yet',
  noneMessage: 'Announcements and reminders from your courses appear here.',
} as const;
