import { useEffect, useRef, useState } from 'react'

import { showError } from '@/services/toasts'

type CancellableAction = {
  /** Cancels the previous action. A failure is shown as a toast. */
  runAction: (action: (signal: AbortSignal) => Promise<unknown>) => void
  cancelAction: () => void
  isPending: boolean
}

/** Runs one action at a time and aborts it on unmount, so that no share sheet opens later. */
export function useCancellableAction(): CancellableAction {
  const controllerRef = useRef<AbortController>(null)
  const [isPending, setIsPending] = useState(false)
  useEffect(() => () => controllerRef.current?.abort(), [])

  function cancelAction(): void {
    controllerRef.current?.abort()
    setIsPending(false)
  }

  function runAction(action: (signal: AbortSignal) => Promise<unknown>): void {
    controllerRef.current?.abort()
    const controller = new AbortController()
    controllerRef.current = controller
    setIsPending(true)
    void action(controller.signal)
      .catch(showError)
      .finally(() => {
        if (controllerRef.current === controller) setIsPending(false)
      })
  }

  return { runAction, cancelAction, isPending }
}
