import type { SampleSink, World } from '@/dev/world'
import { createNoiseSource } from '@/dev/world/noise'
import { measureAcceleration } from '@/dev/world/sensor-model'

const SHAKE_AMPLITUDE_G = 3.6
const SHAKE_DURATION_MS = 800
const SETTLING_DURATION_MS = 1000

export interface Wrist {
  /** Shakes the watch and not the phone. */
  shakeWrist(): Promise<void>
}

/** Feeds the samples of `world` to `emitSample`. */
export function createWrist(world: World, emitSample: SampleSink): Wrist {
  const sampleNoise = createNoiseSource(2)
  let isShaking = false

  world.addSampleSink((name, sample) => {
    if (!isShaking || name !== 'acceleration' || !('x' in sample)) return emitSample(name, sample)
    const motion = { ...world.state.motion, shakeAmplitudeG: SHAKE_AMPLITUDE_G }
    const state = { ...world.state, motion }
    emitSample('acceleration', measureAcceleration(state, sample.timestampMs, sampleNoise))
  })

  return {
    async shakeWrist() {
      isShaking = true
      await world.clock.waitForDuration(SHAKE_DURATION_MS)
      isShaking = false
      await world.clock.waitForDuration(SETTLING_DURATION_MS)
    },
  }
}
