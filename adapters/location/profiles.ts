import type { LocationProfile } from '@/lib/device/location'
import type { LocationAccuracy } from 'expo-location'

interface ProfileOptions {
  accuracyName: keyof typeof LocationAccuracy
  foregroundIntervalMs: number
  backgroundIntervalMs: number
}

/** iOS has no interval option: it delivers at the rate that the accuracy implies. */
export const PROFILE_OPTIONS: Record<LocationProfile, ProfileOptions> = {
  walk: {
    accuracyName: 'BestForNavigation',
    foregroundIntervalMs: 1000,
    backgroundIntervalMs: 1000,
  },
  nearPlace: { accuracyName: 'High', foregroundIntervalMs: 2000, backgroundIntervalMs: 15_000 },
  balanced: {
    accuracyName: 'Balanced',
    foregroundIntervalMs: 60_000,
    backgroundIntervalMs: 60_000,
  },
}
