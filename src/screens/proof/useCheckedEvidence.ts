import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import type { Message } from '@/sdk/generated/client'
import { reportError } from '@/services/diagnostics/reportError'
import { checkEvidence, type EvidenceChecks } from '@/services/receipts/checks'
import { loadEvidence } from '@/services/receipts/loadEvidence'
import { selectIsOffline, useConnectivityStore } from '@/store/connectivityStore'
import { evidenceStore, type Evidence } from '@/store/evidenceStore'
import { syncedMessageStore } from '@/store/syncedStores'

/** The evidence stays with its checks, so that no result is shown beside receipts it did not cover. */
export type CheckedEvidence = { evidence: Evidence; checks: EvidenceChecks }

type EvidenceState = {
  result: CheckedEvidence | null
  loadError: Error | null
  reloadEvidence: () => Promise<unknown>
}

/** Checks the stored evidence at once, and again whenever the server has supplied a newer one. */
export function useCheckedEvidence(message: Message): EvidenceState {
  const { id } = message
  const evidence = evidenceStore.useStore((state) => state.records.get(id))
  const serverStatus = syncedMessageStore.useStore((state) => state.records.get(id)?.status)
  const isOffline = useConnectivityStore(selectIsOffline)
  const [result, setResult] = useState<CheckedEvidence | null>(null)
  const { error, refetch } = useQuery({
    queryKey: ['evidence', id, serverStatus],
    queryFn: () => loadEvidence(id),
    enabled: !isOffline,
  })

  useEffect(() => {
    if (!evidence) return
    let isCurrent = true
    checkEvidence(message, evidence).then((checks) => {
      if (isCurrent) setResult({ evidence, checks })
    }, reportError)
    return () => {
      isCurrent = false
    }
  }, [message, evidence])

  return { result, loadError: error, reloadEvidence: () => refetch() }
}
