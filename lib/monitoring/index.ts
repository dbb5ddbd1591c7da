import type { ModuleContext } from '@/lib/module'
import type {
  Monitor,
  MonitorState,
  Reading,
  ReadingName,
  SensorSnapshot,
} from '@/lib/monitoring/types'
import type { Remarks } from '@/lib/remarks'
import type { PhraseSelector } from '@/lib/remarks/phrase-selector'
import { createStore } from 'zustand/vanilla'

interface MonitorContext extends ModuleContext {
  remarks: Remarks
  phrases: PhraseSelector
}

export function createMonitor(_context: MonitorContext): Monitor {
  const fillReadings = <Value>(value: Value): Record<ReadingName, Value> => ({
    pressureHpa: value,
    relAltM: value,
    fieldUT: value,
    accelPeakG: value,
    headingDeg: value,
    stepsToday: value,
  })
  const getSnapshot = (): SensorSnapshot => ({
    ...fillReadings(null),
    statuses: fillReadings('waiting' as const),
    lastShakeAt: null,
    stepsCountedSince: null,
    at: 0,
  })
  return {
    store: createStore<MonitorState>(() => ({
      ...fillReadings<Reading>({ status: 'waiting', value: null, history: [] }),
      referenceSetAt: null,
      lastShakeAt: null,
      stepsCountedSince: null,
    })),
    getSnapshot,
    takeSnapshot: async () => getSnapshot(),
    retainReadings: () => () => {},
    setReference: async () => false,
    setEventInterceptor() {},
    async publishEvent() {},
    applyExternalEvent() {},
    getRemainingCooldownMs: () => 0,
    async start() {},
    async stop() {},
  }
}
