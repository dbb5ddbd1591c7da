import type { ReadingName, SensorSnapshot } from '@/lib/monitoring/types'
import type { Topic } from '@/lib/replies/topics/rules'
import { formatCount, formatInteger, getCompassPoint } from '@/lib/utils/format'
import { formatClockTime } from '@/lib/utils/format-time'
import { normalizeAngleDeg } from '@/lib/utils/numbers'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/utils/time'

/** The Earth's field is 25 to 65 µT; the margin covers calibration error. */
const AMBIENT_FIELD_RANGE_UT = { min: 20, max: 75 }

export type SensorTopic = Exclude<Topic, 'status' | 'weather' | 'place'>

interface SensorTopicDefinition {
  readingName: ReadingName
  subject: string
  sensorName: string
  describeValue(value: number, snapshot: SensorSnapshot): string
}

export const SENSOR_TOPICS: Record<SensorTopic, SensorTopicDefinition> = {
  height: {
    readingName: 'relAltM',
    subject: 'your height',
    sensorName: 'barometer',
    describeValue: (relAltM) => `You’re ${formatHeight(relAltM)}.`,
  },
  direction: {
    readingName: 'headingDeg',
    subject: 'your direction',
    sensorName: 'compass',
    describeValue: (headingDeg) =>
      `You’re facing ${getCompassPoint(headingDeg).name}, at ${formatCount(normalizeAngleDeg(Math.round(headingDeg)), 'degree')}.`,
  },
  steps: {
    readingName: 'stepsToday',
    subject: 'your steps',
    sensorName: 'step counter',
    describeValue: (stepCount, snapshot) => `You’ve taken ${formatSteps(stepCount, snapshot)}.`,
  },
  magnet: {
    readingName: 'fieldUT',
    subject: 'the magnetic field',
    sensorName: 'magnetometer',
    describeValue(fieldUT) {
      const { min, max } = AMBIENT_FIELD_RANGE_UT
      const assessment =
        fieldUT >= min && fieldUT <= max ? 'is ordinary' : 'suggests a magnet or metal nearby'
      return `The magnetic field is ${formatInteger(fieldUT)} microtesla, which ${assessment}.`
    },
  },
  pressure: {
    readingName: 'pressureHpa',
    subject: 'the air pressure',
    sensorName: 'barometer',
    describeValue: (pressureHpa) =>
      `The air pressure is ${formatCount(pressureHpa, 'hectopascal')}.`,
  },
  shake: {
    readingName: 'accelPeakG',
    subject: 'the last shake',
    sensorName: 'accelerometer',
    describeValue: (peakG, { at, lastShakeAt }) =>
      `The last shake was ${peakG.toFixed(1)} g, ${formatSpokenAge(at - (lastShakeAt ?? at))}.`,
  },
}

export function isSensorTopic(topic: string): topic is SensorTopic {
  return topic in SENSOR_TOPICS
}

/** One sentence per value, then one per cause of missing values. */
export function describeReadings(
  topics: readonly SensorTopic[],
  snapshot: SensorSnapshot
): string[] {
  const sentences: string[] = []
  const subjectsByCause = new Map<string, string[]>()
  for (const topic of topics) {
    const { readingName, subject, describeValue } = SENSOR_TOPICS[topic]
    const value = snapshot[readingName]
    if (value !== null) {
      sentences.push(describeValue(value, snapshot))
    } else if (topic === 'shake' && snapshot.statuses[readingName] === 'live') {
      sentences.push('I haven’t felt a hard shake yet.')
    } else {
      const cause = describeMissingCause(topic, snapshot)
      subjectsByCause.set(cause, [...(subjectsByCause.get(cause) ?? []), subject])
    }
  }
  for (const [cause, subjects] of subjectsByCause) {
    sentences.push(`I can’t give you ${subjects.join(' or ')} ${cause}.`)
  }
  return sentences
}

/** Every reading, as the generative model receives it. */
export function describeSnapshot(snapshot: SensorSnapshot): string {
  return describeReadings(Object.keys(SENSOR_TOPICS).filter(isSensorTopic), snapshot).join(' ')
}

export function formatHeight(relAltM: number): string {
  if (Math.abs(relAltM) < 0.5) return 'level with your reference'
  const side = relAltM > 0 ? 'above' : 'below'
  return `about ${formatCount(Math.abs(relAltM), 'metre')} ${side} your reference`
}

export function formatSteps(stepCount: number, { stepsCountedSince }: SensorSnapshot): string {
  const period =
    stepsCountedSince === null ? 'today' : `since ${formatClockTime(stepsCountedSince)} today`
  return `${formatCount(stepCount, 'step')} ${period}`
}

/** Without abbreviations, which a synthesizer would spell out. */
export function formatSpokenAge(ageMs: number): string {
  const units = [
    ['day', DAY_MS],
    ['hour', HOUR_MS],
    ['minute', MINUTE_MS],
  ] as const
  const unit = units.find(([, unitMs]) => ageMs >= unitMs)
  return unit ? `${formatCount(Math.floor(ageMs / unit[1]), unit[0])} ago` : 'a moment ago'
}

function describeMissingCause(topic: SensorTopic, { statuses }: SensorSnapshot): string {
  const { readingName, sensorName } = SENSOR_TOPICS[topic]
  switch (statuses[readingName]) {
    case 'noPermission':
      return `without the ${topic === 'direction' ? 'location' : 'motion'} permission`
    case 'unavailable':
      return `because this phone has no ${sensorName}`
    default:
      return `because I have no reading from the ${sensorName}`
  }
}
