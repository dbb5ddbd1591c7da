import { createNodeDevice } from '@/dev/fakes/node-device'
import type { LocationFix } from '@/lib/device/location'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { createFix } from '@/test/support/fixes'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'

const REQUEST = { maxAgeMs: 5000, targetAccuracyM: 20, timeoutMs: 10_000 }

async function launchTracker({ monitoring = false } = {}) {
  const app = await launchRuntime()
  await app.runtime.settings.updateSettings({ monitoring })
  return {
    ...app,
    tracker: app.runtime.location,
    async readProfile() {
      await app.clock.advanceTime(0)
      return app.device.location.store.getState().profile
    },
    async emitFix(delayMs: number, northM: number, fields?: Partial<LocationFix>) {
      await app.clock.advanceTime(delayMs)
      const fix = createFix(app.clock.getEpochMs(), northM, fields)
      app.device.location.emitFix(fix)
      return fix
    },
    collectFixes() {
      const fixes: LocationFix[] = []
      app.runtime.location.subscribeToFixes('walk', (fix) => fixes.push(fix))
      return fixes
    },
  }
}

describe('validation', () => {
  test('drops unusable fixes and nulls invalid optional values', async () => {
    const { emitFix, collectFixes, clock } = await launchTracker()
    const fixes = collectFixes()
    const invalidFields = [
      { lat: NaN },
      { lat: 91 },
      { lon: Infinity },
      { lat: 0, lon: 0 },
      { accuracyM: -1 },
      { accuracyM: 0 },
      { epochMs: NaN },
    ]
    for (const fields of invalidFields) await emitFix(1000, 0, fields)
    const epochMs = clock.getEpochMs()
    await emitFix(0, 0, { speedMps: -1, courseDeg: -1, altitudeM: NaN, epochMs: epochMs + 0.25 })
    expect(fixes).toEqual([createFix(epochMs, 0)])
  })

  test('orders a batch and drops the fixes that the subscription delivered', async () => {
    const { emitFix, collectFixes, tracker, clock } = await launchTracker()
    const fixes = collectFixes()
    const liveFixes = [await emitFix(1000, 0), await emitFix(1000, 1)]
    const laterFixes = [1, 2].map((index) => createFix(clock.getEpochMs() + index * 1000, index))
    await clock.advanceTime(2000)
    tracker.ingestFixes([...liveFixes, ...laterFixes].reverse())
    expect(fixes).toEqual([...liveFixes, ...laterFixes])
  })

  test.each([-HOUR_MS, HOUR_MS])(
    'keeps delivering after a clock change of %d ms',
    async (changeMs) => {
      const { emitFix, collectFixes, clock } = await launchTracker()
      const fixes = collectFixes()
      await emitFix(1000, 0)
      clock.setEpochMs(clock.getEpochMs() + changeMs)
      await emitFix(1000, 1)
      await emitFix(1000, 2)
      expect(fixes).toHaveLength(3)
    }
  )

  test('a timestamp far in the future does not block later fixes', async () => {
    const { emitFix, collectFixes } = await launchTracker()
    const fixes = collectFixes()
    await emitFix(1000, 0, { epochMs: Date.UTC(2046, 0) })
    const nextFix = await emitFix(1000, 1)
    expect(fixes.at(-1)).toEqual(nextFix)
  })
})

