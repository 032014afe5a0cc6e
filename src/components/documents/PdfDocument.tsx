import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getPlatform } from '@/platform'
import type { PdfLoadFailure } from '@/platform/pdf'
import { parseDocumentLink, type DocumentLink } from '@/services/attachments/documentLinks'
import { showToast } from '@/services/toasts'

import type { Action } from '../ButtonBase'
import { DocumentState } from './DocumentState'
import { LinkDialog } from './LinkDialog'
import { PageIndicator, type PagePosition } from './PageIndicator'
import { PasswordDialog } from './PasswordDialog'

type Props = { uri: string; shareAction: Action; onUnreadable: () => void }

/** A PDF with its page indicator, password prompt and link confirmation. */
export function PdfDocument({ uri, shareAction, onUnreadable }: Props): ReactNode {
  const { t } = useTranslation()
  const { PdfView } = getPlatform()
  const [position, setPosition] = useState<PagePosition | null>(null)
  const [link, setLink] = useState<DocumentLink | null>(null)
  const [password, setPassword] = useState<string>()
  const [passwordPrompt, setPasswordPrompt] = useState<'open' | 'dismissed' | null>(null)

  function handleFailure(failure: PdfLoadFailure): void {
    if (failure === 'passwordRequired') setPasswordPrompt('open')
    else onUnreadable()
  }

  function handleLinkPress(url: string): void {
    const pressedLink = parseDocumentLink(url)
    if (pressedLink) setLink(pressedLink)
    else showToast({ type: 'info', text: t('viewer.unsupportedLink') })
  }

  function applyPassword(enteredPassword: string): void {
    setPassword(enteredPassword)
    setPasswordPrompt(null)
  }

  if (passwordPrompt === 'dismissed') {
    return (
      <DocumentState
        icon="file-lock-outline"
        title={t('viewer.protectedTitle')}
        text={t('viewer.protectedText')}
        primaryAction={{
          label: t('viewer.enterPassword'),
          onPress: () => setPasswordPrompt('open'),
        }}
        secondaryAction={shareAction}
      />
    )
  }

  return (
    <View className="flex-1 bg-viewer">
      {passwordPrompt === 'open' ? (
        <PasswordDialog
          rejectedPassword={password}
          onSubmit={applyPassword}
          onDismiss={() => setPasswordPrompt('dismissed')}
        />
      ) : (
        <PdfView
          uri={uri}
          password={password}
          onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onFailure={handleFailure}
          onLinkPress={handleLinkPress}
        />
      )}
      {position && <PageIndicator {...position} />}
      {link && <LinkDialog link={link} onDismiss={() => setLink(null)} />}
    </View>
  )
}
