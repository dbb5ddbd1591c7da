import { createNodeDevice } from '@/dev/fakes/node-device'
import { climbStairs, holdMagnet, shakePhone } from '@/dev/world/sensor-scenarios'
import { encodeMessage, HEARTBEAT_TIMEOUT_MS } from '@/lib/watch/protocol'
import { attachWorld, launchRuntime } from '@/test/support/runtime'
import { launchWithWatch } from '@/test/unit/watch/watch-harness'

test.each([
  ['shake', (world) => shakePhone(world)],
  ['magnet', (world) => holdMagnet(world)],
  ['floor', (world) => climbStairs(world, 2)],
])('a %s that both devices detect is one remark, from the watch', async (kind, runScenario) => {
  const app = await launchWithWatch()
  await app.clock.advanceUntilSettled(runScenario(app.world))
  await app.clock.advanceTime(15_000)

  expect(app.getWatchTexts()).toHaveLength(1)
  expect(await app.readRemarks()).toMatchObject([
    { kind, source: 'watch', engine: 'rules', spoken: true, text: app.getWatchTexts()[0] },
  ])
  expect(app.getHapticCount()).toBe(1)
  expect(app.getSpokenTexts()).toEqual([])
  expect(app.getOutbox()).toEqual([])
})

test.each([
  ['unreachable', (app) => app.setLink({ isReachable: false })],
  ['unpaired', (app) => app.setLink({ isPaired: false })],
  ['not worn', (app) => app.watch.session.setWorn(false)],
  ['not monitoring', (app) => app.watch.session.setMonitoring(false)],
])('the phone resumes at once when the watch is %s', async (_name, changeWatch) => {
  const app = await launchWithWatch()
  changeWatch(app)
  await app.shakeBoth()

  expect(await app.readSources()).toEqual(['phone'])
  expect(app.getSpokenTexts()).toHaveLength(1)
})

test('an event suppressed after the last heartbeat is published at the timeout', async () => {
  const app = await launchWithWatch()
  app.setLink({ getDeliveryDelaysMs: () => [] })
  await app.shakeBoth()
  expect(await app.readSources()).toEqual([])

  await app.clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
  expect(app.getWatchDetectors()).toEqual([])
  expect(await app.readSources()).toEqual(['phone'])

  app.setLink({ getDeliveryDelaysMs: () => [50] })
  await app.clock.advanceTime(1000)
  expect(await app.readSources()).toEqual(['phone'])
  expect(app.getOutbox()).toEqual([])
})

test('the phone suppresses only the detectors that the watch runs', async () => {
  const { device, clock, readRemarks } = await launchRuntime()
  const { world } = attachWorld(device)
  device.watchBridge.store.setState({ isPaired: true })
  const sendStatus = () =>
    device.watchBridge.watchEndpoint.sendMessage(
      encodeMessage({
        type: 'status',
        status: { sentAt: clock.getEpochMs(), isWorn: true, activeDetectors: ['floor', 'shake'] },
      })
    )
  sendStatus()
  await clock.advanceUntilSettled(shakePhone(world))
  sendStatus()
  await clock.advanceUntilSettled(holdMagnet(world))
  expect(await readRemarks()).toMatchObject([{ kind: 'magnet', source: 'phone' }])

  await clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
  expect(await readRemarks()).toHaveLength(1)
})

test('the watch’s cooldown carries over to the phone', async () => {
  const app = await launchWithWatch()
  await app.shakeWrist()
  app.setLink({ isReachable: false })
  await app.clock.advanceTime(15_000)
  await app.shakeBoth()
  expect(await app.readSources()).toEqual(['watch'])

  await app.clock.advanceTime(15_000)
  await app.shakeBoth()
  expect(await app.readSources()).toEqual(['watch', 'phone'])
})

