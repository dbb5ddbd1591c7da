import type { SqlConnection } from '@/db/sql'

export interface WeatherCacheEntry {
  lat2: number
  lon2: number
  condition: string
  tempC: number
  fetchedAt: number
}

export function listWeatherCacheEntries(sql: SqlConnection): Promise<WeatherCacheEntry[]> {
  return sql.getAllAsync('SELECT lat2, lon2, condition, tempC, fetchedAt FROM weather_cache', [])
}

export async function replaceWeatherCacheEntries(
  sql: SqlConnection,
  entries: readonly WeatherCacheEntry[]
): Promise<void> {
  await sql.execAsync('DELETE FROM weather_cache')
  for (const { lat2, lon2, condition, tempC, fetchedAt } of entries) {
    await sql.runAsync(
      'INSERT INTO weather_cache (lat2, lon2, condition, tempC, fetchedAt) VALUES (?, ?, ?, ?, ?)',
      [lat2, lon2, condition, tempC, fetchedAt]
    )
  }
}
