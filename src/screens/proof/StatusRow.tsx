import type { ReactNode } from 'react'

import type { IconName } from '@/components/Icon'
import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/ListRow'

export type StatusRowProps = {
  icon: IconName
  tone: 'success' | 'danger' | 'neutral'
  title: string
  text: string
}

/** One event of the timeline, or the result of one check. */
export function StatusRow({ icon, tone, title, text }: StatusRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} shape="circle" size={32} />}
      title={title}
      subtitle={text}
      tone={tone === 'danger' ? 'danger' : undefined}
    />
  )
}