describe('registration', () => {
  test('runs at the fastest requested profile', async () => {
    const { tracker, readProfile } = await launchTracker()
    const listener = () => {}
    const releaseNearPlace = tracker.subscribeToFixes('nearPlace', listener)
    const releaseWalk = tracker.subscribeToFixes('walk', listener)
    expect(await readProfile()).toBe('walk')
    releaseWalk()
    expect(await readProfile()).toBe('nearPlace')
    releaseNearPlace()
    expect(await readProfile()).toBeNull()
  })

  test('follows the location permission', async () => {
    const { device, readProfile } = await launchTracker({ monitoring: true })
    device.permissions.store.setState({ locationWhenInUse: 'blocked' })
    device.system.cycleForeground()
    expect(await readProfile()).toBeNull()
    device.permissions.store.setState({ locationWhenInUse: 'granted' })
    device.system.cycleForeground()
    expect(await readProfile()).toBe('balanced')
  })

  test('registers again and rereads isEnabled on each foreground', async () => {
    const { device, tracker, readProfile } = await launchTracker({ monitoring: true })
    await readProfile()
    device.location.store.setState({ profile: null, isEnabled: false })
    device.system.cycleForeground()
    expect(await readProfile()).toBe('balanced')
    expect(tracker.store.getState().isEnabled).toBe(false)
  })

  test('a launch with monitoring off ends the task of an earlier process', async () => {
    const { device, killProcess, collectFixes, readProfile } = await launchTracker()
    collectFixes()
    expect(await readProfile()).toBe('walk')
    killProcess()
    await launchRuntime(device)
    expect(await readProfile()).toBeNull()
  })

  test('retries a failed registration', async () => {
    const device = await createNodeDevice()
    const setProfile = jest.spyOn(device.services.location, 'setProfile')
    setProfile.mockRejectedValue(new Error('unavailable'))
    await launchRuntime(device)
    await device.clock.advanceTime(1000)
    setProfile.mockRestore()
    await device.clock.advanceTime(30_000)
    expect(device.location.store.getState().profile).toBe('balanced')
  })

  test('starts and stops cleanly while every service call hangs', async () => {
    const device = await createNodeDevice()
    for (const name of ['setProfile', 'isEnabled', 'getLastKnownFix']) {
      device.services.location[name] = createPendingPromise
    }
    const { runtime, clock, listOpenResources } = await launchRuntime(device)
    const request = runtime.location.requestFix(REQUEST)
    await clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
    expect(await request).toBeNull()
    expect(listOpenResources()).toEqual([])
  })
})

describe('requestFix', () => {
  test('resolves at the target accuracy and releases the service', async () => {
    const { tracker, emitFix, readProfile } = await launchTracker()
    const onProgress = jest.fn()
    const request = tracker.requestFix({ ...REQUEST, onProgress })
    for (const accuracyM of [65, 90, 12]) await emitFix(1000, 0, { accuracyM })
    expect(await request).toMatchObject({ accuracyM: 12 })
    expect(onProgress.mock.calls.map(([fix]) => fix.accuracyM)).toEqual([65, 12])
    expect(await readProfile()).toBeNull()
  })

  test('resolves to the best fix at the timeout', async () => {
    const { tracker, emitFix, clock } = await launchTracker()
    const request = tracker.requestFix(REQUEST)
    for (const accuracyM of [90, 40, 65]) await emitFix(1000, 0, { accuracyM })
    expect(await clock.advanceUntilSettled(request)).toMatchObject({ accuracyM: 40 })
  })

  test('uses the cached fix only within maxAgeMs', async () => {
    const { tracker, emitFix, clock } = await launchTracker()
    const cachedFix = await emitFix(0, 0)
    expect(await tracker.requestFix(REQUEST)).toEqual(cachedFix)
    await clock.advanceTime(6000)
    expect(await clock.advanceUntilSettled(tracker.requestFix(REQUEST))).toBeNull()
  })

  test('resolves without waiting when aborted or when location is switched off', async () => {
    const { tracker, device } = await launchTracker()
    const controller = new AbortController()
    const request = tracker.requestFix({ ...REQUEST, signal: controller.signal })
    controller.abort()
    expect(await request).toBeNull()
    device.location.store.setState({ isEnabled: false })
    expect(await tracker.requestFix(REQUEST)).toBeNull()
  })
})

describe('travelling', () => {
  test('lasts 2 min after a fix faster than 7 m/s', async () => {
    const { tracker, emitFix, clock } = await launchTracker({ monitoring: true })
    await emitFix(0, 0, { speedMps: 7 })
    expect(tracker.store.getState().isTravelling).toBe(false)
    await emitFix(1000, 7, { speedMps: 7.1 })
    clock.setEpochMs(clock.getEpochMs() + HOUR_MS)
    await clock.advanceTime(2 * MINUTE_MS - 1)
    expect(tracker.store.getState().isTravelling).toBe(true)
    await clock.advanceTime(1)
    expect(tracker.store.getState().isTravelling).toBe(false)
  })

  test.each([
    ['steady movement without a speed', [0, 60, 120], null, true],
    ['one outlier', [0, 0, 600, 0, 0], null, false],
    ['one outlier that reports a speed', [0, 0, 600, 0, 0], 9, false],
    ['a position shift', [0, 0, 600, 600, 600], null, false],
  ])('%s', async (_name, positionsM, outlierSpeedMps, expected) => {
    const { tracker, emitFix } = await launchTracker({ monitoring: true })
    for (const northM of positionsM) {
      await emitFix(2000, northM, { speedMps: northM === 600 ? outlierSpeedMps : null })
    }
    expect(tracker.store.getState().isTravelling).toBe(expected)
  })
})
