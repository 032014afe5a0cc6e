export const settings = {
  appSection: 'App',
  securitySection: 'Security',
  helpSection: 'Help',
  version: 'Siegelpost {{version}}',

  editProfile: 'Edit profile',
  editProfileLabel: 'Edit profile: {{name}}, {{email}}',
  nameHint: 'Linked organizations see your name. Earlier proofs of delivery keep the old one.',
  contactEmailHint:
    'Reminders of unread letters go to your contact e-mail. Organizations never see it.',
  signInAddress: 'Sign-in address',
  profileSaved: 'Profile saved',

  notifications: 'Notifications',
  notificationsHint:
    'While the app is closed, your phone decides when to check for letters. That can take hours, so we also e-mail you if a letter stays unread.',
  notificationsBlocked: 'Off in your phone’s settings',
  allowNotificationsTitle: 'Allow notifications',
  allowNotificationsText:
    'Your phone blocks notifications from Siegelpost. Allow them in its settings, then come back.',

  language: 'Language',
  languageName: 'English',
  languageHint: 'Also applies to our e-mails and to exported proofs.',

  storage: 'Storage used',
  archiveSection: 'In your archive',
  messageCount_zero: 'No letters yet',
  messageCount_one: 'Attachments of 1 letter',
  messageCount_other: 'Attachments of {{count, number}} letters',
  storageErrorTitle: 'The size could not be loaded',
  downloadsSection: 'On this phone',
  downloads: 'Downloaded attachments',
  downloadsHint: 'Attachments that you open are kept here, so that you can read them offline.',
  removeDownloads: 'Remove downloads',
  removeDownloadsTitle: 'Remove all downloads?',
  removeDownloadsText:
    'The attachments stay in your archive. You will need a connection to open them again.',
  downloadsRemoved: 'Downloads removed',

  exportArchive: 'Export my archive',
  diagnostics: 'Share usage data',
  diagnosticsHint:
    'Counts which features are used and which errors occur. It says nothing about you or your letters.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    'Your letters are removed from this phone and stay in your archive. To sign in again, you need an e-mail code and your PIN.',
  signOutAnyway: 'Sign out anyway',
  unsentTitle: 'This will be lost',
  unsentMessages_one: '1 letter that has not been sent',
  unsentMessages_other: '{{count}} letters that have not been sent',
  unsentDrafts_one: '1 draft',
  unsentDrafts_other: '{{count}} drafts',
  unsentChanges_one: '1 change that is only on this phone',
  unsentChanges_other: '{{count}} changes that are only on this phone',

  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteText_zero:
    'All organizations are unlinked now. Your profile and your archive are erased within 30 days. This can’t be undone.',
  deleteText_one:
    'All organizations are unlinked now. Your letter and your profile are erased within 30 days. This can’t be undone.',
  deleteText_other:
    'All organizations are unlinked now. Your {{count, number}} letters and your profile are erased within 30 days. This can’t be undone.',
  exportFirst: 'Export my archive first',
  deleteConfirmation: 'Type {{word}} to confirm',
  deleteOffline:
    'Siegelpost can’t be reached, so nothing has been deleted. Check your connection and try again.',
  deleteUnconfirmed:
    'The connection was lost, so the deletion is not confirmed. If it went through, you will be signed out as soon as you are online.',
  accountDeleted: 'Your account has been deleted',
}
