import * as Linking from 'expo-linking'

import type { Links } from '../system'

export const links: Links = {
  onOpen(handler) {
    const consumeUrl = (url: string): void => {
      // The native module keeps the last URL, which a later subscriber would receive again.
      Linking.clearInitialURL()
      handler(url)
    }
    const subscription = Linking.addEventListener('url', ({ url }) => consumeUrl(url))
    const launchUrl = Linking.getLinkingURL()
    if (launchUrl) consumeUrl(launchUrl)
    return () => subscription.remove()
  },

  async openUrl(url) {
    await Linking.openURL(url)
  },

  openSystemSettings: Linking.openSettings,
}
