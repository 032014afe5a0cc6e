import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Text } from '@/components/Text'
import { i18n } from '@/i18n'
import { decodeReceipt } from '@/services/receipts/signatures'
import type { Evidence } from '@/store/evidenceStore'

type Detail = { label: string; value: string | undefined }

function listDetails({ id, receipts }: Evidence): Detail[] {
  const decodedReceipts = receipts.flatMap((receipt) => decodeReceipt(receipt) ?? [])
  const claims = decodedReceipts[0]?.claims
  const keyIds = new Set(decodedReceipts.map(({ keyId }) => keyId))
  const details: Detail[] = [
    { label: i18n.t('proof.messageId'), value: id },
    ...receipts.map(({ kind, payloadHash }) => ({
      label: i18n.t(`proof.receiptHash.${kind}`),
      value: payloadHash,
    })),
    { label: i18n.t('proof.bodyHash'), value: claims?.bodySha256 },
    ...(claims?.attachments ?? []).map(({ fileName, sha256 }) => ({
      label: i18n.t('proof.fileHash', { fileName }),
      value: sha256,
    })),
    { label: i18n.t('proof.issuer'), value: claims?.iss },
    { label: i18n.t('proof.keyId'), value: [...keyIds].join('\n') },
  ]
  return details.filter(({ value }) => value)
}

/** The ids, hashes and keys of the receipts, collapsed at first. */
export function TechnicalDetails({ evidence }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)

  return (
    <>
      <ListRow
        title={t('proof.details')}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-2 px-3.5 pb-3.5">
          {listDetails(evidence).map(({ label, value }, index) => (
            <View key={index} className="gap-0.5 rounded-input bg-inset px-3 py-2">
              <Text variant="small" tone="muted">
                {label}
              </Text>
              <Text variant="caption" selectable style={{ fontVariant: ['tabular-nums'] }}>
                {value}
              </Text>
            </View>
          ))}
          <Text variant="caption" tone="muted">
            {t('proof.detailsNote')}
          </Text>
        </View>
      )}
    </>
  )
}
