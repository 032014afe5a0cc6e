import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getPlatform } from '@/platform'
import type { DocumentLink } from '@/services/attachments/documentLinks'
import { showError } from '@/services/toasts'

import { ConfirmDialog } from '../ConfirmDialog'
import { Text } from '../Text'

type Props = { link: DocumentLink; onDismiss: () => void }

/** Shows where a link in a PDF leads, and opens it only on confirmation. */
export function LinkDialog({ link, onDismiss }: Props): ReactNode {
  const { t } = useTranslation()

  function openLink(): void {
    onDismiss()
    getPlatform().links.openUrl(link.url).catch(showError)
  }

  return (
    <ConfirmDialog
      isVisible
      icon="open-in-new"
      title={t(`viewer.links.${link.kind}.title`)}
      text={t('viewer.linkText')}
      confirmLabel={t(`viewer.links.${link.kind}.confirm`)}
      onConfirm={openLink}
      onDismiss={onDismiss}
    >
      <View className="gap-0.5 rounded-input bg-inset p-3">
        <Text weight="semibold" className="text-center">
          {link.target}
        </Text>
        {link.kind === 'website' && (
          <Text variant="caption" tone="muted" numberOfLines={3} className="text-center">
            {link.url}
          </Text>
        )}
      </View>
    </ConfirmDialog>
  )
}
