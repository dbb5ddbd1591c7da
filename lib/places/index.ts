import type { FeatureContext } from '@/lib/feature-context'
import type { Coordinates } from '@/lib/device/location'
import type { RuntimeModule } from '@/lib/module'

export interface Places extends RuntimeModule {
  /** Names of the places whose radius contains `coordinates`, nearest first. */
  findPlaceNames(coordinates: Coordinates): string[]
  /** Resolves when every fix received so far has been stored, logged and notified. */
  waitUntilIdle(): Promise<void>
}

export function createPlaces(_context: FeatureContext): Places {
  return { findPlaceNames: () => [], async waitUntilIdle() {}, async start() {}, async stop() {} }
}
