import { type ComponentType, type ReactElement, useEffect } from 'react'

import type { Platform } from '@/platform'

import { AppHost } from './AppHost'
import { WideLayout } from './WideLayout'

import './shell.css'

const wideWindowQuery = window.matchMedia('(min-width: 820px)')

type Props = { App: ComponentType<{ platform: Platform }> }

/**
 * Shows the app, or on a wide window a phone frame that loads this page again. The iframe gives
 * the app a phone-sized window, which menus, modals and `useWindowDimensions` measure.
 */
export function PreviewRoot({ App }: Props): ReactElement {
  // The app's services run once per page load, so it cannot move into or out of the frame.
  useEffect(() => {
    wideWindowQuery.onchange = () => window.location.reload()
  }, [])

  return wideWindowQuery.matches ? <WideLayout /> : <AppHost App={App} />
}
