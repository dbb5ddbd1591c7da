import { createMemoryDatabase } from '@/dev/fakes/memory-database'
import { createNodeDevice } from '@/dev/fakes/node-device'
import * as runtimeModule from '@/lib/runtime'
import { createNativeEvents } from '@/test/support/adapter-context'
import { renderApp } from '@/test/support/render-app'
import { launchRuntime } from '@/test/support/runtime'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openDatabaseAsync } from 'expo-sqlite'
import { AppRegistry, Platform } from 'react-native'

// Except for these five, each library's own JavaScript runs, on a mock of its native module.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('react-native-fast-tflite', () => ({}))
jest.mock('react-native-nitro-image', () => ({}))
jest.mock('react-native-watch-connectivity', () => ({
  watchEvents: { addListener: () => () => {} },
  getIsPaired: async () => false,
  getIsWatchAppInstalled: async () => false,
  getReachability: async () => false,
}))
jest.mock('@/components/navigation/route-context', () => ({}))
jest.mock('expo', () =>
  Object.create(jest.requireActual('expo'), { isRunningInExpoGo: { value: () => false } })
)

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
const WAIT_OPTIONS = { timeout: 10_000 }
const isIos = Platform.OS === 'ios'

/** Every member that is not given is a mock function that resolves to undefined. */
function createNativeModule(members = {}) {
  return new Proxy(
    { ...createNativeEvents(), ...members },
    { get: (target, name) => (target[name] ??= jest.fn(async () => {})) }
  )
}

/** Provides the native modules that the test drives or that jest-expo lacks. */
function installNativeModules() {
  const getElapsedRealtimeMs = () => performance.now()
  const modules = {
    ExpoLocation: createNativeModule({
      getForegroundPermissionsAsync: async () => GRANTED,
      getBackgroundPermissionsAsync: async () => GRANTED,
      hasServicesEnabledAsync: async () => true,
    }),
    ExponentPedometer: createNativeModule({ getPermissionsAsync: async () => GRANTED }),
    ExponentAccelerometer: createNativeModule({ isAvailableAsync: async () => true }),
    ExpoLightSensor: createNativeModule(),
    ExpoNotificationChannelManager: createNativeModule(),
    ExpoNotificationChannelGroupManager: createNativeModule(),
    ExpoTopicSubscriptionModule: createNativeModule(),
    ExpoSpeech: createNativeModule(),
    ExpoSpeechRecognition: createNativeModule(),
    ExpoCrypto: createNativeModule({ randomUUID: () => crypto.randomUUID() }),
    ...(isIos
      ? { ClamourDevice: createNativeModule({ getElapsedRealtimeMs }) }
      : {
          ClamourSensors: createNativeModule({ getElapsedRealtimeMs, hasSensor: () => true }),
          ClamourLocation: createNativeModule(),
          ClamourService: createNativeModule(),
          ClamourSpeech: createNativeModule(),
        }),
  }
  const core = jest.requireMock('expo-modules-core')
  for (const loaderName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const loadDefaultModule = core[loaderName]
    core[loaderName] = (name) => modules[name] ?? loadDefaultModule(name)
  }
  return modules
}

/** Ten seconds at rest, with one 4 g jolt. */
function emitJolt({ ExponentAccelerometer, ClamourSensors }) {
  for (let timestampMs = 0; timestampMs < 10_000; timestampMs += 20) {
    const z = timestampMs === 6000 ? 4 : 1
    if (isIos) ExponentAccelerometer.emit({ timestamp: timestampMs / 1000, x: 0, y: 0, z })
    else ClamourSensors.emit({ samples: [{ sensorType: 1, timestampMs, x: 0, y: 0, z: z * 9.81 }] })
  }
}

test('the entry starts the real services and speaks a remark with no component mounted', async () => {
  const modules = installNativeModules()
  jest.mocked(openDatabaseAsync).mockImplementation((await createMemoryDatabase()).openConnection)
  const createRuntime = jest.spyOn(runtimeModule, 'createRuntime')

  jest.requireActual('@/index')
  const { lifecycle, onboarding, background, remarks } = createRuntime.mock.results[0].value
  const waitForCall = (mock) => waitFor(() => expect(mock).toHaveBeenCalled(), WAIT_OPTIONS)
  try {
    expect(jest.requireActual('expo-task-manager').isTaskDefined('clamour-location')).toBe(true)
    expect(AppRegistry.getAppKeys()).toContain('main')
    await waitFor(() => expect(lifecycle.store.getState().status).toBe('ready'), WAIT_OPTIONS)
    await onboarding.completeOnboarding()
    await waitForCall(modules.ExpoLocation.startLocationUpdatesAsync)
    await waitForCall(
      isIos ? modules.ClamourDevice.excludeFromBackup : modules.ClamourService.startService
    )
    expect(background.store.getState().limitation).toBeNull()

    emitJolt(modules)
    await waitForCall(isIos ? modules.ExpoSpeech.speak : modules.ClamourSpeech.speakUtterance)
    expect(remarks.store.getState()).toMatchObject({
      latestRemark: { kind: 'shake' },
      hasWriteFailure: false,
    })
  } finally {
    await lifecycle.stopRuntime()
  }
  expect((modules.ClamourSensors ?? modules.ExponentAccelerometer).getListenerCount()).toBe(0)
})

test('Home says that monitoring is limited until a retry starts the service', async () => {
  const device = await createNodeDevice({ platform: 'android' })
  const startService = jest.spyOn(device.services.background, 'startService')
  startService.mockRejectedValue(new Error('ERR_SERVICE_REFUSED'))
  const { advanceTime } = await renderApp(await launchRuntime(device))
  expect(screen.getByText('Monitoring only while Clamour is open')).toBeOnTheScreen()

  startService.mockRestore()
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }))
  await advanceTime(0)
  expect(screen.queryByText('Monitoring only while Clamour is open')).toBeNull()
})
