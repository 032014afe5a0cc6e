export const message = {
  title: 'Letter',
  reply: 'Reply',
  unlinked:
    'You are no longer linked to this organization. You can read this letter, but not reply.',
  markDone: 'Mark as done',
  markedDone: 'Marked as done',
  markOpen: 'Mark as still to answer',
  showOrganization: 'Show organization',
  delete: 'Delete from my archive',
  deleteDetail: 'The organization keeps its copy.',

  conversation: 'Conversation',
  inReplyTo: 'In reply to',
  replies: { outbound: 'Your reply', inbound: 'Their reply' },
  notSentYet: 'Not sent yet',

  deliveredAt: 'Delivered {{time}}',
  readAt: 'Read {{time}}',

  download: 'Download for offline use',
  downloadFile: 'Download {{fileName}}',
  cancelDownload: 'Cancel download of {{fileName}}',
  downloaded: 'This letter is now available offline',
  removeDownload: 'Remove download',
  downloadRemoved: 'Download removed. The letter stays in your archive.',

  share: 'Share or export',
  shareText: 'Letter text',
  shareTextDetail: 'As a PDF',
  shareEvidence: 'Everything, with proof of delivery',
  shareEvidenceDetail: 'As a ZIP file',

  notSyncedTitle: 'This letter is not on this phone yet',
  notSyncedText: 'It opens as soon as you are online again.',
  deletedTitle: 'This letter is no longer in your archive',
  deletedText: 'It may have been deleted on this or another device.',
  openInbox: 'Go to Inbox',
}
