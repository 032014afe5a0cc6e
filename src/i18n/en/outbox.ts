export const outbox = {
  title: 'Outbox',
  drafts: 'Drafts',
  emptyTitle: 'Nothing sent yet',
  emptyText: 'Scan a document or attach a file. Every letter gets a proof of delivery.',

  draft: 'Draft',
  noRecipient: 'No recipient yet',
  noSubject: 'No subject',
  earlierVersionChip: 'Earlier version delivered',
  earlierVersionNotice:
    'An earlier version of your letter was already delivered. Your edit is kept as a draft.',

  statuses: { queued: 'Queued', uploading: 'Uploading', failed: 'Failed' },
  uploadingPercent: 'Uploading · {{percent}}%',
  waitingForNetwork: 'Will be sent as soon as you are online.',
  relinked: 'The organization is linked again. You can send the letter now.',
  retryScheduled: '{{reason}} Siegelpost tries again shortly.',
  failures: {
    interrupted: 'The upload was interrupted. Your letter is saved on this phone.',
    blocked:
      'The letter was refused on its way to Siegelpost. Try another network or smaller files.',
    connectionRevoked:
      'This organization is no longer linked. Link it again to send the letter. You can still open and share its files.',
    fileAltered:
      '“{{fileName}}” was damaged on this phone and has not been sent. Edit the letter and attach the file again.',
    unexpected:
      'The letter could not be prepared for sending. Check that this phone has free storage.',
  },

  discardTitle: 'Discard this letter?',
  discardDraftTitle: 'Discard this draft?',
  discardTexts: {
    notDelivered: 'It has not been sent. Its text and attachments are removed from Siegelpost.',
    unknown:
      'This letter may already have arrived, and discarding can’t recall it. If it did arrive, it will appear under Sent.',
    delivered: 'Only this draft is removed. The earlier version stays delivered.',
  },

  deliveredTitle: 'Your letter was delivered',
  deliveredText: 'You’ll find it under Sent, with its proof of delivery.',
  showMessage: 'Show letter',
  editKept: 'Your edit has not been sent. It is kept as a draft.',
  missingTitle: 'This letter has left the Outbox',
}
