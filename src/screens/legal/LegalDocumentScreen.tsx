import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/Card'
import { QueryFallback } from '@/components/QueryFallback'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'
import { api } from '@/sdk/api'

import { MarkdownText } from './MarkdownText'
import { TextSkeleton } from './TextSkeleton'

/** The document's own title would repeat the header's. */
const LEADING_TITLE_PATTERN = /^\s*# .*/

/** Shows the terms, the privacy notice or the imprint in the app's language. */
export function LegalDocumentScreen({
  navigation,
  route,
}: ScreenProps<'LegalDocument'>): ReactNode {
  const { t, i18n } = useTranslation()
  const documentName = route.params.document
  const query = useQuery({
    queryKey: ['legalDocument', documentName, i18n.language],
    queryFn: () => api.getLegalDocument(documentName),
  })

  return (
    <Screen title={t(`legal.${documentName}`)} onBack={() => navigation.goBack()}>
      {query.data ? (
        <Card variant="panel">
          <MarkdownText markdown={query.data.markdown.replace(LEADING_TITLE_PATTERN, '')} />
        </Card>
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('legal.errorTitle')}
          skeleton={<TextSkeleton />}
        />
      )}
    </Screen>
  )
}
