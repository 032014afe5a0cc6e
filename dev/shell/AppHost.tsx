import { type ComponentType, type ReactElement, useEffect, useState } from 'react'
import { createPortal } from 'react-dom'

import type { Platform } from '@/platform'

import { createBrowserPlatform } from '../browser'
import { previewControls } from '../browser/previewControls'
import { DevPanel } from '../panel/DevPanel'
import { NotificationBanner } from './NotificationBanner'
import { PanelDrawer } from './PanelDrawer'
import { PANEL_SLOT_ID } from './WideLayout'

type Props = { App: ComponentType<{ platform: Platform }> }

/** Exists only when this page is loaded in the phone frame. */
const panelSlot = window.frameElement?.ownerDocument.getElementById(PANEL_SLOT_ID)

/** Runs the app on the browser fakes, together with the dev panel, which shares its modules. */
export function AppHost({ App }: Props): ReactElement | null {
  const [platform, setPlatform] = useState<Platform | null>(null)

  useEffect(() => {
    // A reload of the frame alone would leave this panel behind in the outer page.
    window.onpagehide = ({ persisted }) => {
      if (!persisted) panelSlot?.replaceChildren()
    }
    document.body.classList.toggle('in-phone-frame', Boolean(panelSlot))
    void createBrowserPlatform().then((browserPlatform) => {
      window.previewControls = previewControls
      if (panelSlot) window.parent.previewControls = previewControls
      setPlatform(browserPlatform)
    })
  }, [])

  if (!platform) return null
  return (
    <>
      <App platform={platform} />
      <NotificationBanner />
      {panelSlot ? createPortal(<DevPanel />, panelSlot) : <PanelDrawer />}
    </>
  )
}
