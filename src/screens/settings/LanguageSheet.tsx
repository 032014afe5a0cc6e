import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet } from '@/components/BottomSheet'
import { RadioRow } from '@/components/RadioRow'
import { Text } from '@/components/Text'
import { getLanguage, type Language } from '@/i18n'
import { updateProfile } from '@/services/settings/profile'

const LANGUAGES: Language[] = ['de', 'en']

/** Offers each language under its own name, and applies the choice at once. */
export function LanguageSheet({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation()

  function selectLanguage(locale: Language): void {
    if (locale !== getLanguage()) updateProfile({ locale })
    onDismiss()
  }

  return (
    <BottomSheet isVisible title={t('settings.language')} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={t('settings.languageName', { lng: language })}
            isSelected={language === getLanguage()}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </View>
      <Text variant="caption" tone="muted" className="px-3.5 pt-2">
        {t('settings.languageHint')}
      </Text>
    </BottomSheet>
  )
}
