import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import type { Haptics } from '../system'

export const haptics: Haptics = {
  signalSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  signalError: () => void notificationAsync(NotificationFeedbackType.Error),
}
