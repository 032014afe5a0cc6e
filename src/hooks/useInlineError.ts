import { useState } from 'react'

import { getPlatform } from '@/platform'
import { SessionEndedError } from '@/sdk/errors'
import { reportError } from '@/services/diagnostics/reportError'
import { getErrorText } from '@/services/toasts'

type InlineError = {
  errorText: string | null
  showErrorText: (text: string) => void
  clearErrorText: () => void
  /** Clears `errorText`, runs `operation` and sets `errorText` if it rejects. */
  catchError: (operation: () => unknown) => Promise<void>
}

/** Holds an error that a step shows beside its input. Toasts do not appear over the app lock. */
export function useInlineError(initialText: string | null = null): InlineError {
  const [errorText, setErrorText] = useState(initialText)
  const clearErrorText = (): void => setErrorText(null)

  function showErrorText(text: string): void {
    getPlatform().haptics.signalError()
    setErrorText(text)
  }

  async function catchError(operation: () => unknown): Promise<void> {
    clearErrorText()
    try {
      await operation()
    } catch (error) {
      if (error instanceof SessionEndedError) return
      reportError(error)
      showErrorText(getErrorText(error))
    }
  }

  return { errorText, showErrorText, clearErrorText, catchError }
}