test('the phone’s cooldown carries over to the watch', async () => {
  const app = await launchWithWatch()
  app.watch.session.setWorn(false)
  await app.shakeBoth()
  await app.clock.advanceTime(15_000)
  app.watch.session.setWorn(true)
  await app.shakeBoth()
  expect(app.getHapticCount()).toBe(0)

  await app.clock.advanceTime(15_000)
  await app.shakeBoth()
  expect(await app.readSources()).toEqual(['phone', 'watch'])
})

test.each([[{ shakeThresholdG: 6 }], [{ shakeOn: false }], [{ monitoring: false }]])(
  'the watch obeys the setting %j',
  async (changes) => {
    const app = await launchWithWatch()
    await app.runtime.settings.updateSettings(changes)
    await app.shakeBoth()

    expect(app.getHapticCount()).toBe(0)
    expect(await app.readRemarks()).toEqual([])
  }
)

test.each([
  ['quietHours', ({ settings }) => settings.updateSettings({ quietStart: 600, quietEnd: 60 })],
  ['snoozed', ({ remarks }) => remarks.setSnoozed(true)],
  ['travelling', ({ location }) => location.store.setState({ isTravelling: true })],
])('the watch plays its haptic but does not speak: %s', async (unspokenReason, silenceSpeech) => {
  const app = await launchWithWatch()
  await silenceSpeech(app.runtime)
  await app.shakeBoth()

  expect(app.getHapticCount()).toBe(1)
  expect([...app.getWatchTexts(), ...app.getSpokenTexts()]).toEqual([])
  expect(await app.readRemarks()).toMatchObject([
    { source: 'watch', spoken: false, unspokenReason },
  ])
})

describe.each([
  ['phone', (app) => app.clock.advanceUntilSettled(app.runtime.monitor.setReference())],
  ['watch', (app) => app.watch.session.setReference()],
])('a reference set on the %s', (_name, setReference) => {
  function expectAltitudes(app, expectedM: number) {
    expect(app.runtime.monitor.getSnapshot().relAltM).toBeCloseTo(expectedM, 0)
    expect(app.watch.session.getRelativeAltitudeM()).toBeCloseTo(expectedM, 0)
  }

  test('resets both, once', async () => {
    const app = await launchWithWatch()
    await app.clock.advanceUntilSettled(climbStairs(app.world, 2))
    expectAltitudes(app, 6)
    await setReference(app)
    await app.clock.advanceTime(1000)
    expectAltitudes(app, 0)

    const { referenceSetAt } = app.runtime.monitor.store.getState()
    await app.clock.advanceTime(20_000)
    expect(app.runtime.monitor.store.getState().referenceSetAt).toBe(referenceSetAt)
  })

  test('while unreachable is adopted later, at the height where it was set', async () => {
    const app = await launchWithWatch()
    await app.clock.advanceUntilSettled(climbStairs(app.world, 2))
    app.setLink({ isReachable: false })
    await setReference(app)
    await app.clock.advanceUntilSettled(climbStairs(app.world, 3))
    app.setLink({ isReachable: true })
    await app.clock.advanceTime(1000)
    expectAltitudes(app, 9)
  })
})

test('stopping the runtime during a hand-over leaves no timer or subscription', async () => {
  const app = await launchWithWatch()
  app.setModel({ condition: 'slow' })
  await app.shakeWrist()
  await app.clock.advanceUntilSettled(app.runtime.lifecycle.stopRuntime())
  expect(app.listOpenResources()).toEqual([])
})

test.each(['ios', 'android'] as const)('an unpaired %s phone sends nothing', async (platform) => {
  const device = await createNodeDevice({ platform })
  const sendMessage = jest.spyOn(device.services.watchBridge, 'sendMessage')
  const updateContext = jest.spyOn(device.services.watchBridge, 'updateContext')
  const app = await launchRuntime(device)
  await app.runtime.settings.updateSettings({ voiceRate: 1.2 })
  await app.clock.advanceUntilSettled(shakePhone(attachWorld(device).world))

  expect(await app.readRemarks()).toMatchObject([{ source: 'phone' }])
  expect(sendMessage).not.toHaveBeenCalled()
  expect(updateContext).not.toHaveBeenCalled()
})
