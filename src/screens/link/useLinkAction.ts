import { useState } from 'react'

import { useAsyncAction } from '@/hooks/useAsyncAction'
import { getPlatform } from '@/platform'
import { reportError } from '@/services/diagnostics/reportError'
import { describeLinkFailure, type LinkFailure } from '@/services/organizations/linkFailure'

type LinkAction = {
  runAction: () => void
  isPending: boolean
  failure: LinkFailure | null
  clearFailure: () => void
}

/** Runs one step of linking at a time, and keeps the explanation of its failure. */
export function useLinkAction(action: () => Promise<unknown>): LinkAction {
  const [failure, setFailure] = useState<LinkFailure | null>(null)
  const clearFailure = (): void => setFailure(null)

  const asyncAction = useAsyncAction(async () => {
    clearFailure()
    try {
      await action()
    } catch (error) {
      reportError(error)
      getPlatform().haptics.signalError()
      setFailure(describeLinkFailure(error))
    }
  })

  return { ...asyncAction, failure, clearFailure }
}
