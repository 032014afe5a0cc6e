import { create } from 'zustand'

type ConnectivityState = {
  /** The system's verdict on the network. */
  isConnected: boolean
  /** Whether the last sync reached the server. */
  isServerReachable: boolean
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isConnected: true,
  isServerReachable: true,
}))

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.isConnected || !state.isServerReachable
}
