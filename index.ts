import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from './src/App'
import { defineBackgroundSyncTask, nativePlatform } from './src/platform/native'
import { runBackgroundSync } from './src/services/push/backgroundSync'

// The system can start the process for this task alone, without mounting the app.
defineBackgroundSyncTask(() => runBackgroundSync(nativePlatform))

registerRootComponent(() => createElement(App, { platform: nativePlatform }))
