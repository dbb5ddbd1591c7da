import type { FakeSystem } from '@/dev/fakes/system'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { WeatherReport, WeatherSource } from '@/lib/device/replies'
import { createStore, type StoreApi } from 'zustand/vanilla'

const LATENCY_MS = 300
const MAX_RECORDED_REQUEST_COUNT = 500
const MALFORMED_REPORT = { condition: undefined, tempC: NaN } as unknown as WeatherReport

type WeatherSourceCondition = 'working' | 'hanging' | 'failing' | 'malformed'

interface FakeWeatherState {
  condition: WeatherSourceCondition
  report: WeatherReport
  requests: { lat2: number; lon2: number }[]
}

export interface FakeWeatherSource {
  service: WeatherSource
  store: StoreApi<FakeWeatherState>
}

export function createFakeWeatherSource(
  clock: VirtualClock,
  system: FakeSystem
): FakeWeatherSource {
  const store = createStore<FakeWeatherState>(() => ({
    condition: 'working',
    report: { condition: 'rain', tempC: 11.5 },
    requests: [],
  }))

  return {
    store,
    service: {
      async get(lat2, lon2) {
        const { condition, report, requests } = store.getState()
        store.setState({
          requests: [...requests, { lat2, lon2 }].slice(-MAX_RECORDED_REQUEST_COUNT),
        })
        if (!system.store.getState().isOnline)
          throw new Error('Weather request with isOnline=false')
        if (condition === 'hanging') return new Promise(() => {})
        await clock.waitForDuration(LATENCY_MS)
        if (condition === 'failing') throw new Error('Weather source condition=failing')
        return condition === 'malformed' ? MALFORMED_REPORT : report
      },
    },
  }
}
