import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { ReactElement } from 'react'

export const PANEL_SLOT_ID = 'panel-slot'

const STATUS_ICONS = ['signal', 'wifi', 'battery'] as const

/** The phone frame, and the slot into which the framed page renders the dev panel. */
export function WideLayout(): ReactElement {
  return (
    <div className="wide-layout">
      <main className="phone">
        <iframe title="Siegelpost" name="phone" src={window.location.pathname} />
        <div className="phone-status-bar" aria-hidden>
          <span>9:41</span>
          {STATUS_ICONS.map((name) => (
            <MaterialCommunityIcons key={name} name={name} size={16} color="white" />
          ))}
        </div>
        <div className="phone-home-indicator" />
      </main>
      <aside id={PANEL_SLOT_ID} aria-label="Dev panel" />
    </div>
  )
}
