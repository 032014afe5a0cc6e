import type { Unsubscribe } from '@/platform/system'

export type Emitter<Value> = {
  subscribe: (handler: (value: Value) => void) => Unsubscribe
  emit: (value: Value) => void
}

/** With `isBuffered`, values emitted while nobody subscribes go to the next subscriber. */
export function createEmitter<Value>({ isBuffered = false } = {}): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>()
  const bufferedValues: Value[] = []

  return {
    subscribe: (handler) => {
      handlers.add(handler)
      for (const value of bufferedValues.splice(0)) handler(value)
      return () => void handlers.delete(handler)
    },
    emit: (value) => {
      if (isBuffered && handlers.size === 0) bufferedValues.push(value)
      for (const handler of [...handlers]) handler(value)
    },
  }
}
