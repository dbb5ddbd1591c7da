import type { AdapterContext } from '@/adapters/context'
import { openRestartingWatch } from '@/adapters/restarting-watch'
import { shareSource } from '@/adapters/sensors/source-operators'
import type { CancelTimer } from '@/lib/device/clock'
import type { SensorSource, StepSample } from '@/lib/device/sensors'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { getLocalDayIndex } from '@/lib/utils/time'
import { startOfDay } from 'date-fns/startOfDay'
import type { Pedometer } from 'expo-sensors'

const POLL_INTERVAL_MS = 3000

type StepListener = (sample: StepSample) => void

export function createStepSource(
  pedometer: typeof Pedometer,
  context: AdapterContext
): SensorSource<StepSample> {
  const subscribeToSteps = context.platform === 'ios' ? pollDailyTotal : watchCounter
  return shareSource({
    isAvailable: () => pedometer.isAvailableAsync(),
    subscribe: (listener) => subscribeToSteps(pedometer, context, listener),
  })
}

/** Polls, because the library stops `watchStepCount` in the background. */
function pollDailyTotal(
  pedometer: typeof Pedometer,
  { clock }: AdapterContext,
  listener: StepListener
): Unsubscribe {
  let isSubscribed = true
  let cancelTimer: CancelTimer

  async function queryTotal(): Promise<void> {
    cancelTimer = clock.setTimeout(() => void queryTotal(), POLL_INTERVAL_MS)
    const epochMs = clock.getEpochMs()
    const result = await pedometer
      .getStepCountAsync(startOfDay(epochMs), new Date(epochMs))
      .catch(() => null)
    const isSameDay = getLocalDayIndex(clock, epochMs) === getLocalDayIndex(clock)
    if (result && isSubscribed && isSameDay)
      listener({ kind: 'dailyTotal', stepCount: result.steps })
  }

  void queryTotal()
  return () => {
    isSubscribed = false
    cancelTimer()
  }
}

/** On Android each watch counts from its own start, and reports 1 before the first step. */
function watchCounter(
  pedometer: typeof Pedometer,
  context: AdapterContext,
  listener: StepListener
): Unsubscribe {
  return openRestartingWatch(context, async () => {
    const counterId = `watch-${context.clock.getEpochMs()}`
    return pedometer.watchStepCount(({ steps }) =>
      listener({ kind: 'counter', stepCount: steps - 1, counterId })
    )
  })
}
