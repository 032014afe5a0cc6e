import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { shadows } from '@/config/layout'

import { Button, type ButtonProps } from './Button'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextInput } from './TextInput'

type Props = {
  /** The placeholder, and the name for screen readers. */
  label: string
  value: string
  onChangeText: (text: string) => void
  /** A text button at the right end, such as a date filter. It wraps when space is short. */
  action?: ButtonProps
}

/** A pill-shaped search input with a clear button. */
export function SearchField({ label, value, onChangeText, action }: Props): ReactNode {
  const { t } = useTranslation()

  return (
    <View
      className="flex-row flex-wrap items-center rounded-3xl bg-surface px-0.5"
      style={shadows.card}
    >
      <View className="grow basis-40 flex-row items-center pl-4">
        <Icon name="magnify" tone="muted" />
        <TextInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="min-h-12 w-0 grow py-2 pl-3"
        />
        {value !== '' && (
          <IconButton
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  )
}
