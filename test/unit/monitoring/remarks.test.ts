import {
  climbStairs,
  holdMagnet,
  jogInCircle,
  passWeatherFront,
  rideLift,
  shakePhone,
  turnPhone,
  WEATHER_FRONT_DURATION_MS,
} from '@/dev/world/sensor-scenarios'
import { launchMonitorInWorld } from '@/test/support/monitoring'
import { failDatabaseWrites } from '@/test/support/runtime'

async function triggerEveryDetector(world) {
  await climbStairs(world, 2)
  await shakePhone(world)
  await holdMagnet(world)
}

test('each detector’s remark is spoken, and logged with its measurement', async () => {
  const { runScenario, readRemarks, getSpokenTexts } = await launchMonitorInWorld()
  await runScenario(triggerEveryDetector)
  await runScenario((world) => rideLift(world, -6))
  const remarks = await readRemarks()
  expect(remarks).toMatchObject([
    { kind: 'floor', spoken: true, relAltM: expect.closeTo(6, 0) },
    { kind: 'shake', spoken: true, peakG: expect.closeTo(3.4, 0) },
    { kind: 'magnet', spoken: true, deltaUT: expect.closeTo(137, -1) },
    { kind: 'floor', text: 'About 18 metres down. That’s 12 below your reference.' },
  ])
  expect(getSpokenTexts()).toEqual(remarks.map(({ text }) => text))
})

test('jogging, turning, a gentle shake and a weather front are silent', async () => {
  const { runScenario, readRemarks, monitor, world, clock } = await launchMonitorInWorld()
  await runScenario(jogInCircle)
  await runScenario(() => turnPhone(world, 180))
  await runScenario(() => shakePhone(world, 1.8))
  void passWeatherFront(world)
  clock.advanceTimeSync(WEATHER_FRONT_DURATION_MS)
  expect(await readRemarks()).toEqual([])
  expect(Math.abs(monitor.getSnapshot().relAltM!)).toBeLessThan(1)
})

test('acceptance 11: in quiet hours a shake is logged but not spoken', async () => {
  const { runScenario, readRemarks, getSpokenTexts, updateSettings } = await launchMonitorInWorld()
  await updateSettings({ quietStart: 11 * 60, quietEnd: 13 * 60 })
  await runScenario(shakePhone)
  expect(await readRemarks()).toMatchObject([
    { kind: 'shake', spoken: false, unspokenReason: 'quietHours' },
  ])
  expect(getSpokenTexts()).toEqual([])
})

test.each([
  [{ floorOn: false }, ['shake', 'magnet']],
  [{ shakeOn: false }, ['floor', 'magnet']],
  [{ magnetOn: false }, ['floor', 'shake']],
  [{ floorThresholdM: 7, shakeThresholdG: 5, magnetDeltaUT: 150 }, []],
  [{ monitoring: false }, []],
])('%j applies at once, also while the readings are retained', async (changes, expectedKinds) => {
  const { runScenario, readRemarkKinds, updateSettings, monitor } = await launchMonitorInWorld()
  monitor.retainReadings(['relAltM', 'fieldUT', 'accelPeakG'])
  await updateSettings(changes)
  await runScenario(triggerEveryDetector)
  expect(await readRemarkKinds()).toEqual(expectedKinds)
  expect(monitor.getSnapshot().relAltM).toBeCloseTo(6, 0)
})

test('switching monitoring off and on does not end a cooldown', async () => {
  const { runScenario, readRemarkKinds, updateSettings } = await launchMonitorInWorld()
  for (let round = 0; round < 2; round++) {
    await runScenario(shakePhone)
    await runScenario(holdMagnet)
    await updateSettings({ monitoring: false })
    await updateSettings({ monitoring: true })
  }
  expect(await readRemarkKinds()).toEqual(['shake', 'magnet'])
})

test('changes during a gap in all samples are silent', async () => {
  const { world, clock, readRemarks, monitor } = await launchMonitorInWorld()
  world.setRunning(false)
  world.state.heightM += 15
  world.startMotion({ magnetFieldUT: 200, gait: 'jogging' })
  await clock.advanceTime(60_000)
  world.setRunning(true)
  await clock.advanceTime(20_000)
  expect(await readRemarks()).toEqual([])
  expect(monitor.getSnapshot().relAltM).toBeCloseTo(15, 0)
})

test('squeezing the phone changes its pressure without a floor remark', async () => {
  const { world, clock, readRemarks, monitor } = await launchMonitorInWorld()
  for (const changeHpa of [2, -3, 1]) {
    world.state.seaLevelPressureHpa += changeHpa
    await clock.advanceTime(2000)
  }
  await clock.advanceTime(20_000)
  expect(await readRemarks()).toEqual([])
  expect(monitor.getSnapshot().relAltM).toBeCloseTo(0, 0)
})

test('monitoring and speech continue when writes fail, and the user is told once', async () => {
  const { runScenario, device, getSpokenTexts, notices } = await launchMonitorInWorld()
  failDatabaseWrites(device)
  await runScenario(triggerEveryDetector)
  expect(getSpokenTexts()).toHaveLength(3)
  expect(notices).toMatchObject([{ severity: 'warning' }])
})

test('monitoring continues when the speech engine is silent', async () => {
  const { runScenario, device, readRemarks, clock } = await launchMonitorInWorld()
  device.speech.store.setState({ condition: 'silent' })
  await runScenario(triggerEveryDetector)
  await clock.advanceTime(60_000)
  expect(await readRemarks()).toMatchObject(Array(3).fill({ unspokenReason: 'audioUnavailable' }))
})

test('an interceptor can hold an event and publish it later with its original time', async () => {
  const { runScenario, monitor, readRemarks } = await launchMonitorInWorld()
  const interceptEvent = jest.fn((_event) => true)
  monitor.setEventInterceptor(interceptEvent)
  await runScenario(shakePhone)
  expect(await readRemarks()).toEqual([])
  await monitor.publishEvent(interceptEvent.mock.calls[0][0], 1234)
  expect(await readRemarks()).toMatchObject([{ kind: 'shake', createdAt: 1234 }])
})

test('an external shake shows on the tile and runs the rest of its cooldown', async () => {
  const { runScenario, monitor, readRemarkKinds, clock } = await launchMonitorInWorld()
  monitor.applyExternalEvent({ kind: 'shake', peakG: 5 }, 25_000)
  monitor.applyExternalEvent({ kind: 'shake', peakG: 9 }, 3_600_000)
  expect(monitor.getSnapshot()).toMatchObject({
    accelPeakG: 5,
    lastShakeAt: clock.getEpochMs() - 25_000,
  })
  await runScenario(shakePhone)
  expect(await readRemarkKinds()).toEqual([])
  await clock.advanceTime(1000)
  await runScenario(shakePhone)
  expect(await readRemarkKinds()).toEqual(['shake'])
})
