import type { CancelTimer } from '@/lib/device/clock'
import type { StepSample } from '@/lib/device/sensors'
import type { ModuleContext } from '@/lib/module'
import type { SampleConsumer } from '@/lib/monitoring/sensor-stream'
import { createStoredValue } from '@/lib/stored-value'
import { getLocalDayIndex, SECOND_MS } from '@/lib/utils/time'
import * as v from 'valibot'

/** A step counter may hold steps back for 10 s. */
export const STEPPING_TIMEOUT_MS = 12 * SECOND_MS
const SAVE_DELAY_MS = 30 * SECOND_MS

const stepTotalSchema = v.object({
  dayIndex: v.number(),
  stepCount: v.number(),
  /** Epoch milliseconds, when the steps between midnight and then are unknown. */
  countedSince: v.nullable(v.number()),
  /** The reading of the running counter up to which `stepCount` is complete. */
  counter: v.nullable(v.object({ counterId: v.string(), stepCount: v.number() })),
})

type StepTotal = v.InferOutput<typeof stepTotalSchema>
type CounterReading = NonNullable<StepTotal['counter']>
type DailySteps = Pick<StepTotal, 'stepCount' | 'countedSince'>

export interface StepCounter extends SampleConsumer<StepSample> {
  loadTotal(): Promise<void>
  getStepsToday(): DailySteps
  isStepping(nowMs: number): boolean
}

export function createStepCounter({ services: { clock }, database }: ModuleContext): StepCounter {
  const storedTotal = createStoredValue(database, 'stepTotal', stepTotalSchema)
  let total: StepTotal | null = null
  let isFirstSample = true
  let lastStepMs = -Infinity
  let cancelSave: CancelTimer | null = null

  function getStepsToday(): DailySteps {
    return total?.dayIndex === getLocalDayIndex(clock)
      ? total
      : { stepCount: 0, countedSince: null }
  }

  function accumulateSteps(reading: CounterReading): DailySteps {
    const unknownStart = { stepCount: 0, countedSince: clock.getEpochMs() }
    if (!total?.counter) return unknownStart
    const isSameCounter = reading.counterId === total.counter.counterId
    const addedCount = Math.max(
      0,
      reading.stepCount - (isSameCounter ? total.counter.stepCount : 0)
    )
    // Steps taken while nothing was listening cannot be divided between two days.
    const isMidnightMissed = isFirstSample && total.dayIndex !== getLocalDayIndex(clock)
    if (isMidnightMissed && (addedCount > 0 || !isSameCounter)) return unknownStart
    const { stepCount, countedSince } = getStepsToday()
    return { stepCount: stepCount + addedCount, countedSince }
  }

  function saveTotal(): void {
    cancelSave?.()
    cancelSave = null
    // After a failed write, the next reading of the same counter restores the missing steps.
    if (total) storedTotal.saveValue(total).catch(() => undefined)
  }

  return {
    getStepsToday,
    isStepping: (nowMs) => nowMs - lastStepMs < STEPPING_TIMEOUT_MS,
    async loadTotal() {
      total = await storedTotal.loadValue()
    },
    addSample(sample, nowMs) {
      const previous = total
      const dayIndex = getLocalDayIndex(clock)
      const counter = sample.kind === 'counter' ? sample : null
      const { stepCount, countedSince } = counter
        ? accumulateSteps(counter)
        : { stepCount: sample.stepCount, countedSince: null }
      const hasNewSteps = stepCount > getStepsToday().stepCount
      if (hasNewSteps && !isFirstSample) lastStepMs = nowMs
      total = { dayIndex, stepCount, countedSince, counter }
      isFirstSample = false

      if (!counter) return
      if (counter.counterId !== previous?.counter?.counterId || dayIndex !== previous.dayIndex) {
        saveTotal()
      } else if (hasNewSteps) {
        cancelSave ??= clock.setTimeout(saveTotal, SAVE_DELAY_MS)
      }
    },
    endSequence() {
      isFirstSample = true
      lastStepMs = -Infinity
      if (cancelSave) saveTotal()
    },
  }
}
