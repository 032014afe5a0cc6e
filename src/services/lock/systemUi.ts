let openCount = 0

/** On Android a picker, share sheet or permission prompt sends the app to the background. */
export function isSystemUiOpen(): boolean {
  return openCount > 0
}

/** Runs a call that opens system UI over the app, which must not trigger the app lock. */
export async function runWithSystemUi<Result>(operation: () => Promise<Result>): Promise<Result> {
  openCount += 1
  try {
    return await operation()
  } finally {
    openCount -= 1
  }
}
