import type { WeatherReport } from '@/lib/device/replies'
import type { SensorSnapshot } from '@/lib/monitoring/types'
import type { Observations, PlaceResult } from '@/lib/replies/observations'
import { ASIDES, STATUS_TEMPLATES, type AsideKind } from '@/lib/replies/phrasings'
import {
  describeReadings,
  formatHeight,
  formatSpokenAge,
  formatSteps,
  isSensorTopic,
  SENSOR_TOPICS,
} from '@/lib/replies/reading-sentences'
import type { Topic } from '@/lib/replies/topics/rules'
import { capitalizeFirstLetter, formatCount, formatList, getCompassPoint } from '@/lib/utils/format'
import type { WeatherFailure, WeatherResult } from '@/lib/weather'

export const STATUS_TOPICS: readonly Topic[] = ['status', 'height', 'direction', 'steps', 'weather']
export const WEATHER_UNAVAILABLE_TEXT = 'weather unavailable'

const MAX_COLD_TEMP_C = 8
const WET_CONDITION_PATTERN = /rain|drizzle|thunderstorm/
const WEATHER_FAILURE_CAUSES: Record<WeatherFailure, string> = {
  offline: 'while you’re offline',
  noPermission: 'without the location permission',
  noFix: 'until I know where you are',
  requestFailed: 'just now',
}

export interface RulesRequest {
  /** Not empty. With `status`, it includes all of `STATUS_TOPICS`. */
  topics: readonly Topic[]
  /** The question names another time or location than the present one. */
  isOutOfRange: boolean
  phrasingIndex: number
}

/** The facts, then one aside. */
export function composeRulesReply(request: RulesRequest, observations: Observations): string {
  const { snapshot, weather, place } = observations
  return [
    ...(place ? [describePlace(place)] : []),
    ...describeSensorTopics(request, snapshot),
    ...(weather ? [describeWeather(weather, snapshot.at)] : []),
    ASIDES[selectAsideKind(request, observations)][request.phrasingIndex],
  ].join(' ')
}

function describeSensorTopics(
  { topics, phrasingIndex }: RulesRequest,
  snapshot: SensorSnapshot
): string[] {
  const sensorTopics = topics.filter(isSensorTopic)
  const { relAltM, headingDeg, stepsToday } = snapshot
  const hasStatusValues = relAltM !== null && headingDeg !== null && stepsToday !== null
  if (!topics.includes('status') || !hasStatusValues)
    return describeReadings(sensorTopics, snapshot)
  const statusSentence = STATUS_TEMPLATES[phrasingIndex](
    formatHeight(relAltM),
    getCompassPoint(headingDeg).name,
    formatSteps(stepsToday, snapshot)
  )
  const otherTopics = sensorTopics.filter((topic) => !STATUS_TOPICS.includes(topic))
  return [statusSentence, ...describeReadings(otherTopics, snapshot)]
}

function describeWeather({ failure, report }: WeatherResult, epochMs: number): string {
  if (report && !failure) return `Outside it’s ${formatReport(report)}.`
  const cause = WEATHER_FAILURE_CAUSES[failure ?? 'requestFailed']
  const failureSentence = `Sorry, ${WEATHER_UNAVAILABLE_TEXT} ${cause}.`
  if (!report) return failureSentence
  const age = capitalizeFirstLetter(formatSpokenAge(epochMs - report.fetchedAt))
  return `${failureSentence} ${age} it was ${formatReport(report)}.`
}

function formatReport({ condition, tempC }: WeatherReport): string {
  const sign = tempC <= -0.5 ? 'minus ' : ''
  return `${sign}${formatCount(Math.abs(tempC), 'degree')} with ${condition}`
}

function describePlace(place: PlaceResult): string {
  if ('failure' in place) {
    const requirement = place.failure === 'noFix' ? 'a precise location' : 'the location permission'
    return `I can’t say where you are without ${requirement}.`
  }
  if (place.names.length === 0) return 'You’re not at any of your saved places.'
  return `You’re at ${formatList(place.names)}.`
}

function selectAsideKind(
  { topics, isOutOfRange }: RulesRequest,
  { snapshot, weather, place }: Observations
): AsideKind {
  if (isOutOfRange) return 'outOfRange'
  if (weather?.report && !weather.failure) {
    if (WET_CONDITION_PATTERN.test(weather.report.condition)) return 'wetWeather'
    if (weather.report.tempC <= MAX_COLD_TEMP_C) return 'coldWeather'
  }
  if (topics.includes('status')) return 'status'
  const sensorTopics = topics.filter(isSensorTopic)
  const hasMissingReading = sensorTopics.some(
    (topic) => snapshot.statuses[SENSOR_TOPICS[topic].readingName] !== 'live'
  )
  if (hasMissingReading || weather?.failure || (place && 'failure' in place)) return 'missingValue'
  return weather ? 'weather' : (sensorTopics.at(-1) ?? 'place')
}
