import type { notifications as english } from '../en/notifications'

export const notifications: typeof english = {
  newMessage: 'Sie haben einen neuen Brief.',
  sendFailedTitle: 'Ein Brief wurde nicht gesendet',
  sendFailedText: 'Er liegt noch im Postausgang. Dort sehen Sie den Grund.',
}
