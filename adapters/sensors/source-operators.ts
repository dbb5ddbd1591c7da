import type { SensorSource } from '@/lib/device/sensors'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'

/** Serves any number of listeners from one subscription to `source`. */
export function shareSource<Sample>(source: SensorSource<Sample>): SensorSource<Sample> {
  const samples = createEmitter<Sample>()
  let unsubscribeFromSource: Unsubscribe | null = null

  return {
    isAvailable: source.isAvailable,
    subscribe(listener) {
      const removeListener = samples.subscribe(listener)
      unsubscribeFromSource ??= source.subscribe(samples.emit)
      return () => {
        removeListener()
        if (samples.getListenerCount() > 0) return
        unsubscribeFromSource?.()
        unsubscribeFromSource = null
      }
    },
  }
}

export function mapSource<Input, Output>(
  source: SensorSource<Input>,
  convertSample: (sample: Input) => Output
): SensorSource<Output> {
  return {
    isAvailable: source.isAvailable,
    subscribe: (listener) => source.subscribe((sample) => listener(convertSample(sample))),
  }
}
