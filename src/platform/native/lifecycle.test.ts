import { AppState } from 'react-native'

import { lifecycle } from './lifecycle'

test.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
])('reports the states %j as the changes %j', (appStates, expected) => {
  const changes = []
  lifecycle.onChange((isInForeground) => changes.push(isInForeground))
  const [, emitState] = AppState.addEventListener.mock.lastCall

  appStates.forEach((state) => emitState(state))

  expect(changes).toEqual(expected)
})
