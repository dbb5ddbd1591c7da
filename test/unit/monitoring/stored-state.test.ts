import { shakePhone } from '@/dev/world/sensor-scenarios'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { launchMonitor, launchMonitorInWorld } from '@/test/support/monitoring'
import { failDatabaseWrites } from '@/test/support/runtime'

type App = Awaited<ReturnType<typeof launchMonitor>>

async function relaunchAfter(app: App, closedDurationMs: number) {
  await app.clock.waitForPendingWork()
  app.killProcess()
  app.clock.advanceTimeSync(closedDurationMs)
  return launchMonitor(app.device)
}

async function pauseMonitoring(app: App, durationMs: number) {
  await app.updateSettings({ monitoring: false })
  app.clock.advanceTimeSync(durationMs)
  await app.updateSettings({ monitoring: true })
  return app
}

/** iOS suspends an app that has no location updates running. */
async function suspendApp(app: App, durationMs: number) {
  app.device.permissions.store.setState({ locationWhenInUse: 'blocked' })
  app.device.system.cycleForeground()
  await app.clock.waitForPendingWork()
  app.clock.advanceTimeSync(durationMs)
  return app
}

function emitCounter({ device }: App, stepCount: number, counterId = 'first boot') {
  device.sensors.emitSample('steps', { kind: 'counter', stepCount, counterId })
}

describe('the baseline', () => {
  describe.each([
    ['the app closed', relaunchAfter],
    ['monitoring off', pauseMonitoring],
    ['the app suspended', suspendApp],
  ])('with %s', (_name, interruptMonitoring) => {
    test.each([
      { durationMs: 3 * HOUR_MS - MINUTE_MS, isKept: true },
      { durationMs: 3 * HOUR_MS + MINUTE_MS, isKept: false },
    ])('for $durationMs ms has isKept=$isKept, silently', async ({ durationMs, isKept }) => {
      const firstApp = await launchMonitor()
      await firstApp.emitHeights(() => 0, 5)
      const { referenceSetAt } = firstApp.monitor.store.getState()
      const { emitHeights, monitor, readRemarks } = await interruptMonitoring(firstApp, durationMs)
      await emitHeights(() => 9, 20)
      expect(monitor.getSnapshot().relAltM).toBeCloseTo(isKept ? 9 : 0)
      expect(monitor.store.getState().referenceSetAt === referenceSetAt).toBe(isKept)
      expect(await readRemarks()).toEqual([])
    })
  })

  test('follows the weather across a restart, with few writes', async () => {
    const app = await launchMonitor()
    const recordWrite = jest.fn()
    app.device.system.store.setState({ isForeground: false })
    app.runtime.database.subscribe(recordWrite)
    await app.emitHeights((timeS) => timeS / 900, 4 * 3600)
    expect(recordWrite.mock.calls.length).toBeLessThan(50)
    const { emitHeights, monitor } = await relaunchAfter(app, MINUTE_MS)
    await emitHeights(() => 16 + 6, 1)
    expect(Math.abs(monitor.getSnapshot().relAltM! - 6)).toBeLessThan(1)
  })

  test('keeps the altitude while the sensors rest overnight with monitoring on', async () => {
    const { emitHeights, monitor, clock, readRemarks } = await launchMonitor()
    await emitHeights((timeS) => Math.min(6, timeS), 30)
    clock.advanceTimeSync(8 * HOUR_MS)
    await emitHeights(() => 40, 30)
    expect(monitor.getSnapshot().relAltM).toBeCloseTo(6, 0)
    expect(await readRemarks()).toHaveLength(1)
  })

  test('expires despite one-off readings', async () => {
    const { emitHeights, monitor, clock, updateSettings } = await launchMonitor()
    await emitHeights(() => 0, 1)
    await updateSettings({ monitoring: false })
    for (const expectedM of [9, 0]) {
      clock.advanceTimeSync(2 * HOUR_MS)
      const [snapshot] = await Promise.all([monitor.takeSnapshot(), emitHeights(() => 9, 2)])
      expect(snapshot.relAltM).toBeCloseTo(expectedM)
    }
  })

  test('is unchanged on a hill while steps are counted', async () => {
    const { world, clock, monitor, readRemarks } = await launchMonitorInWorld()
    world.startMotion({ gait: 'walking', verticalSpeedMps: 2 / 60 })
    clock.advanceTimeSync(5 * MINUTE_MS)
    expect(monitor.getSnapshot().relAltM).toBeCloseTo(10, 0)
    expect(await readRemarks()).toEqual([])
  })

  test('setReference is stored, and stays in effect when it cannot be', async () => {
    const app = await launchMonitor()
    await app.emitHeights((timeS) => Math.min(6, timeS), 30)
    expect(await app.monitor.setReference()).toBe(true)
    expect(app.monitor.store.getState()).toMatchObject({
      relAltM: { value: 0 },
      referenceSetAt: app.clock.getEpochMs(),
    })
    const { emitHeights, monitor, device } = await relaunchAfter(app, MINUTE_MS)
    await emitHeights(() => 0, 1)
    expect(monitor.getSnapshot().relAltM).toBeCloseTo(-6)
    failDatabaseWrites(device)
    await expect(monitor.setReference()).rejects.toThrow('full')
    expect(monitor.getSnapshot().relAltM).toBeCloseTo(0)
  })
})

