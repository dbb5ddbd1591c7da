import { createAndroidSensors, SENSOR_TYPES } from '@/adapters/sensors/android-sensors'
import { createExpoSensors } from '@/adapters/sensors/expo-sensors'
import { createNodeDevice } from '@/dev/fakes/node-device'
import {
  createAdapterContext,
  createNativeEvents,
  recordSamples,
} from '@/test/support/adapter-context'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'
import { readFileSync } from 'node:fs'

function createSensorsLibrary() {
  const createSensor = () => ({
    ...createNativeEvents(),
    isAvailableAsync: async () => true,
    setUpdateInterval: jest.fn(),
  })
  const stepSensor = createSensor()
  return {
    Accelerometer: createSensor(),
    Barometer: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
    Pedometer: {
      ...stepSensor,
      watchStepCount: stepSensor.addListener,
      getStepCountAsync: jest.fn().mockResolvedValue({ steps: 1200 }),
    },
  }
}

function setUpSensors(platform) {
  const library = createSensorsLibrary()
  const context = createAdapterContext(platform)
  return { ...context, library, sensors: createExpoSensors(library, context) }
}

describe('expo-sensors', () => {
  test('the library still passes the raw magnetometer interval to iOS unconverted', () => {
    const source = readFileSync(
      'node_modules/expo-sensors/ios/MagnetometerUncalibratedModule.swift',
      'utf8'
    )
    expect(source).toMatch(/magnetometerUpdateInterval = intervalMs$/m)
  })

  test.each([
    ['ios', 0.1],
    ['android', 100],
  ])('the raw magnetometer interval on %s is %d', (platform, expectedInterval) => {
    const { library, sensors } = setUpSensors(platform)
    recordSamples(sensors.magneticField)
    expect(library.MagnetometerUncalibrated.setUpdateInterval).toHaveBeenCalledWith(
      expectedInterval
    )
    expect(library.Magnetometer.setUpdateInterval).toHaveBeenCalledWith(100)
  })

  test('Android subscribes again on each return to the foreground', async () => {
    const { library, sensors, clock, cycleForeground } = setUpSensors('android')
    const { unsubscribe } = recordSamples(sensors.acceleration)
    await clock.advanceTime(0)
    cycleForeground()
    expect(library.Accelerometer.addListener).toHaveBeenCalledTimes(2)
    expect(library.Accelerometer.getListenerCount()).toBe(1)
    unsubscribe()
    await clock.advanceTime(0)
    expect(library.Accelerometer.getListenerCount()).toBe(0)
  })

  test('iOS polls the steps since midnight, past a query that hangs or fails', async () => {
    const { library, sensors, clock } = setUpSensors('ios')
    const { getStepCountAsync } = library.Pedometer
    getStepCountAsync.mockReturnValueOnce(createPendingPromise()).mockRejectedValueOnce(new Error())
    const { samples, unsubscribe } = recordSamples(sensors.steps)
    await clock.advanceTime(6000)
    unsubscribe()
    expect(getStepCountAsync).toHaveBeenLastCalledWith(
      new Date('2027-01-07T00:00Z'),
      new Date('2027-01-07T12:00:06Z')
    )
    expect(samples).toEqual([{ kind: 'dailyTotal', stepCount: 1200 }])
    expect(clock.getTimerCount()).toBe(0)
  })

  test("iOS discards yesterday's total when it arrives after midnight", async () => {
    const { library, sensors, clock } = setUpSensors('ios')
    clock.setEpochMs(Date.parse('2027-01-07T23:59:59.900Z'))
    library.Pedometer.getStepCountAsync.mockReturnValueOnce(
      clock.waitForDuration(200).then(() => ({ steps: 9000 }))
    )
    const { samples } = recordSamples(sensors.steps)
    await clock.advanceTime(3000)
    expect(samples.map(({ stepCount }) => stepCount)).toEqual([1200])
  })

  test('each Android step watch is a new counter that starts at 0', async () => {
    const { library, sensors, clock, cycleForeground } = setUpSensors('android')
    const { samples } = recordSamples(sensors.steps)
    library.Pedometer.emit({ steps: 11 })
    await clock.advanceTime(1000)
    cycleForeground()
    library.Pedometer.emit({ steps: 1 })
    expect(samples.map(({ stepCount }) => stepCount)).toEqual([10, 0])
    expect(samples[1].counterId).not.toBe(samples[0].counterId)
  })
})

