import type { Place } from '@/db/places'
import { createPlaceExitDetector } from '@/lib/detectors/place-exit'
import type { LocationFix } from '@/lib/device/location'
import { MINUTE_MS } from '@/lib/utils/time'
import { createFix, createPlace } from '@/test/support/fixes'

function createScenario(fields: Partial<Place> = {}) {
  const detector = createPlaceExitDetector()
  const state = { place: createPlace(fields), epochMs: 0, northM: 0, pendingCrossings: {} }
  const exitDistancesM: number[] = []

  function addFix(delayMs: number, northM: number, fixFields?: Partial<LocationFix>) {
    Object.assign(state, { epochMs: state.epochMs + delayMs, northM })
    const fix = createFix(state.epochMs, northM, fixFields)
    const result = detector.addFix(fix, [state.place], state.pendingCrossings)
    if (!result) return
    state.pendingCrossings = result.pendingCrossings
    state.place = result.changedPlaces[0] ?? state.place
    if (result.exitedPlaces.length > 0) exitDistancesM.push(northM)
  }

  /** One fix a second at 1.4 m/s. */
  function walkTo(targetM: number, fixFields?: Partial<LocationFix>) {
    do {
      const stepM = Math.max(-1.4, Math.min(1.4, targetM - state.northM))
      addFix(1000, state.northM + stepM, fixFields)
    } while (state.northM !== targetM)
  }

  return { state, exitDistancesM, addFix, walkTo }
}

test.each([
  [5, 180.6],
  [65, 215.6],
  [100, 250.6],
])('at accuracy %d m, fires on the first fix beyond the margin', (accuracyM, expectedM) => {
  const { walkTo, exitDistancesM } = createScenario()
  walkTo(400, { accuracyM })
  expect(exitDistancesM).toEqual([expect.closeTo(expectedM)])
})

test('ignores fixes worse than 100 m', () => {
  const { walkTo, state } = createScenario({ insideState: 'inside' })
  walkTo(600, { accuracyM: 101 })
  expect(state.place.insideState).toBe('inside')
})

test('unknown to outside is silent', () => {
  const { addFix, walkTo, state, exitDistancesM } = createScenario()
  addFix(0, 160)
  walkTo(300)
  expect(state.place.insideState).toBe('outside')
  expect(exitDistancesM).toEqual([])
})

test('hovering at the boundary for an hour fires once', () => {
  const { walkTo, state, exitDistancesM } = createScenario()
  while (state.epochMs < 60 * MINUTE_MS) [190, 155].forEach((targetM) => walkTo(targetM))
  expect(exitDistancesM).toHaveLength(1)
})

test('an exit within the cooldown is silent and does not extend it', () => {
  const { addFix, walkTo, exitDistancesM } = createScenario()
  const exitCounts = [0, 5, 5].map((waitMinutes) => {
    walkTo(140)
    addFix(waitMinutes * MINUTE_MS, 140)
    walkTo(190)
    return exitDistancesM.length
  })
  expect(exitCounts).toEqual([1, 1, 2])
})

test('a cooldown that starts in the future has expired', () => {
  const { walkTo, exitDistancesM } = createScenario({ lastExitAt: 5 * MINUTE_MS })
  walkTo(200)
  expect(exitDistancesM).toHaveLength(1)
})

test.each([
  ['one outlier', 1000, [600], null],
  ['one outlier while walking', 1000, [600], 1.4],
  ['outliers for 20 s', 1000, Array(20).fill(600), null],
  ['two outliers a minute apart', MINUTE_MS, [600, 600], null],
])('%s gives no exit', (_name, intervalMs, outlierPositionsM, speedMps) => {
  const { addFix, exitDistancesM } = createScenario()
  for (const northM of [0, 0, ...outlierPositionsM, 0, 0]) addFix(intervalMs, northM, { speedMps })
  expect(exitDistancesM).toEqual([])
})

test('a weak outlier with a false speed gives no exit', () => {
  const { addFix, exitDistancesM } = createScenario({ radiusM: 50 })
  for (let index = 0; index < 3; index++) addFix(MINUTE_MS, 0)
  addFix(MINUTE_MS, 100, { accuracyM: 30, speedMps: 1 })
  expect(exitDistancesM).toEqual([])
})

test('an outlier into a place does not enter it', () => {
  const { addFix, exitDistancesM } = createScenario()
  for (const northM of [600, 600, 0, 600, 600, 600, 600]) addFix(MINUTE_MS, northM)
  expect(exitDistancesM).toEqual([])
})

test('a vehicle that reports no speed exits on the first fix beyond the margin', () => {
  const { addFix, exitDistancesM } = createScenario({ radiusM: 1000 })
  for (let northM = 0; northM < 1500; northM += 40) addFix(2000, northM)
  expect(exitDistancesM).toEqual([1040])
})

test.each([
  [31, 1100, 0],
  [29, 1100, 1],
  [31, 900, 1],
])('after %d min without a fix, a jump of %d m gives %d exits', (gapMinutes, northM, exitCount) => {
  const { addFix, state, exitDistancesM } = createScenario()
  for (let index = 0; index < 5; index++) addFix(MINUTE_MS, 0)
  for (const delayMs of [gapMinutes * MINUTE_MS, 15_000, 15_000]) addFix(delayMs, northM)
  expect(state.place.insideState).toBe('outside')
  expect(exitDistancesM).toHaveLength(exitCount)
})
