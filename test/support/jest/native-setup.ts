import 'react-native-gesture-handler/jestSetup'

import { cleanup } from '@testing-library/react-native/pure'

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))
jest.requireActual('react-native-reanimated').setUpTests()

// There is no layout engine, so FlashList is given a viewport and a row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}))

// Any warning, such as React's about an update outside `act`, fails the test that caused it.
let consoleSpies: jest.SpyInstance[]

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')]
})

afterEach(() => {
  // The automatic cleanup yields first, which lets a library's real timer fire outside `act`.
  cleanup()
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls.map(([message]) => message))
  for (const spy of consoleSpies) spy.mockRestore()
  expect(messages).toEqual([])
})
