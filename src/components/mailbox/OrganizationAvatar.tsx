import { skipToken, useQuery } from '@tanstack/react-query'
import type { ComponentProps, ReactNode } from 'react'

import type { Organization } from '@/sdk/generated/client'
import { downloadLogo } from '@/services/organizations/logos'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { logoStore } from '@/store/logoStore'

import { Avatar } from '../Avatar'

type Props = Pick<ComponentProps<typeof Avatar>, 'size' | 'isInactive'> & {
  organization: Organization
}

/** An organization's logo, downloaded once and kept for offline use; its initials until then. */
export function OrganizationAvatar({ organization, ...avatarProps }: Props): ReactNode {
  const { id, name, category, logoPath } = organization
  const logo = logoStore.useStore((state) => state.records.get(id))
  const isOffline = useConnectivityStore(selectIsOffline)
  const needsDownload = logoPath !== null && logoPath !== logo?.logoPath && !isOffline
  useQuery({
    queryKey: ['logo', logoPath],
    queryFn: needsDownload ? () => downloadLogo(id, logoPath) : skipToken,
    notifyOnChangeProps: [],
  })

  const source = logoPath && logo ? { uri: logo.dataUri } : null
  return <Avatar name={name} category={category} source={source} {...avatarProps} />
}
