import { exitWithError } from '../exitWithError.ts'
import { createProgram } from './program.ts'

// npm runs scripts in the package's directory, but paths are typed relative to the caller's.
process.chdir(process.env.INIT_CWD ?? '.')

await createProgram().parseAsync().catch(exitWithError)
