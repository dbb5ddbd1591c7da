import { createNodeDevice } from '@/dev/fakes/node-device'
import { holdMagnet, shakePhone, turnPhone } from '@/dev/world/sensor-scenarios'
import { launchMonitor, launchMonitorInWorld } from '@/test/support/monitoring'
import { createPendingPromise } from '@/test/support/promises'
import { computePulse, createVerticalVector } from '@/test/support/signals'

describe('subscriptions', () => {
  test('monitoring off releases every sensor that is not retained', async () => {
    const { device, monitor, updateSettings } = await launchMonitorInWorld()
    const releaseReadings = monitor.retainReadings(['headingDeg'])
    await updateSettings({ monitoring: false })
    expect(device.sensors.getSubscriptionCount()).toBe(1)
    expect(monitor.store.getState()).toMatchObject({
      headingDeg: { status: 'live', value: 48 },
      pressureHpa: { status: 'off', value: null },
    })
    releaseReadings()
    expect(device.sensors.getSubscriptionCount()).toBe(0)
  })

  test('a one-off reading ends as soon as every sensor has delivered', async () => {
    const { device, monitor, updateSettings, clock, runScenario } = await launchMonitorInWorld()
    await runScenario(shakePhone)
    await updateSettings({ monitoring: false })
    expect(await clock.advanceUntilSettled(monitor.takeSnapshot(), 200)).toMatchObject({
      relAltM: expect.closeTo(0, 0),
      fieldUT: expect.closeTo(49, -1),
      accelPeakG: expect.closeTo(3.4, 0),
      headingDeg: 48,
      stepsToday: 0,
    })
    expect(device.sensors.getSubscriptionCount()).toBe(0)
  })

  test('a one-off reading times out on a silent sensor after 1.5 s', async () => {
    const { device, monitor, updateSettings, clock } = await launchMonitorInWorld()
    device.sensors.store.setState({ pressure: 'stalled' })
    await updateSettings({ monitoring: false })
    expect(await clock.advanceUntilSettled(monitor.takeSnapshot(), 1500)).toMatchObject({
      pressureHpa: null,
      headingDeg: 48,
    })
    expect(await clock.advanceUntilSettled(monitor.setReference(), 1500)).toBe(false)
    const headingSnapshot = monitor.takeSnapshot(['headingDeg'])
    expect((await clock.advanceUntilSettled(headingSnapshot, 200)).headingDeg).toBe(48)
  })

  test('stopping settles a one-off reading and leaves no timer or subscription', async () => {
    const { monitor, runtime, clock, listOpenResources } = await launchMonitor()
    const snapshot = monitor.takeSnapshot()
    await clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
    expect((await snapshot).statuses.pressureHpa).toBe('off')
    expect(listOpenResources()).toEqual([])
  })

  test('without motion permission only the compass runs, and the other readings say why', async () => {
    const { device, monitor, clock } = await launchMonitorInWorld()
    device.permissions.store.setState({ motion: 'blocked' })
    device.system.cycleForeground()
    await clock.waitForPendingWork()
    const { headingDeg, ...otherStatuses } = (await monitor.takeSnapshot()).statuses
    expect(headingDeg).toBe('live')
    expect(Object.values(otherStatuses)).toEqual(Array(5).fill('noPermission'))
    expect(device.sensors.getSubscriptionCount()).toBe(1)
  })

  test('availability is checked again on each return to the foreground', async () => {
    const { device, monitor, clock } = await launchMonitorInWorld()
    for (const [condition, expectedStatus] of [
      ['unavailable', 'unavailable'],
      ['working', 'live'],
    ] as const) {
      device.sensors.store.setState({ pressure: condition })
      device.system.cycleForeground()
      await clock.advanceTime(500)
      expect(monitor.store.getState().relAltM.status).toBe(expectedStatus)
    }
  })

  test('sensors that hang or throw do not stop the others, and are tried again', async () => {
    const device = await createNodeDevice()
    const { pressure, heading, magneticField } = device.services.sensors
    pressure.isAvailable = createPendingPromise
    heading.isAvailable = () => Promise.reject(new Error('isAvailable failed'))
    jest.spyOn(magneticField, 'subscribe').mockImplementation(() => {
      throw new Error('subscribe failed')
    })
    const { clock } = await launchMonitor(device)
    expect(device.sensors.getSubscriptionCount()).toBe(4)
    jest.restoreAllMocks()
    device.system.cycleForeground()
    await clock.waitForPendingWork()
    expect(device.sensors.getSubscriptionCount()).toBe(5)
  })
})

