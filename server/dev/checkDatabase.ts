// Runs before `tsx watch`, which would keep waiting for a file change after a failed start.
import { exitWithError } from '../src/exitWithError.ts'
import { ensureDevDatabase } from './databases.ts'

await ensureDevDatabase().catch(exitWithError)
