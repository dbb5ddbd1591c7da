import { decodeWatchMessage, encodeMessage, HEARTBEAT_TIMEOUT_MS } from '@/lib/watch/protocol'
import { launchRuntime } from '@/test/support/runtime'
import { launchWithWatch } from '@/test/unit/watch/watch-harness'
import fc from 'fast-check'

const MAX_DELAY_MS = 45_000
/** Longer than the shake cooldown, so that every round's shake is an event. */
const ROUND_DURATION_MS = 35_000

/** Per message: no delay loses it, several duplicate it, and unequal delays reorder messages. */
const deliveryPlans = fc.array(
  fc.array(fc.oneof(fc.nat(200), fc.nat(4000), fc.nat(MAX_DELAY_MS)), { maxLength: 3 }),
  { minLength: 7, maxLength: 40 }
)

const rounds = fc.array(
  fc.record({
    isWristOnly: fc.boolean(),
    isReachable: fc.boolean(),
    isWorn: fc.constantFrom(true, true, true, false),
    reachabilityFlipDelayMs: fc.option(fc.nat(6000), { freq: 2 }),
  }),
  { minLength: 2, maxLength: 4 }
)

test('over any unreliable link, each event is logged once and suppression ends', async () => {
  const property = fc.asyncProperty(deliveryPlans, rounds, async (plans, sampledRounds) => {
    const app = await launchWithWatch()
    const { clock, watch, setLink } = app
    let messageCount = 0
    let eventCount = 0
    app.setModel({ condition: 'available' })
    setLink({ getDeliveryDelaysMs: () => plans[messageCount++ % plans.length] })

    for (const { isWristOnly, isReachable, isWorn, reachabilityFlipDelayMs } of sampledRounds) {
      const previousWatchCount = app.getWatchTexts().length
      const previousPhoneCount = app.getSpokenTexts().length
      setLink({ isReachable })
      watch.session.setWorn(isWorn)
      if (reachabilityFlipDelayMs !== null) {
        clock.setTimeout(() => setLink({ isReachable: !isReachable }), reachabilityFlipDelayMs)
      }
      await (isWristOnly ? app.shakeWrist() : app.shakeBoth())
      await clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
      if (!isWorn || !app.device.watchBridge.watchEndpoint.isReachable()) {
        expect(app.getWatchDetectors()).toEqual([])
      }
      await clock.advanceTime(ROUND_DURATION_MS - HEARTBEAT_TIMEOUT_MS)

      // Two devices that cannot communicate may each speak, but neither repeats itself.
      const isDetectable = isWorn || !isWristOnly
      const watchCount = app.getWatchTexts().length - previousWatchCount
      const phoneCount = app.getSpokenTexts().length - previousPhoneCount
      expect(Math.max(watchCount, phoneCount)).toBe(Number(isDetectable))
      if (isWristOnly) expect(phoneCount).toBe(0)
      eventCount += Number(isDetectable)
    }

    // The watch goes silent while its delayed heartbeats keep arriving.
    setLink({ isReachable: true, getDeliveryDelaysMs: () => [] })
    await clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
    const suppressedKinds = [...app.getWatchDetectors()]
    app.runtime.watch.store.subscribe((link) => suppressedKinds.push(...link.watchDetectors))
    app.world.setRunning(false)
    await clock.advanceTime(MAX_DELAY_MS)
    expect(suppressedKinds).toEqual([])

    setLink({ getDeliveryDelaysMs: () => [50] })
    await clock.advanceTime(1000)
    const remarks = await app.readRemarks()
    const getTexts = (source) =>
      remarks.filter((remark) => remark.source === source).map(({ text }) => text)
    expect(remarks).toHaveLength(eventCount)
    expect(app.getSpokenTexts()).toEqual(getTexts('phone'))
    expect(app.getWatchTexts()).toEqual(expect.arrayContaining(getTexts('watch')))
    expect(app.getOutbox()).toEqual([])
  })
  await fc.assert(property, { numRuns: 30 })
})

test('while a rewrite request is answered in time, only one device speaks', async () => {
  const property = fc.asyncProperty(deliveryPlans, fc.nat(1400), async (plans, latencyMs) => {
    const app = await launchWithWatch()
    let messageCount = 0
    app.setLink({
      getDeliveryDelaysMs: (payload) => [
        ...(/"rewriteRequest"|"acknowledgement"/.test(payload) ? [latencyMs] : []),
        ...plans[messageCount++ % plans.length].map((delayMs) => 4 * delayMs),
      ],
    })
    await app.clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
    await app.shakeBoth()
    await app.clock.advanceTime(HEARTBEAT_TIMEOUT_MS)
    expect([...app.getWatchTexts(), ...app.getSpokenTexts()]).toHaveLength(1)
  })
  await fc.assert(property, { numRuns: 30 })
})

test('a malformed or unknown-version message is ignored', async () => {
  const { device, clock, runtime, readRemarks } = await launchRuntime()
  device.watchBridge.store.setState({ isPaired: true })
  await clock.advanceTime(1000)
  const sentAt = clock.getEpochMs()
  const status = { sentAt, isWorn: true, activeDetectors: ['shake'] }
  const event = { kind: 'shake', peakG: 3 }
  const remark = { id: '1', detectedAt: sentAt, logStartedAt: 0, event, text: 'A', engine: 'rules' }
  const encodeReport = (changes) =>
    encodeMessage({ type: 'report', remark: { ...remark, ...changes } })
  const initialLink = runtime.watch.store.getState()

  const invalidPayloads = [
    ...fc.sample(fc.oneof(fc.anything(), fc.json()), 200),
    JSON.stringify({ version: 2, type: 'status', status }),
    JSON.stringify({ version: 2, type: 'report', remark }),
    JSON.stringify({ type: 'report', remark }),
    encodeMessage({ type: 'status', status: { ...status, activeDetectors: ['placeExit'] } }),
    encodeReport({}).slice(0, -1),
    encodeReport({}).replace('"peakG":3', '"peakG":1e999'),
    encodeReport({ event: { kind: 'placeExit' } }),
    encodeReport({ event: { kind: 'floor', deltaM: 3 } }),
    encodeReport({ text: '' }),
    encodeReport({ text: 'a'.repeat(10_000) }),
    encodeReport({ detectedAt: 1e30 }),
  ]
  for (const payload of invalidPayloads) {
    expect(decodeWatchMessage(payload)).toBeNull()
    device.watchBridge.watchEndpoint.sendMessage(payload)
  }
  await clock.advanceTime(1000)
  expect(runtime.watch.store.getState()).toEqual(initialLink)
  expect(await readRemarks()).toEqual([])

  device.watchBridge.watchEndpoint.sendMessage(encodeReport({}))
  await clock.advanceTime(1000)
  expect(await readRemarks()).toHaveLength(1)
})
