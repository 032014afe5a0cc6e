import { useRef, useState } from 'react'

type AsyncAction<Args extends unknown[]> = {
  runAction: (...args: Args) => void
  isPending: boolean
}

/** Ignores calls while the promise that `action` returned is pending. `action` handles its errors. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before the state update has rendered.
  const isPendingRef = useRef(false)

  function updatePending(value: boolean): void {
    isPendingRef.current = value
    setIsPending(value)
  }

  function runAction(...args: Args): void {
    if (isPendingRef.current) return
    const result = action(...args)
    if (result instanceof Promise) {
      updatePending(true)
      void result.finally(() => updatePending(false))
    }
  }

  return { runAction, isPending }
}
