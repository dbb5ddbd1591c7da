import type { Clock } from '@/lib/device/clock'
import { WEATHER_TIMEOUT_MS, type WeatherSource } from '@/lib/device/replies'
import axios from 'axios'
import * as v from 'valibot'

export const FORECAST_URL = 'https://api.open-meteo.com/v1/forecast'

const UNKNOWN_CONDITION = 'a sky I can’t make out'
const CONDITIONS_BY_WMO_CODE: Partial<Record<number, string>> = {
  0: 'clear skies',
  1: 'mainly clear skies',
  2: 'some cloud',
  3: 'overcast skies',
  45: 'fog',
  48: 'freezing fog',
  51: 'light drizzle',
  53: 'drizzle',
  55: 'heavy drizzle',
  56: 'light freezing drizzle',
  57: 'freezing drizzle',
  61: 'light rain',
  63: 'rain',
  65: 'heavy rain',
  66: 'light freezing rain',
  67: 'freezing rain',
  71: 'light snow',
  73: 'snow',
  75: 'heavy snow',
  77: 'fine snow',
  80: 'light rain showers',
  81: 'rain showers',
  82: 'heavy rain showers',
  85: 'light snow showers',
  86: 'heavy snow showers',
  95: 'a thunderstorm',
  96: 'a strong thunderstorm',
  99: 'a heavy thunderstorm',
}

const responseSchema = v.object({
  current: v.object({ temperature_2m: v.number(), weather_code: v.number() }),
})

export function createOpenMeteoSource(
  clock: Pick<Clock, 'setTimeout'>,
  forecastUrl: string
): WeatherSource {
  return {
    async get(lat2, lon2) {
      // The `timeout` option of axios is an idle timeout on iOS, which a slow body never reaches.
      const abortController = new AbortController()
      const cancelTimer = clock.setTimeout(() => abortController.abort(), WEATHER_TIMEOUT_MS)
      const response = await axios
        .get<unknown>(forecastUrl, {
          params: { latitude: lat2, longitude: lon2, current: 'temperature_2m,weather_code' },
          // Keeps the URL, and so the coordinates, out of Android's HTTP disk cache.
          headers: { 'Cache-Control': 'no-store' },
          signal: abortController.signal,
          validateStatus: (status) => status === 200,
          // React Native stores and sends cookies by default.
          withCredentials: false,
        })
        .finally(cancelTimer)
      const { current } = v.parse(responseSchema, response.data)
      return {
        condition: CONDITIONS_BY_WMO_CODE[current.weather_code] ?? UNKNOWN_CONDITION,
        tempC: current.temperature_2m,
      }
    },
  }
}
