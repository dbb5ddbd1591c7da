import type { Clock } from '@/lib/device/clock'
import type { FeatureContext } from '@/lib/feature-context'
import type { FixRequest } from '@/lib/location/types'
import type { SensorSnapshot } from '@/lib/monitoring/types'
import type { Places } from '@/lib/places'
import { isSensorTopic, SENSOR_TOPICS } from '@/lib/replies/reading-sentences'
import type { Topic } from '@/lib/replies/topics/rules'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type { Weather, WeatherResult } from '@/lib/weather'

const SNAPSHOT_TIMEOUT_MS = 4500
const FIX_REQUEST: FixRequest = { maxAgeMs: 90_000, targetAccuracyM: 100, timeoutMs: 4500 }

export type PlaceResult = { names: string[] } | { failure: 'noPermission' | 'noFix' }

/** `weather` and `place` are null unless a topic needs them. */
export interface Observations {
  snapshot: SensorSnapshot
  weather: WeatherResult | null
  place: PlaceResult | null
}

export interface ObservationContext extends FeatureContext {
  clock: Clock
  places: Places
  weather: Weather
}

/** Collects, in parallel and within 5 s, only what `topics` need. */
export async function collectObservations(
  context: ObservationContext,
  topics: readonly Topic[]
): Promise<Observations> {
  const [snapshot, weather, place] = await Promise.all([
    readSensors(context, topics),
    topics.includes('weather') ? context.weather.getWeather() : null,
    topics.includes('place') ? findCurrentPlace(context) : null,
  ])
  return { snapshot, weather, place }
}

async function readSensors(
  { monitor, clock }: ObservationContext,
  topics: readonly Topic[]
): Promise<SensorSnapshot> {
  const snapshot = monitor.getSnapshot()
  const readingNames = topics.filter(isSensorTopic).map((topic) => SENSOR_TOPICS[topic].readingName)
  const statuses = readingNames.map((name) => snapshot.statuses[name])
  if (!statuses.includes('off') && !statuses.includes('waiting')) return snapshot
  return awaitWithTimeout(clock, monitor.takeSnapshot(readingNames), SNAPSHOT_TIMEOUT_MS).catch(
    () => monitor.getSnapshot()
  )
}

async function findCurrentPlace({
  permissions,
  location,
  places,
}: ObservationContext): Promise<PlaceResult> {
  if (!permissions.hasPermission('locationWhenInUse')) return { failure: 'noPermission' }
  const fix = await location.requestFix(FIX_REQUEST)
  if (!fix || fix.accuracyM > FIX_REQUEST.targetAccuracyM) return { failure: 'noFix' }
  return { names: places.findPlaceNames(fix) }
}
