import type { WeatherCacheEntry } from '@/db/weather-cache'
import type { Coordinates } from '@/lib/device/location'
import { WEATHER_TIMEOUT_MS } from '@/lib/device/replies'
import type { FeatureContext } from '@/lib/feature-context'
import type { FixRequest } from '@/lib/location/types'
import type { RuntimeModule } from '@/lib/module'
import { createCancellationScope, type CancellationScope } from '@/lib/utils/cancellation-scope'
import { MINUTE_MS } from '@/lib/utils/time'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createWeatherCache, type WeatherCacheKey } from '@/lib/weather/cache'
import { QueryClient } from '@tanstack/query-core'
import * as v from 'valibot'

const NETWORK_STATE_TIMEOUT_MS = 500
/** The accuracy admits the approximate location of both platforms. */
const FIX_REQUEST: FixRequest = {
  maxAgeMs: 10 * MINUTE_MS,
  targetAccuracyM: 20_000,
  timeoutMs: 4000,
}
/** Long enough only for the platform's last known fix. */
const CACHED_FIX_REQUEST: FixRequest = { ...FIX_REQUEST, maxAgeMs: 30 * MINUTE_MS, timeoutMs: 200 }

const reportSchema = v.object({
  condition: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(60)),
  tempC: v.pipe(v.number(), v.minValue(-100), v.maxValue(70)),
})

export type WeatherFailure = 'offline' | 'noPermission' | 'noFix' | 'requestFailed'

export interface WeatherResult {
  failure: WeatherFailure | null
  /** Set without a failure, and for `offline` when the cache has a fresh report. */
  report: WeatherCacheEntry | null
}

export interface Weather extends RuntimeModule {
  /** Resolves within `WEATHER_TIMEOUT_MS`, including the wait for a fix. Never rejects. */
  getWeather(): Promise<WeatherResult>
}

export function createWeather(context: FeatureContext): Weather {
  const { services, permissions, location } = context
  const cache = createWeatherCache(context)
  // Holds fetches in flight, so that concurrent requests for one key share a single fetch.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } },
  })
  let activeScope = createCancellationScope(services.clock)

  async function fetchReport(
    scope: CancellationScope,
    key: WeatherCacheKey
  ): Promise<WeatherCacheEntry> {
    const response = services.weatherSource.get(key.lat2, key.lon2)
    const report = await awaitWithTimeout(scope.clock, response, WEATHER_TIMEOUT_MS)
    const entry = { ...key, ...v.parse(reportSchema, report), fetchedAt: scope.clock.getEpochMs() }
    if (!scope.isCancelled()) cache.setEntry(entry)
    return entry
  }

  function fetchSharedReport(
    scope: CancellationScope,
    key: WeatherCacheKey
  ): Promise<WeatherCacheEntry> {
    const queryKey = ['weather', key]
    return queryClient
      .query({ queryKey, queryFn: () => fetchReport(scope, key) })
      .finally(() => queryClient.removeQueries({ queryKey, fetchStatus: 'idle' }))
  }

  /** An unknown network state counts as online: the request itself then decides. */
  async function isOnline({ clock }: CancellationScope): Promise<boolean> {
    const networkState = services.network.isOnline()
    return awaitWithTimeout(clock, networkState, NETWORK_STATE_TIMEOUT_MS).catch(() => true)
  }

  async function resolveWeather(scope: CancellationScope): Promise<WeatherResult> {
    if (!permissions.hasPermission('locationWhenInUse')) return createFailure('noPermission')
    if (!(await isOnline(scope))) {
      const fix =
        location.store.getState().latestFix ?? (await location.requestFix(CACHED_FIX_REQUEST))
      return { failure: 'offline', report: fix && cache.getEntry(roundCoordinates(fix)) }
    }
    const fix = scope.isCancelled() ? null : await location.requestFix(FIX_REQUEST)
    if (!fix || scope.isCancelled()) return createFailure('noFix')
    const key = roundCoordinates(fix)
    return { failure: null, report: cache.getEntry(key) ?? (await fetchSharedReport(scope, key)) }
  }

  return {
    async start() {
      activeScope = createCancellationScope(services.clock)
      await cache.start()
    },
    async stop() {
      activeScope.cancelScope()
      await cache.stop()
    },
    getWeather: () =>
      awaitWithTimeout(activeScope.clock, resolveWeather(activeScope), WEATHER_TIMEOUT_MS).catch(
        () => createFailure('requestFailed')
      ),
  }
}

function createFailure(failure: WeatherFailure): WeatherResult {
  return { failure, report: null }
}

/** Adding 0 converts -0 to 0. */
function roundCoordinates({ lat, lon }: Coordinates): WeatherCacheKey {
  return { lat2: Number(lat.toFixed(2)) + 0, lon2: Number(lon.toFixed(2)) + 0 }
}
