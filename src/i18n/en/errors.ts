export const errors = {
  unreachable: 'Siegelpost can’t be reached. Check your connection and try again.',
  refused: 'The request was refused on its way to Siegelpost. Try again on another network.',
  unexpected: 'Something went wrong. Please try again.',
  invalidCharacter: 'This text contains an invisible character that can’t be sent.',
  crashTitle: 'Something went wrong',
  crashText: 'Your letters and drafts are safe. Please try again.',
  startupTitle: 'Your mailbox could not be opened',
  startupText:
    'This phone’s secure storage did not answer. Nothing has been deleted. Try again, or restart your phone.',
}