describe('steps today', () => {
  test('are the platform’s daily total where there is one', async () => {
    const { device, monitor } = await launchMonitor()
    device.sensors.emitSample('steps', { kind: 'dailyTotal', stepCount: 4218 })
    expect(monitor.getSnapshot()).toMatchObject({ stepsToday: 4218, stepsCountedSince: null })
  })

  test('accumulate from a counter across a restart and a reboot', async () => {
    let app = await launchMonitor()
    const stepsCountedSince = app.clock.getEpochMs()
    emitCounter(app, 9000)
    emitCounter(app, 9100)
    app = await relaunchAfter(app, HOUR_MS)
    emitCounter(app, 9500)
    await app.clock.advanceTime(MINUTE_MS)
    app = await relaunchAfter(app, HOUR_MS)
    emitCounter(app, 30, 'second boot')
    expect(app.monitor.getSnapshot()).toMatchObject({ stepsToday: 530, stepsCountedSince })
  })

  test('roll over at local midnight, also without a sample', async () => {
    const app = await launchMonitor()
    app.clock.setUtcOffsetMinutes(11 * 60)
    emitCounter(app, 0)
    emitCounter(app, 700)
    app.clock.advanceTimeSync(HOUR_MS - MINUTE_MS)
    expect(app.monitor.store.getState().stepsToday.value).toBe(700)
    app.clock.advanceTimeSync(MINUTE_MS)
    expect(app.monitor.store.getState().stepsToday.value).toBe(0)
    emitCounter(app, 712)
    expect(app.monitor.getSnapshot()).toMatchObject({ stepsToday: 12, stepsCountedSince: null })
  })

  test('count from the launch when the app was closed at midnight', async () => {
    let app = await launchMonitor()
    emitCounter(app, 100)
    app = await relaunchAfter(app, 20 * HOUR_MS)
    emitCounter(app, 5000)
    expect(app.monitor.getSnapshot()).toMatchObject({
      stepsToday: 0,
      stepsCountedSince: app.clock.getEpochMs(),
    })
  })
})

test('the last shake survives a restart, and nothing survives "Delete all data"', async () => {
  const app = await launchMonitorInWorld()
  await app.runScenario(shakePhone)
  const { lastShakeAt, referenceSetAt } = app.monitor.store.getState()
  expect(lastShakeAt).toBeGreaterThan(referenceSetAt!)
  app.world.setRunning(false)
  const { monitor, runtime, clock } = await relaunchAfter(app, MINUTE_MS)
  expect(monitor.store.getState()).toMatchObject({ lastShakeAt, referenceSetAt })
  await clock.advanceUntilSettled(runtime.lifecycle.deleteAllData())
  expect(monitor.store.getState()).toMatchObject({ lastShakeAt: null, referenceSetAt: null })
})
