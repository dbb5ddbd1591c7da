import { createDeviceLocation } from '@/adapters/location'
import { convertLocation } from '@/adapters/location/convert-location'
import { insertPlace } from '@/db/places'
import { createNodeDevice } from '@/dev/fakes/node-device'
import { applyDisplacement } from '@/lib/location/geodesy'
import { createRuntime } from '@/lib/runtime'
import {
  createAdapterContext,
  createNativeEvents,
  recordSamples,
} from '@/test/support/adapter-context'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'

const HOME = { lat: 51.5, lon: -0.12 }
const Accuracy = { Balanced: 3, High: 4, BestForNavigation: 6 }

/** `state.taskOptions` is the registration, which outlives the process. */
function createLibraries() {
  const state = { taskOptions: null, executeTask: null, hasAlwaysPermission: true }
  const positions = createNativeEvents()
  const location = {
    Accuracy,
    ActivityType: { Other: 1, Fitness: 3 },
    hasServicesEnabledAsync: async () => true,
    getLastKnownPositionAsync: async () => null,
    getBackgroundPermissionsAsync: async () => ({ granted: state.hasAlwaysPermission }),
    watchPositionAsync: jest.fn(async (_options, listener) => positions.addListener(listener)),
    hasStartedLocationUpdatesAsync: async () => state.taskOptions !== null,
    startLocationUpdatesAsync: jest.fn(
      async (_name, options) => void (state.taskOptions = options)
    ),
    async stopLocationUpdatesAsync() {
      if (!state.taskOptions) throw new Error('Task not found')
      state.taskOptions = null
    },
  }
  const taskManager = {
    defineTask: (_name, executeTask) => (state.executeTask = executeTask),
    getTaskOptionsAsync: async () => state.taskOptions,
  }
  return { state, positions, location, taskManager, androidModule: null }
}

function setUpLocation(platform, androidModule = null) {
  const context = createAdapterContext(platform)
  const libraries = { ...createLibraries(), androidModule }
  return { ...context, ...libraries, ...createDeviceLocation(libraries, context) }
}

function createLocationObject(timestamp: number, northM = 0, overrides = {}) {
  const { lat, lon } = applyDisplacement(HOME, { northM, eastM: 0 })
  const measurements = { accuracy: 5, altitude: 20, altitudeAccuracy: 4, speed: 1.4, heading: 0 }
  return { timestamp, coords: { latitude: lat, longitude: lon, ...measurements, ...overrides } }
}

test.each([
  ['ios', -1],
  ['android', 0],
])('on %s the value %d means unknown', (platform, sentinel) => {
  const overrides = {
    accuracy: sentinel,
    altitudeAccuracy: sentinel,
    speed: sentinel,
    heading: sentinel,
  }
  expect(convertLocation(createLocationObject(0, 0, overrides), platform)).toMatchObject({
    accuracyM: Infinity,
    altitudeM: null,
    speedMps: null,
    courseDeg: null,
  })
})

test('on iOS a speed of 0 and an altitude below sea level are measurements', () => {
  const fix = convertLocation(createLocationObject(0, 0, { speed: 0, altitude: -3 }), 'ios')
  expect(fix).toMatchObject({ speedMps: 0, courseDeg: 0, altitudeM: -3 })
})

test('the iOS task never pauses and has no distance filter', async () => {
  const { service, state } = setUpLocation('ios')
  await service.setProfile('balanced')
  expect(state.taskOptions).toMatchObject({
    accuracy: Accuracy.Balanced,
    pausesUpdatesAutomatically: false,
  })
  expect(state.taskOptions).not.toHaveProperty('distanceInterval')
})

test('overlapping profile changes that end in null leave no watch and no task', async () => {
  const { service, state, positions } = setUpLocation('ios')
  await Promise.all([null, 'walk', 'nearPlace', null, null].map(service.setProfile))
  expect(state.taskOptions).toBeNull()
  expect(positions.getListenerCount()).toBe(0)
})

