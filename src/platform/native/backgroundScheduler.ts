import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { BackgroundScheduler } from '../push'

const SYNC_TASK_NAME = 'mailbox-sync'
/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MIN_SYNC_INTERVAL_MINUTES = 15

/** Must be called at module scope: a background launch renders no component. */
export function defineBackgroundSyncTask(run: () => Promise<void>): void {
  defineTask(SYNC_TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  )
}

export const backgroundScheduler: BackgroundScheduler = {
  scheduleSync: () =>
    registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MIN_SYNC_INTERVAL_MINUTES }),
  cancelSync: () => unregisterTaskAsync(SYNC_TASK_NAME),
}
