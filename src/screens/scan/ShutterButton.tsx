import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Spinner } from '@/components/Spinner'

type Props = { isBusy: boolean; isDisabled: boolean; onPress: () => void }

/** The round button that photographs a page. */
export function ShutterButton({ isBusy, isDisabled, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={t('scan.takePhoto')}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`h-[72px] w-[72px] rounded-full border-4 border-white p-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress()}
    >
      <View aria-hidden className="flex-1 items-center justify-center rounded-full bg-white">
        {isBusy && <Spinner tone="brand" />}
      </View>
    </Pressable>
  )
}
