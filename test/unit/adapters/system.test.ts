import { createAppStateService } from '@/adapters/app-state'
import { createBattery } from '@/adapters/battery'
import { createNetworkState } from '@/adapters/network'
import { createNotifications } from '@/adapters/notifications'
import { createNativeEvents, recordSamples } from '@/test/support/adapter-context'

test('the inactive state of iOS is not a change of foreground', () => {
  const events = createNativeEvents()
  const library = { currentState: 'active', addEventListener: events.addListener }
  const { samples } = recordSamples(createAppStateService(library))
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    library.currentState = state
    events.emit(state)
  }
  expect(samples).toEqual([false, true])
})

test.each([
  [{ batteryLevel: Math.fround(0.2) }, true],
  [{ batteryLevel: 0.21 }, false],
  [{ batteryLevel: 0.1, batteryState: 2 }, false],
  [{ batteryLevel: -1 }, false],
  [{ batteryLevel: 0.9, lowPowerMode: true }, true],
])('for the power state %j, isLow is %s', async (powerState, isExpectedLow) => {
  const battery = createBattery({
    BatteryState: { CHARGING: 2 },
    getPowerStateAsync: async () => ({ batteryState: 1, lowPowerMode: false, ...powerState }),
  })
  expect(await battery.isLow()).toBe(isExpectedLow)
})

test.each([
  [{ isConnected: false }, false],
  [{}, true],
])('for the network state %j, isOnline is %s', async (networkState, isExpectedOnline) => {
  const network = createNetworkState({ getNetworkStateAsync: async () => networkState })
  expect(await network.isOnline()).toBe(isExpectedOnline)
})

test.each([
  ['ios', true, { content: { sound: false, interruptionLevel: 'passive' }, trigger: null }, []],
  [
    'android',
    true,
    { content: { sound: false }, trigger: { channelId: 'place-exit-silent' } },
    ['low'],
  ],
  ['android', false, { content: { sound: true }, trigger: { channelId: 'place-exit' } }, ['high']],
])(
  'a notification on %s with isSilent=%s',
  async (platform, isSilent, expectedRequest, expectedImportances) => {
    const library = {
      AndroidImportance: { LOW: 'low', HIGH: 'high' },
      scheduleNotificationAsync: jest.fn(),
      setNotificationChannelAsync: jest.fn(),
    }
    await createNotifications(library, platform).postNotification({
      title: 'Home',
      body: 'Keys?',
      isSilent,
    })
    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([[expectedRequest]])
    const channelCalls = library.setNotificationChannelAsync.mock.calls
    expect(channelCalls.map(([, channel]) => channel.importance)).toEqual(expectedImportances)
  }
)
