import { useEffect, useState } from 'react'

const SECOND_MS = 1000

/** Returns the whole seconds until `endMs`. It reads the clock, as timers pause in the background. */
export function useCountdown(endMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now)
  const isRunning = nowMs < endMs

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS)
    return () => clearInterval(timer)
  }, [isRunning])

  return Math.max(Math.ceil((endMs - nowMs) / SECOND_MS), 0)
}
