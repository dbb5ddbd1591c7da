import type { AdapterContext } from '@/adapters/context'
import type { LocationFix } from '@/lib/device/location'
import type { LocationObject } from 'expo-location'

/** An unknown value is negative on iOS and 0 on Android. An unknown accuracy becomes infinite. */
export function convertLocation(
  { coords, timestamp }: LocationObject,
  platform: AdapterContext['platform']
): LocationFix {
  const getKnownValue = (value: number | null): number | null =>
    platform === 'ios' && value === 0 ? 0 : getPositiveValue(value)
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    epochMs: timestamp,
    accuracyM: getPositiveValue(coords.accuracy) ?? Infinity,
    altitudeM: getPositiveValue(coords.altitudeAccuracy) === null ? null : coords.altitude,
    speedMps: getKnownValue(coords.speed),
    courseDeg: getKnownValue(coords.heading),
  }
}

function getPositiveValue(value: number | null): number | null {
  return value !== null && value > 0 ? value : null
}