describe('validation', () => {
  test('a magnetometer that emits once goes stale, but a silent compass does not', async () => {
    const { device, monitor, clock } = await launchMonitor()
    device.sensors.emitSample('magneticField', { timestampMs: 7, ...createVerticalVector(50) })
    device.sensors.emitSample('heading', { headingDeg: 90 })
    await clock.advanceTime(4900)
    expect(monitor.store.getState().fieldUT).toMatchObject({ status: 'live', value: 50 })
    await clock.advanceTime(1100)
    expect(monitor.store.getState()).toMatchObject({
      fieldUT: { status: 'stale', value: null },
      headingDeg: { status: 'live', value: 90 },
    })
  })

  test('NaN, zero and sentinel values are dropped', async () => {
    const { device, monitor } = await launchMonitor()
    const { emitSample } = device.sensors
    for (const [timestampMs, value] of [NaN, Infinity, -9999].entries()) {
      emitSample('pressure', { timestampMs, pressureHpa: value })
      emitSample('acceleration', { timestampMs, ...createVerticalVector(value) })
      emitSample('magneticField', { timestampMs, ...createVerticalVector(value) })
      emitSample('heading', { headingDeg: value })
      emitSample('steps', { kind: 'dailyTotal', stepCount: value })
    }
    emitSample('pressure', { timestampMs: 5, pressureHpa: 0 })
    emitSample('pressure', { timestampMs: NaN, pressureHpa: 1000 })
    emitSample('magneticField', { timestampMs: 5, ...createVerticalVector(0) })
    emitSample('heading', { headingDeg: -1 })
    expect(Object.values(monitor.getSnapshot().statuses)).toEqual(Array(6).fill('waiting'))
  })

  test('old, repeated and far-future timestamps are dropped without blocking later ones', async () => {
    const { device, monitor, clock, emitHeights, readRemarks } = await launchMonitor()
    await emitHeights(() => 0, 3)
    for (const offsetMs of [-500, 0, 1e9]) {
      const timestampMs = clock.getMonotonicMs() + offsetMs
      device.sensors.emitSample('pressure', { timestampMs, pressureHpa: 900 })
      expect(monitor.getSnapshot().pressureHpa).toBe(1005)
    }
    await emitHeights(() => 6, 7)
    expect(await readRemarks()).toHaveLength(1)
  })

  test('detection resumes after the sensor clock restarts', async () => {
    const { device, emitHeights, readRemarks } = await launchMonitor()
    device.sensors.emitSample('pressure', { timestampMs: 1e9, pressureHpa: 1005 })
    await emitHeights((timeS) => 6 * computePulse(timeS, 5), 15)
    expect(await readRemarks()).toMatchObject([{ relAltM: expect.closeTo(6) }])
  })
})

describe('the store', () => {
  test('a turn changes only the heading, at most 4 times a second', async () => {
    const { monitor, clock, runScenario } = await launchMonitorInWorld()
    const changeTimesMs: number[] = []
    clock.advanceTimeSync(120_000)
    const initialState = monitor.store.getState()
    monitor.store.subscribe(() => changeTimesMs.push(clock.getMonotonicMs()))
    await runScenario((world) => turnPhone(world, 90))
    const intervalsMs = changeTimesMs.slice(1).map((timeMs, index) => timeMs - changeTimesMs[index])
    expect(intervalsMs.length).toBeGreaterThan(2)
    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(250)
    for (const name of ['pressureHpa', 'stepsToday', 'accelPeakG'] as const) {
      expect(monitor.store.getState()[name]).toBe(initialState[name])
    }
  })

  test('is not updated in the background, and catches up on return', async () => {
    const { monitor, device, runScenario, readRemarkKinds } = await launchMonitorInWorld()
    device.system.store.setState({ isForeground: false })
    const backgroundState = monitor.store.getState()
    await runScenario(shakePhone)
    expect(await readRemarkKinds()).toEqual(['shake'])
    expect(monitor.store.getState()).toBe(backgroundState)
    device.system.store.setState({ isForeground: true })
    expect(monitor.store.getState().accelPeakG.value).toBeGreaterThan(2.5)
  })

  test('a sparkline keeps a magnet’s peak for about a minute', async () => {
    const { monitor, clock, runScenario } = await launchMonitorInWorld()
    const getPeakUT = () => Math.max(...monitor.store.getState().fieldUT.history)
    await runScenario(holdMagnet)
    clock.advanceTimeSync(50_000)
    expect(getPeakUT()).toBeGreaterThan(185)
    clock.advanceTimeSync(15_000)
    expect(getPeakUT()).toBeLessThan(55)
  })
})
