import type { FakeLocation } from '@/dev/fakes/location'
import type { World } from '@/dev/world'
import { createNoiseSource } from '@/dev/world/noise'
import type { LocationFix, LocationProfile } from '@/lib/device/location'
import { applyDisplacement } from '@/lib/location/geodesy'
import { normalizeAngleDeg } from '@/lib/utils/numbers'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** Position error is a first-order Gauss–Markov process with these parameters on each axis. */
const SIGNAL_MODELS = {
  good: { accuracyM: 5, errorM: 0.5, correlationS: 60, speedErrorMps: 0.04 },
  jitter: { accuracyM: 14, errorM: 4, correlationS: 6, speedErrorMps: 0.12 },
  poor: { accuracyM: 80, errorM: 20, correlationS: 20, speedErrorMps: null },
} as const
const PROFILE_MODELS = {
  walk: { intervalMs: 1000, minAccuracyM: 0 },
  nearPlace: { intervalMs: 2000, minAccuracyM: 8 },
  balanced: { intervalMs: 60_000, minAccuracyM: 20 },
} as const
const MIN_COURSE_SPEED_MPS = 0.3
const OUTLIER_DISPLACEMENT = { eastM: -480, northM: 360 }

export type GpsCondition = keyof typeof SIGNAL_MODELS | 'noSignal'

export interface GpsReceiver {
  store: StoreApi<{ condition: GpsCondition }>
  /** Delivers, at the next tick, one fix that is 600 m off and claims its usual accuracy. */
  injectOutlier(): void
  stopReceiver(): void
}

/** Measures the world's position at the rate of the profile that the app has requested. */
export function createGpsReceiver(world: World, location: FakeLocation): GpsReceiver {
  const { clock } = world
  const store = createStore<{ condition: GpsCondition }>(() => ({ condition: 'good' }))
  const sampleNoise = createNoiseSource(2)
  /** East, north and up, in standard deviations. */
  let unitErrors = [0, 0, 0]
  let lastFixMs = clock.getMonotonicMs()
  let lastProfile: LocationProfile | null = null
  let isOutlierPending = false

  function measureFix(
    condition: keyof typeof SIGNAL_MODELS,
    profile: LocationProfile
  ): LocationFix {
    const { accuracyM, errorM, correlationS, speedErrorMps } = SIGNAL_MODELS[condition]
    const correlation = Math.exp((lastFixMs - clock.getMonotonicMs()) / 1000 / correlationS)
    const innovation = Math.sqrt(1 - correlation ** 2)
    unitErrors = unitErrors.map((error) => correlation * error + sampleNoise(innovation))
    const [eastM, northM, upM] = unitErrors.map((error) => error * errorM)
    const statedAccuracyM = Math.max(accuracyM, PROFILE_MODELS[profile].minAccuracyM)
    return {
      ...applyDisplacement(world.state, { eastM, northM }),
      ...measureVelocity(speedErrorMps),
      epochMs: clock.getEpochMs(),
      accuracyM: statedAccuracyM * (1 + sampleNoise(0.04)),
      altitudeM: world.state.heightM + upM,
    }
  }

  function measureVelocity(errorMps: number | null): Pick<LocationFix, 'speedMps' | 'courseDeg'> {
    if (errorMps === null) return { speedMps: null, courseDeg: null }
    const { motion, headingDeg } = world.state
    const hasCourse = motion.speedMps >= MIN_COURSE_SPEED_MPS
    return {
      speedMps: Math.abs(motion.speedMps + sampleNoise(errorMps)),
      courseDeg: hasCourse ? normalizeAngleDeg(headingDeg + sampleNoise(1)) : null,
    }
  }

  function handleTick(): void {
    const { isEnabled, profile } = location.store.getState()
    const { condition } = store.getState()
    const isOutlier = isOutlierPending
    isOutlierPending = false
    if (!isEnabled || !profile || condition === 'noSignal') return void (lastProfile = null)
    const isDue = clock.getMonotonicMs() - lastFixMs >= PROFILE_MODELS[profile].intervalMs
    if (!isDue && !isOutlier && profile === lastProfile) return
    const fix = measureFix(condition, profile)
    lastFixMs = clock.getMonotonicMs()
    lastProfile = profile
    location.emitFix(isOutlier ? { ...fix, ...applyDisplacement(fix, OUTLIER_DISPLACEMENT) } : fix)
  }

  return {
    store,
    injectOutlier: () => void (isOutlierPending = true),
    stopReceiver: world.subscribeToTicks(handleTick),
  }
}
