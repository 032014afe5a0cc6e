import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardList } from '@/components/CardList'
import { ListRow } from '@/components/ListRow'
import { SectionHeader } from '@/components/SectionHeader'
import { savePreferences, usePreferencesStore } from '@/store/preferencesStore'

import { ToggleRow } from './ToggleRow'

/** Feedback, the legal texts and the switch for usage and diagnostic events. */
export function HelpSection(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const preferences = usePreferencesStore()

  return (
    <>
      <SectionHeader title={t('settings.helpSection')} />
      <CardList>
        <ListRow
          icon="message-text-outline"
          title={t('feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          icon="scale-balance"
          title={t('legal.title')}
          onPress={() => navigation.navigate('LegalIndex')}
        />
        <ToggleRow
          icon="chart-box-outline"
          title={t('settings.diagnostics')}
          hint={t('settings.diagnosticsHint')}
          value={preferences.isDiagnosticsEnabled}
          onValueChange={(isDiagnosticsEnabled) =>
            savePreferences({ ...preferences, isDiagnosticsEnabled })
          }
        />
      </CardList>
    </>
  )
}
