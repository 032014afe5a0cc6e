import { type ReactElement, useState } from 'react'

import type { DeviceAuthenticator } from '@/platform/biometrics'
import type { PermissionStatus } from '@/platform/permissions'

import { previewControls } from '../browser/previewControls'
import { usePreviewStore } from '../browser/previewStore'
import { type Choice, ChoiceRow } from './ChoiceRow'
import { PanelSection } from './PanelSection'
import { SwitchRow } from './SwitchRow'
import { TextRow } from './TextRow'

/** Fits in a QR code even at three UTF-8 bytes a character. */
const MAX_QR_TEXT_LENGTH = 500

const PERMISSION_CHOICES: Choice<PermissionStatus>[] = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
]

const AUTHENTICATOR_CHOICES: Choice<DeviceAuthenticator>[] = [
  { value: 'none', label: 'None' },
  { value: 'passcode', label: 'Code' },
  { value: 'fingerprint', label: 'Finger' },
  { value: 'face', label: 'Face' },
]

/** Controls the simulated phone's network, permissions, camera and storage. */
export function DeviceSection(): ReactElement {
  const state = usePreviewStore()
  const [linkUrl, setLinkUrl] = useState('siegelpost://link/')
  const [alteredFileCount, setAlteredFileCount] = useState<number | null>(null)

  return (
    <PanelSection title="Device">
      <SwitchRow
        label="Offline"
        isOn={state.isOfflineForced}
        onChange={(isOn) => previewControls.setConnected(!isOn)}
      />
      <SwitchRow
        label="Failing uploads"
        isOn={state.areUploadsFailing}
        onChange={previewControls.setUploadsFailing}
      />
      <SwitchRow
        label="Slow transfers"
        isOn={state.areTransfersSlow}
        onChange={previewControls.setTransfersSlow}
      />
      <SwitchRow
        label="App in the background"
        isOn={state.isBackgroundForced}
        onChange={(isOn) => previewControls.setForeground(!isOn)}
      />
      <ChoiceRow
        label="Camera"
        choices={PERMISSION_CHOICES}
        value={state.cameraPermission}
        onChange={previewControls.setCameraPermission}
      />
      <ChoiceRow
        label="Notifications"
        choices={PERMISSION_CHOICES}
        value={state.notificationPermission}
        onChange={previewControls.setNotificationPermission}
      />
      <ChoiceRow
        label="Screen lock"
        choices={AUTHENTICATOR_CHOICES}
        value={state.authenticator}
        onChange={previewControls.setAuthenticator}
      />
      <SwitchRow
        label="Screen lock recognizes the owner"
        isOn={state.isOwnerRecognized}
        onChange={previewControls.setBiometricsResult}
      />
      <TextRow
        label="Text of the QR code in front of the camera"
        maxLength={MAX_QR_TEXT_LENGTH}
        value={state.qrText ?? ''}
        onChange={(text) => previewControls.setQrText(text || null)}
      />
      <TextRow label="Deep link" value={linkUrl} onChange={setLinkUrl}>
        <button className="panel-button" onClick={() => previewControls.openLink(linkUrl.trim())}>
          Open link
        </button>
      </TextRow>
      <div className="panel-row">
        <div>
          Stored files
          <p role="status">
            {alteredFileCount === null
              ? 'Change one byte in each'
              : `Files altered: ${alteredFileCount}`}
          </p>
        </div>
        <button
          className="panel-button"
          onClick={() => setAlteredFileCount(previewControls.alterStoredFiles())}
        >
          Alter files
        </button>
      </div>
    </PanelSection>
  )
}
