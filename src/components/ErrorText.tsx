import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/useAnnouncement'

import { Text } from './Text'

type Props = { message: string | null | undefined; className?: string }

/** An inline error that the screen reader announces. Renders nothing without a message. */
export function ErrorText({ message, className }: Props): ReactNode {
  useAnnouncement(message)
  if (!message) return null

  return (
    <Text role="alert" variant="caption" weight="medium" tone="danger" className={className}>
      {message}
    </Text>
  )
}
