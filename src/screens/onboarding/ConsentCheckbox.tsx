import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactNode } from 'react'
import { Trans, useTranslation } from 'react-i18next'

import { CheckboxRow } from '@/components/CheckboxRow'
import { TextLink } from '@/components/TextLink'

/** The consent to the terms, with links to the texts. */
export function ConsentCheckbox(
  props: Omit<ComponentProps<typeof CheckboxRow>, 'label'>,
): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const links = {
    terms: <TextLink onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })} />,
    privacy: (
      <TextLink onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })} />
    ),
  }
  return (
    <CheckboxRow label={t('onboarding.consentLabel')} {...props}>
      <Trans t={t} i18nKey="onboarding.consent" components={links} />
    </CheckboxRow>
  )
}
