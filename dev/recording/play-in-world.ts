import type { FakeLocation } from '@/dev/fakes/location'
import { isValidFix, type Recording } from '@/dev/recording/parse-recording'
import { computeDurationMs, createPlayer } from '@/dev/recording/player'
import type { World } from '@/dev/world'
import { createNoiseSource } from '@/dev/world/noise'
import {
  computeHeightM,
  measureAcceleration,
  measureMagneticField,
  measurePressure,
} from '@/dev/world/sensor-model'
import type { WorldState } from '@/dev/world/state'
import { applyDisplacement, computeDisplacement } from '@/lib/location/geodesy'
import { SAMPLE_VALIDATORS } from '@/lib/monitoring/validation'
import { HOUR_MS } from '@/lib/utils/time'

export const MAX_PLAYBACK_MS = HOUR_MS
const BATCH_INTERVAL_MS = 200
/** The shake and magnet detectors take this for a sample gap, yet no reading goes stale. */
const TRANSITION_MS = 4000

/**
 * Plays `recording` in place of the world's own samples. Its pressure and track continue from the
 * world's, and the world from their ends, so neither transition causes a remark.
 */
export async function playInWorld(
  recording: Recording,
  world: World,
  location: FakeLocation
): Promise<void> {
  const { clock, state, emitSample } = world
  const sampleNoise = createNoiseSource(3)
  const alignedRecording = {
    ...recording,
    pressure: alignPressure(recording, state),
    location: alignTrack(recording, state),
  }
  const player = createPlayer(alignedRecording, {
    emitSample(name, sample) {
      if ('pressureHpa' in sample) state.heightM = computeHeightM(state, sample.pressureHpa)
      emitSample(name, { ...sample, timestampMs: sample.timestampMs + clockOffsetMs })
    },
    emitFix({ timestampMs, ...fix }) {
      Object.assign(state, { lat: fix.lat, lon: fix.lon })
      const ageMs = clock.getMonotonicMs() - clockOffsetMs - timestampMs
      location.emitFix({ ...fix, epochMs: clock.getEpochMs() - ageMs })
    },
  })
  const clockOffsetMs: number = clock.getMonotonicMs() + TRANSITION_MS - player.startMs
  const endMs = player.startMs + Math.min(MAX_PLAYBACK_MS, computeDurationMs(recording))

  function emitUnrecordedSamples(nowMs: number, isPlaying: boolean): void {
    if (!isPlaying || alignedRecording.pressure.length === 0) {
      emitSample('pressure', measurePressure(state, nowMs, sampleNoise))
    }
    if (recording.acceleration.length === 0) {
      emitSample('acceleration', measureAcceleration(state, nowMs, sampleNoise))
    }
    if (recording.magneticField.length === 0) {
      emitSample('magneticField', measureMagneticField(state, nowMs, sampleNoise))
    }
  }

  world.setRunning(false)
  try {
    for (let positionMs = -Infinity; positionMs < endMs + TRANSITION_MS;) {
      await clock.waitForDuration(BATCH_INTERVAL_MS)
      positionMs = clock.getMonotonicMs() - clockOffsetMs
      player.emitSamplesUntil(Math.min(positionMs, endMs))
      const isPlaying = positionMs >= player.startMs && positionMs <= endMs
      emitUnrecordedSamples(clock.getMonotonicMs(), isPlaying)
    }
  } finally {
    world.setRunning(true)
  }
}

/** Scaling keeps the ratios of pressure, and so the relative altitudes. */
function alignPressure(recording: Recording, state: WorldState): Recording['pressure'] {
  const currentHpa = measurePressure(state, 0, () => 0).pressureHpa
  const samples = recording.pressure.filter(SAMPLE_VALIDATORS.pressure)
  return samples.map(({ timestampMs, pressureHpa }) => ({
    timestampMs,
    pressureHpa: (pressureHpa * currentHpa) / samples[0].pressureHpa,
  }))
}

function alignTrack(recording: Recording, state: WorldState): Recording['location'] {
  const fixes = recording.location.filter(isValidFix)
  return fixes.map((fix) => ({
    ...fix,
    ...applyDisplacement(state, computeDisplacement(fixes[0], fix)),
  }))
}
