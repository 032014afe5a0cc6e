import type { feedback as english } from '../en/feedback'

export const feedback: typeof english = {
  title: 'Feedback',
  categoryLabel: 'Worum geht es?',
  categories: { question: 'Frage', idea: 'Idee', problem: 'Problem' },
  textLabel: 'Ihre Nachricht',
  textHint: 'Wir antworten an {{email}}. Bitte nennen Sie keine Inhalte Ihrer Briefe.',
  tooShort: 'Bitte schreiben Sie mindestens {{count}} Zeichen.',
  tooLong: 'Bitte kürzen Sie Ihre Nachricht auf 2.000 Zeichen.',
  send: 'Feedback senden',
  thanksTitle: 'Vielen Dank!',
  thanksText: 'Wir lesen jede Nachricht und beantworten Fragen per E-Mail.',
  thanksOfflineText: 'Ihre Nachricht ist gespeichert und wird gesendet, sobald Sie online sind.',
}
