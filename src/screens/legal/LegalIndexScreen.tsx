import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { Screen } from '@/components/Screen'
import type { ScreenProps } from '@/navigation/routes'

const DOCUMENTS = [
  { name: 'terms', icon: 'file-document-outline' },
  { name: 'privacy', icon: 'shield-account-outline' },
  { name: 'imprint', icon: 'office-building-outline' },
] as const

/** Lists the operator's legal texts. */
export function LegalIndexScreen({ navigation }: ScreenProps<'LegalIndex'>): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('legal.title')} onBack={() => navigation.goBack()}>
      <CardList>
        {DOCUMENTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`legal.${name}`)}
            onPress={() => navigation.navigate('LegalDocument', { document: name })}
          />
        ))}
      </CardList>
    </Screen>
  )
}
