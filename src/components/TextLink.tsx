import type { PropsWithChildren, ReactNode } from 'react'

import { Text } from './Text'

type Props = PropsWithChildren<{ onPress: () => void }>

/** An underlined link inside body text. */
export function TextLink({ children, onPress }: Props): ReactNode {
  return (
    <Text role="link" weight="semibold" tone="primary" className="underline" onPress={onPress}>
      {children}
    </Text>
  )
}
