import { existsSync } from 'node:fs'
import path from 'node:path'

import type { LaunchOptions } from '@playwright/test'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe']

const environment: Record<string, string | undefined> = process.env

function findChromium(): string {
  const directories = (environment.PATH ?? '').split(path.delimiter)
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  const executablePath = candidatePaths.find(existsSync)
  if (!executablePath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH to its executable')
  }
  return executablePath
}

/** Returns Playwright's options for the system Chromium, with its background traffic disabled. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: environment.CHROMIUM_PATH ?? findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  }
}
