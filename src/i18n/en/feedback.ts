export const feedback = {
  title: 'Feedback',
  categoryLabel: 'What is it about?',
  categories: { question: 'Question', idea: 'Idea', problem: 'Problem' },
  textLabel: 'Your message',
  textHint: 'We answer to {{email}}. Please leave out the content of your letters.',
  tooShort: 'Please write at least {{count}} characters.',
  tooLong: 'Please shorten your message to 2,000 characters.',
  send: 'Send feedback',
  thanksTitle: 'Thank you!',
  thanksText: 'We read every message and answer questions by e-mail.',
  thanksOfflineText: 'Your message is saved and will be sent as soon as you are online.',
}
