export const navigation = {
  inbox: 'Inbox',
  sent: 'Sent',
  archive: 'Archive',
  organizations: 'Organizations',
  inboxWithUnread: 'Inbox, {{count}} unread',
  sentWithUnsent: 'Sent, {{count}} not sent yet',
  offline: 'Offline',
  offlineSinceTime: 'Offline · last updated {{time}}',
  offlineSinceDate: 'Offline · last updated {{date}}, {{time}}',
  discardTitle: 'Discard what you typed?',
  discardText: 'It has not been saved.',
  keepEditing: 'Keep editing',
}
