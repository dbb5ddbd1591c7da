import type { RecordedFix, Recording } from '@/dev/recording/parse-recording'

const SENSOR_NAMES = ['pressure', 'acceleration', 'magneticField'] as const

type RecordedSensorName = (typeof SENSOR_NAMES)[number]

/** Merges a recording's files in time order. The caller supplies the passing of time. */
export interface Player {
  startMs: number
  /** The recording time of the next sample, or Infinity at the end. */
  getNextDueMs(): number
  emitSamplesUntil(timestampMs: number): void
}

interface PlayerOutput {
  emitSample(name: RecordedSensorName, sample: Recording[RecordedSensorName][number]): void
  emitFix(fix: RecordedFix): void
}

interface Track {
  dueMs: number
  emitNextSample(): void
}

export function createPlayer(recording: Recording, { emitSample, emitFix }: PlayerOutput): Player {
  const tracks = [
    ...SENSOR_NAMES.map((name) =>
      createTrack(recording[name], (index) => emitSample(name, recording[name][index]))
    ),
    createTrack(recording.location, (index) => emitFix(recording.location[index])),
  ]
  const findNextTrack = (): Track =>
    tracks.reduce((earliest, track) => (track.dueMs < earliest.dueMs ? track : earliest))

  return {
    startMs: findNextTrack().dueMs,
    getNextDueMs: () => findNextTrack().dueMs,
    emitSamplesUntil(timestampMs) {
      for (let track = findNextTrack(); track.dueMs <= timestampMs; track = findNextTrack()) {
        track.emitNextSample()
      }
    },
  }
}

export function computeDurationMs(recording: Recording): number {
  const timestampsMs = Object.values(recording).flatMap((samples: { timestampMs: number }[]) =>
    [...samples.slice(0, 1), ...samples.slice(-1)].map(({ timestampMs }) => timestampMs)
  )
  return Math.max(...timestampsMs) - Math.min(...timestampsMs)
}

function createTrack(samples: { timestampMs: number }[], emitAt: (index: number) => void): Track {
  let index = 0
  const getTimestampMs = (offset: number): number =>
    samples.at(index + offset)?.timestampMs ?? Infinity
  // A sample is due no later than its successor, so an outlier timestamp does not block the rest.
  const getDueMs = (): number => Math.min(getTimestampMs(0), getTimestampMs(1))
  const track: Track = {
    dueMs: getDueMs(),
    emitNextSample() {
      emitAt(index++)
      track.dueMs = getDueMs()
    },
  }
  return track
}
