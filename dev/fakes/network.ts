import type { Platform } from '@/platform'

import { type DeviceStore, subscribeToField } from './deviceState'

export type FakeNetwork = Pick<Platform, 'network' | 'fetch'> & {
  /** Returns a signal that aborts with `signal`, and when the device is or goes offline. */
  bindToConnection: (signal?: AbortSignal | null) => AbortSignal
}

export function createFakeNetwork(store: DeviceStore, baseFetch: Platform['fetch']): FakeNetwork {
  let connection = new AbortController()

  function updateConnection(isConnected: boolean): void {
    if (isConnected) connection = new AbortController()
    else connection.abort(new Error('Network request failed: the device is offline'))
  }

  function bindToConnection(signal?: AbortSignal | null): AbortSignal {
    return AbortSignal.any(signal ? [signal, connection.signal] : [connection.signal])
  }

  const network: Platform['network'] = {
    onChange: (handler) => {
      handler(store.getState().isConnected)
      return subscribeToField(store, 'isConnected', handler)
    },
  }
  network.onChange(updateConnection)

  return {
    network,
    bindToConnection,
    fetch: async (url, init) => {
      const signal = bindToConnection(init.signal)
      signal.throwIfAborted()
      return baseFetch(url, { ...init, signal })
    },
  }
}