test('a registration that hangs blocks neither the watch nor the next profile', async () => {
  const { service, state, positions, location, clock } = setUpLocation('ios')
  location.startLocationUpdatesAsync.mockReturnValueOnce(createPendingPromise())
  const { samples } = recordSamples(service)
  await expect(clock.advanceUntilSettled(service.setProfile('balanced'))).rejects.toThrow(
    'timeoutMs'
  )
  positions.emit(createLocationObject(1000))
  await service.setProfile('walk')
  expect(samples).toMatchObject([{ epochMs: 1000 }])
  expect(state.taskOptions.accuracy).toBe(Accuracy.BestForNavigation)
})

test('Android delivers in the background without the "all the time" permission', async () => {
  const module = {
    ...createNativeEvents(),
    startUpdates: jest.fn().mockResolvedValue(undefined),
    stopUpdates: jest.fn().mockResolvedValue(undefined),
  }
  const { service, state, setForeground } = setUpLocation('android', module)
  state.hasAlwaysPermission = false
  const { samples } = recordSamples(service)
  await service.setProfile('nearPlace')
  setForeground(false)
  await service.setProfile('walk')
  await service.setProfile('balanced')
  module.emit(HOME)
  await service.setProfile(null)
  expect(module.startUpdates.mock.calls).toEqual([
    [2000, true],
    [15_000, true],
    [1000, true],
    [60_000, false],
  ])
  expect(samples).toEqual([HOME])
  expect(state.taskOptions).toBeNull()
  expect(module.getListenerCount()).toBe(0)
})

test('an unchanged task is registered again only in the foreground', async () => {
  const { service, location, setForeground } = setUpLocation('android')
  await service.setProfile('balanced')
  await service.setProfile('balanced')
  setForeground(false)
  await service.setProfile('balanced')
  await service.setProfile('walk')
  const intervalsMs = location.startLocationUpdatesAsync.mock.calls.map(
    ([, options]) => options.timeInterval
  )
  expect(intervalsMs).toEqual([60_000, 60_000, 15_000])
})

test('a task error without data is ignored', async () => {
  const { defineLocationTask, state } = setUpLocation('ios')
  const handleFixes = jest.fn()
  defineLocationTask(handleFixes)
  await state.executeTask({ data: null, error: { code: 0, message: 'Location unknown' } })
  expect(handleFixes).not.toHaveBeenCalled()
})

describe('a launch by the location task', () => {
  /** Adds a place at `HOME`, kills the app, and prepares a process that has not started its runtime. */
  async function prepareHeadlessLaunch({ insideState }) {
    const device = await createNodeDevice({ platform: 'android' })
    const { runtime, clock, killProcess, getSpokenTexts } = await launchRuntime(device)
    const times = { createdAt: 0, lastInsideAt: clock.getEpochMs(), lastExitAt: null }
    const place = { ...HOME, ...times, id: 'home', name: 'Home', radiusM: 150, reminderText: '' }
    await runtime.database.write(['places'], (sql) => insertPlace(sql, { ...place, insideState }))
    killProcess()

    device.system.store.setState({ isForeground: false })
    const libraries = createLibraries()
    const { service, defineLocationTask } = createDeviceLocation(libraries, {
      ...device.services,
      platform: 'android',
    })
    defineLocationTask(
      createRuntime({ ...device.services, location: service }).handleBackgroundFixes
    )

    async function deliverPositions(distancesM: number[]) {
      await clock.advanceTime(distancesM.length * 15_000)
      const locations = distancesM.map((northM, index) =>
        createLocationObject(clock.getEpochMs() - (distancesM.length - 1 - index) * 15_000, northM)
      )
      await clock.advanceUntilSettled(
        libraries.state.executeTask({ data: { locations }, error: null })
      )
      return {
        spokenTexts: getSpokenTexts(),
        notifications: device.system.store.getState().notifications,
      }
    }
    return deliverPositions
  }

  test('speaks and notifies before the task resolves', async () => {
    const deliverPositions = await prepareHeadlessLaunch({ insideState: 'inside' })
    const { spokenTexts, notifications } = await deliverPositions([140, 165, 190, 215, 240])
    expect(spokenTexts).toEqual([expect.stringContaining('Home')])
    expect(notifications).toHaveLength(1)
  })

  test('is silent about a place that was never entered', async () => {
    const deliverPositions = await prepareHeadlessLaunch({ insideState: 'unknown' })
    expect(await deliverPositions([190, 215, 240])).toEqual({ spokenTexts: [], notifications: [] })
  })
})
