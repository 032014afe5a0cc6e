import NetInfo from '@react-native-community/netinfo'

import { createNetworkStatus } from './network'

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}))

function observeNetwork() {
  const states = []
  createNetworkStatus('https://api.example.org').onChange((isConnected) => states.push(isConnected))
  const [configuration] = NetInfo.configure.mock.lastCall
  const [emitState] = NetInfo.addEventListener.mock.lastCall
  return { states, configuration, emitState }
}

test("probes only the app's own server", () => {
  expect(observeNetwork().configuration).toMatchObject({
    reachabilityUrl: 'https://api.example.org/health',
    useNativeReachability: false,
  })
})

test.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %p', (state, expected) => {
  const { states, emitState } = observeNetwork()

  emitState(state)

  expect(states).toEqual([expected])
})

test('does not repeat an unchanged state', () => {
  const { states, emitState } = observeNetwork()

  emitState({ isConnected: true, isInternetReachable: null })
  emitState({ isConnected: true, isInternetReachable: true })

  expect(states).toEqual([true])
})

test('reports online when the server answers on a network that Android calls unreachable', async () => {
  const { states, configuration, emitState } = observeNetwork()
  emitState({ isConnected: true, isInternetReachable: false })

  await configuration.reachabilityTest({ status: 204 })

  expect(states).toEqual([false, true])
})

test("fails the probe on a captive portal's 200 page", async () => {
  expect(await observeNetwork().configuration.reachabilityTest({ status: 200 })).toBe(false)
})
