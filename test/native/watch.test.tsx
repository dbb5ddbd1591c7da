import { createDeviceWatchBridge } from '@/adapters/watch-bridge'
import { WatchStatusCard } from '@/components/watch/watch-status-card'
import { createNodeDevice } from '@/dev/fakes/node-device'
import { RuntimeContext } from '@/hooks/use-runtime'
import { launchRuntime } from '@/test/support/runtime'
import { launchWithWatch } from '@/test/unit/watch/watch-harness'
import { act, render, screen } from '@testing-library/react-native'
import { validateStringsRenderedWithinText } from '@testing-library/react-native/build/helpers/string-validation'
import { setImmediate } from 'node:timers/promises'
import { DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native'

function renderCard({ runtime }) {
  render(
    <RuntimeContext value={runtime}>
      <WatchStatusCard />
    </RuntimeContext>
  )
}

function expectCard(title: string, fieldLabels: string[]) {
  expect(screen.getByText(title)).toBeTruthy()
  for (const label of fieldLabels) expect(screen.getByLabelText(label)).toBeTruthy()
  validateStringsRenderedWithinText(screen.toJSON())
}

if (Platform.OS === 'android') {
  test('the card says that the watch needs an iPhone', async () => {
    renderCard(await launchRuntime(await createNodeDevice({ platform: 'android' })))
    expect(screen.getByText(/needs an iPhone/)).toBeTruthy()
    expect(screen.queryByText('Paired')).toBeNull()
  })

  test('the bridge is unsupported and requests no native module', () => {
    const getEnforcing = jest.spyOn(TurboModuleRegistry, 'getEnforcing')
    expect(createDeviceWatchBridge().isSupported).toBe(false)
    expect(getEnforcing).not.toHaveBeenCalledWith('WatchConnectivity')
  })
} else {
  test('the card follows the link', async () => {
    const app = await launchWithWatch()
    const changeLink = (applyChange: () => void, durationMs = 1000) =>
      act(async () => {
        applyChange()
        await app.clock.advanceTime(durationMs)
      })
    renderCard(app)
    expectCard('Pearl is on your wrist', ['Paired: Yes', 'Reachable: Yes', 'Worn: Yes'])
    await changeLink(() => app.watch.session.setMonitoring(false))
    expectCard('Watch not monitoring', ['Worn: Yes', 'Last seen: Just now'])
    await changeLink(() => app.watch.session.setWorn(false))
    expectCard('Watch not worn', ['Worn: No'])
    await changeLink(() => app.setLink({ isReachable: false }), 61_000)
    expectCard('Watch out of reach', ['Reachable: No', 'Worn: Unknown', 'Last seen: 1 min ago'])
    await changeLink(() => app.setLink({ isAppInstalled: false }))
    expectCard('Not on your watch yet', ['Paired: Yes'])
    await changeLink(() => app.setLink({ isPaired: false }))
    expectCard('No watch paired', ['Paired: No'])
  })

  test('the bridge drives the real library over a fake native module', async () => {
    let isActivated = false
    const nativeModule = {
      getIsPaired: async () => isActivated,
      getIsWatchAppInstalled: async () => isActivated,
      getReachability: async () => isActivated,
      sendMessage: jest.fn().mockResolvedValueOnce({}).mockRejectedValue(new Error('7007')),
      updateApplicationContext: jest.fn(),
      addListener() {},
      removeListeners() {},
    }
    const { getEnforcing } = TurboModuleRegistry
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockImplementation((name) =>
        name === 'WatchConnectivity' ? nativeModule : getEnforcing(name)
      )
    const bridge = createDeviceWatchBridge()
    const received = []
    const subscriptions = [
      bridge.subscribeToConnection((connection) => received.push(connection)),
      bridge.subscribeToMessages((payload) => received.push(payload)),
    ]
    const emitNativeEvents = async () => {
      DeviceEventEmitter.emit('WatchReceiveMessage', { payload: 'text' })
      DeviceEventEmitter.emit('WatchReachabilityChanged', { reachability: true })
      await setImmediate()
    }

    await bridge.refreshConnection()
    isActivated = true
    await emitNativeEvents()
    for (const unsubscribe of subscriptions) unsubscribe()
    await emitNativeEvents()
    expect(received).toEqual([
      { isPaired: false, isAppInstalled: false, isReachable: false },
      'text',
      { isPaired: true, isAppInstalled: true, isReachable: true },
    ])

    await bridge.sendMessage('message')
    await expect(bridge.sendMessage('message')).rejects.toThrow('7007')
    await bridge.updateContext('context')
    expect(nativeModule.sendMessage).toHaveBeenCalledWith({ payload: 'message' })
    expect(nativeModule.updateApplicationContext).toHaveBeenCalledWith({ payload: 'context' })
  })
}
