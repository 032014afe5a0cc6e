export const notifications = {
  newMessage: 'You have a new letter.',
  sendFailedTitle: 'A letter was not sent',
  sendFailedText: 'It is saved in your Outbox. Tap to see why.',
}
