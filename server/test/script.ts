import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'

import { onTestFinished } from 'vitest'

/** Runs a TypeScript entry point, such as `src/main.ts`, with no variables but those in `env`. */
export function startScript(args: string[], env: NodeJS.ProcessEnv = {}) {
  const cwd = path.join(import.meta.dirname, '..')
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], { cwd, env })
  onTestFinished(() => void child.kill('SIGKILL'))

  const output = { stdout: '', stderr: '' }
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text))
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text))
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }))
  return { child, output, result }
}
