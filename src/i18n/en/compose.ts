export const compose = {
  title: 'New letter',
  replyTitle: 'Reply',
  replySubject: 'Re: {{subject}}',
  send: 'Send',

  recipient: 'To',
  chooseRecipient: 'Choose an organization',
  recipientRevoked: 'This organization is no longer linked. Link it again to send this letter.',
  linkOrganization: 'Link organization',
  noRecipientTitle: 'Link an organization first',
  noRecipientText:
    'You can write to every organization that you have linked with its invitation code.',

  attachments: 'Attachments',
  scan: 'Scan',
  files: 'Files',
  photos: 'Photos',
  attachmentHint: 'PDF, JPEG or PNG · up to {{maxFileCount}} files of {{maxFileSize}} each',
  pagesAndSize_one: '{{count}} page · {{size}}',
  pagesAndSize_other: '{{count}} pages · {{size}}',
  fileCount: '{{fileCount}} of {{maxFileCount}} files',
  totalSize: '{{size}} of {{maxSize}}',
  totalSizeLabel: 'Total size',
  removeAttachment: 'Remove {{fileName}}',
  defaultFileName: 'Attachment',

  subject: 'Subject',
  body: 'Note (optional)',
  attachBody: 'Attach my note as a PDF',
  attachBodyTitle: 'A letter needs an attachment',
  attachBodyText:
    'Siegelpost can turn your note into a PDF. You can look at it before you send it.',
  bodyFileName: 'Note.pdf',

  draftSaved: 'Draft saved. You’ll find it under Sent.',
  resumeTitle: 'You have an unfinished letter',
  resume: 'Continue draft',
  discardDraft: 'Discard draft',

  earlierVersionTitle: 'An earlier version was delivered',
  earlierVersionText: 'This draft has not been sent. Sending it makes a second letter.',
  showEarlierVersion: 'Show delivered letter',
  secondMessageTitle: 'Send a second letter?',
  secondMessageText:
    'The earlier version has already been delivered and can’t be recalled. This one arrives in addition.',
  sendSecondMessage: 'Send second letter',

  previewAltered: 'This file was damaged on this phone. Please attach it again.',

  errors: {
    recipientRequired: 'Please choose who receives this letter.',
    attachmentRequired: 'Please attach at least one scan, file or photo.',
    subjectRequired: 'Please enter a subject.',
    tooLong: 'Please shorten this to {{limit}} characters.',
  },
  rejections: {
    unsupportedType: '“{{fileName}}” can’t be attached. Only PDF, JPEG and PNG files are allowed.',
    unreadableImage: '“{{fileName}}” can’t be read. Please choose a PDF, JPEG or PNG file.',
    fileTooLarge: '“{{fileName}}” is too large. A file can be at most {{maxFileSize}}.',
    messageTooLarge:
      '“{{fileName}}” doesn’t fit. All files together can be at most {{maxMessageSize}}.',
    tooManyFiles:
      'A letter holds at most {{maxFileCount}} files. Please send the rest in another letter.',
  },
}
