import { InvalidArgumentError } from 'commander'
import type { z } from 'zod'

import { IdSchema } from '../http/fields.ts'

/** Returns a parser for a commander argument or option. */
export function createParser<Value>(schema: z.ZodType<Value>): (input: string) => Value {
  return (input) => {
    const result = schema.safeParse(input)
    if (result.success) return result.data
    throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join('; '))
  }
}

export const parseId = createParser(IdSchema)
