import type { SensorName, Sensors, SensorSamples, SensorSource } from '@/lib/device/sensors'
import { createEmitter, type Emitter } from '@/lib/utils/emitter'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** A `stalled` sensor reports itself as available and delivers nothing. */
type SensorCondition = 'working' | 'stalled' | 'unavailable'

export interface FakeSensors {
  service: Sensors
  store: StoreApi<Record<SensorName, SensorCondition>>
  emitSample<Name extends SensorName>(name: Name, sample: SensorSamples[Name]): void
  getSubscriptionCount(): number
}

export function createFakeSensors(): FakeSensors {
  const store = createStore<Record<SensorName, SensorCondition>>(() => ({
    pressure: 'working',
    acceleration: 'working',
    magneticField: 'working',
    heading: 'working',
    steps: 'working',
  }))
  const emitters: { [Name in SensorName]: Emitter<SensorSamples[Name]> } = {
    pressure: createEmitter(),
    acceleration: createEmitter(),
    magneticField: createEmitter(),
    heading: createEmitter(),
    steps: createEmitter(),
  }

  function createSource<Name extends SensorName>(name: Name): SensorSource<SensorSamples[Name]> {
    return {
      isAvailable: async () => store.getState()[name] !== 'unavailable',
      subscribe: emitters[name].subscribe,
    }
  }

  return {
    store,
    service: {
      pressure: createSource('pressure'),
      acceleration: createSource('acceleration'),
      magneticField: createSource('magneticField'),
      heading: createSource('heading'),
      steps: createSource('steps'),
    },
    emitSample(name, sample) {
      if (store.getState()[name] === 'working') emitters[name].emit(sample)
    },
    getSubscriptionCount: () =>
      Object.values(emitters).reduce((total, emitter) => total + emitter.getListenerCount(), 0),
  }
}
