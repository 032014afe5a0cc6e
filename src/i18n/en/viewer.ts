export const viewer = {
  title: 'Attachment',
  verified: 'Verified',
  verifiedText: 'Verified · unchanged since it was sent',
  altered: 'Altered',
  alteredText: 'This file differs from the one that was sent.',
  downloadAgain: 'Download again',
  page: 'Page {{pageNumber, number}} of {{pageCount, number}}',

  downloading: 'Downloading',
  progress: '{{completed}} of {{total}}',
  notDownloaded: 'Not downloaded',
  notDownloadedText: 'This file is not on this phone yet. It opens as soon as you are online.',
  downloadFailedTitle: 'The download did not finish',

  openFailedTitle: 'The file could not be opened',
  openFailedText: 'Check that this phone has free storage, then try again.',
  unreadableTitle: 'This file can’t be shown',
  unreadableText: 'It is incomplete or damaged. Another app may be able to open it.',
  shareFile: 'Share file',

  protectedTitle: 'This PDF has a password',
  protectedText: 'Whoever made the file chose the password. It is not your Siegelpost PIN.',
  enterPassword: 'Enter password',
  password: 'Password',
  showPassword: 'Show password',
  wrongPassword: 'That password is not correct.',
  open: 'Open',

  links: {
    website: { title: 'Open this website?', confirm: 'Open in browser' },
    email: { title: 'Write to this address?', confirm: 'Open e-mail app' },
    phone: { title: 'Call this number?', confirm: 'Call' },
  },
  linkText: 'This link leads out of Siegelpost. Never enter your PIN or a sign-in code there.',
  unsupportedLink: 'Siegelpost does not open this kind of link.',
}
