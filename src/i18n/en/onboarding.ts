export const onboarding = {
  title: 'Your mailbox',
  profileTitle: 'How should we address you?',
  profileText: 'Organizations that you link see this name.',
  displayName: 'Display name',
  contactEmail: 'Contact e-mail',
  nameRequired: 'Please enter your name.',
  nameTooLong: 'Use at most {{limit}} characters.',
  consent:
    'I accept the <terms>terms of use</terms> and have read the <privacy>privacy notice</privacy>.',
  consentLabel: 'I accept the terms of use and have read the privacy notice.',
  consentRequired: 'Please accept the terms to continue.',
  newMailboxHint:
    'This creates a new mailbox for {{email}}. Already have one under another address?',

  pinTitle: 'Choose a PIN',
  pinAlreadySet: 'The PIN that you chose earlier was saved after all. Please enter that one.',

  notificationsTitle: 'Know when a letter arrives',
  notificationsText:
    'A notification names only the sender, never the subject or content. You can change this in Settings.',
  enableNotifications: 'Turn on notifications',
  skipNotifications: 'Not now',
}