describe('the runtime on expo-sensors', () => {
  async function launchOnLibrary(platform, motion = 'granted') {
    const device = await createNodeDevice({ platform })
    const library = createSensorsLibrary()
    device.permissions.store.setState({ motion })
    Object.assign(
      device.services.sensors,
      createExpoSensors(library, { ...device.services, platform })
    )
    const app = await launchRuntime(device)

    async function holdPressure(pressure: number, durationS: number) {
      for (let index = 0; index < durationS; index++) {
        await app.clock.advanceTime(1000)
        library.Barometer.emit({ pressure, timestamp: 5000 + app.clock.getMonotonicMs() / 1000 })
      }
      await app.clock.advanceTime(0)
    }
    return {
      ...app,
      library,
      holdPressure,
      getStatuses: () => app.runtime.monitor.getSnapshot().statuses,
    }
  }

  test('a squeeze is silent and two floors are announced, at the 1 Hz of an iPhone', async () => {
    const { holdPressure, readRemarks } = await launchOnLibrary('ios')
    await holdPressure(1000, 20)
    await holdPressure(1001, 2)
    await holdPressure(1000, 20)
    expect(await readRemarks()).toEqual([])
    for (let heightM = 1; heightM <= 6; heightM++) await holdPressure(1000 - heightM * 0.12, 2)
    await holdPressure(999.28, 10)
    expect(await readRemarks()).toMatchObject([{ text: expect.stringContaining('6 metres') }])
  })

  test('a change across the gap of the Android background is not announced', async () => {
    const { device, clock, holdPressure, readRemarks, getStatuses } =
      await launchOnLibrary('android')
    await holdPressure(1000, 20)
    device.system.store.setState({ isForeground: false })
    await clock.advanceTime(120_000)
    device.system.store.setState({ isForeground: true })
    await holdPressure(999, 30)
    expect(getStatuses().pressureHpa).toBe('live')
    expect(await readRemarks()).toEqual([])
  })

  test('without motion permission the barometer, which would prompt, is not subscribed', async () => {
    const { library, clock, getStatuses } = await launchOnLibrary('ios', 'undetermined')
    await clock.advanceTime(1000)
    expect(library.Barometer.addListener).not.toHaveBeenCalled()
    expect(library.Pedometer.getStepCountAsync).not.toHaveBeenCalled()
    expect(getStatuses().pressureHpa).toBe('noPermission')
  })

  test('a magnetometer that stops delivering goes stale', async () => {
    const { library, clock, getStatuses } = await launchOnLibrary('ios')
    await clock.advanceTime(100)
    library.Magnetometer.emit({ x: 30, y: 40, z: 0, timestamp: 5000 })
    expect(getStatuses().fieldUT).toBe('live')
    await clock.advanceTime(15_000)
    expect(getStatuses().fieldUT).toBe('stale')
  })
})

describe('the Android module', () => {
  function setUpModule() {
    const module = {
      ...createNativeEvents(),
      startSensor: jest.fn(),
      stopSensor: jest.fn(),
      getBootCount: () => 7,
    }
    return { module, sensors: createAndroidSensors(module) }
  }

  test('a batch is split by sensor and converted', () => {
    const { module, sensors } = setUpModule()
    const recordings = [sensors.acceleration, sensors.pressure, sensors.steps].map(recordSamples)
    module.emit({
      samples: [
        { sensorType: SENSOR_TYPES.accelerometer, timestampMs: 20, x: 0, y: 0, z: 9.80665 },
        { sensorType: SENSOR_TYPES.pressure, timestampMs: 30, x: 1003.5, y: 0, z: 0 },
        { sensorType: SENSOR_TYPES.stepCounter, timestampMs: 5, x: 4321, y: 0, z: 0 },
      ],
    })
    expect(recordings.map(({ samples }) => samples)).toEqual([
      [{ timestampMs: 20, x: 0, y: 0, z: 1 }],
      [{ timestampMs: 30, pressureHpa: 1003.5 }],
      [{ kind: 'counter', stepCount: 4321, counterId: 'boot-7' }],
    ])
  })

  test('a sensor runs from its first listener to its last', () => {
    const { module, sensors } = setUpModule()
    const [first, second] = [sensors.pressure, sensors.pressure].map(recordSamples)
    first.unsubscribe()
    expect(module.startSensor.mock.calls).toEqual([[SENSOR_TYPES.pressure, 200]])
    expect(module.stopSensor).not.toHaveBeenCalled()
    second.unsubscribe()
    expect(module.stopSensor.mock.calls).toEqual([[SENSOR_TYPES.pressure]])
    expect(module.getListenerCount()).toBe(0)
  })
})
