import {
  listWeatherCacheEntries,
  replaceWeatherCacheEntries,
  type WeatherCacheEntry,
} from '@/db/weather-cache'
import type { CancelTimer } from '@/lib/device/clock'
import type { ModuleContext, RuntimeModule } from '@/lib/module'
import { isYoungerThan, MINUTE_MS } from '@/lib/utils/time'

const MAX_AGE_MS = 30 * MINUTE_MS

export type WeatherCacheKey = Pick<WeatherCacheEntry, 'lat2' | 'lon2'>

interface WeatherCache extends RuntimeModule {
  getEntry(key: WeatherCacheKey): WeatherCacheEntry | null
  setEntry(entry: WeatherCacheEntry): void
}

/** Reads come from memory. A row is erased when it expires, so the table is no location history. */
export function createWeatherCache({ services: { clock }, database }: ModuleContext): WeatherCache {
  let entries: WeatherCacheEntry[] = []
  let cancelExpiryTimer: CancelTimer | undefined

  const isFresh = (entry: WeatherCacheEntry): boolean =>
    isYoungerThan(clock, entry.fetchedAt, MAX_AGE_MS)

  function storeFreshEntries(candidates: WeatherCacheEntry[]): void {
    const freshEntries = candidates.filter(isFresh)
    entries = freshEntries
    // After a failed write the entries still serve from memory, and the next write replaces all rows.
    database
      .erase(['weather_cache'], (sql) => replaceWeatherCacheEntries(sql, freshEntries))
      .catch(() => undefined)
    cancelExpiryTimer?.()
    if (entries.length === 0) return
    const expiresAt = Math.min(...entries.map(({ fetchedAt }) => fetchedAt)) + MAX_AGE_MS
    const delayMs = expiresAt - clock.getEpochMs()
    cancelExpiryTimer = clock.setTimeout(() => storeFreshEntries(entries), delayMs)
  }

  return {
    async start() {
      const storedEntries = await database.read(listWeatherCacheEntries)
      if (storedEntries.length > 0) storeFreshEntries(storedEntries)
    },
    async stop() {
      cancelExpiryTimer?.()
      entries = []
    },
    getEntry: (key) => entries.find((entry) => hasKey(entry, key) && isFresh(entry)) ?? null,
    setEntry: (newEntry) =>
      storeFreshEntries([...entries.filter((entry) => !hasKey(entry, newEntry)), newEntry]),
  }
}

function hasKey(entry: WeatherCacheEntry, { lat2, lon2 }: WeatherCacheKey): boolean {
  return entry.lat2 === lat2 && entry.lon2 === lon2
}
