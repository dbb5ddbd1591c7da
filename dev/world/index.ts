import { ACCELERATION_INTERVAL_MS, FIELD_INTERVAL_MS } from '@/adapters/sensors/intervals'
import type { FakeSensors } from '@/dev/fakes/sensors'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { createNoiseSource } from '@/dev/world/noise'
import {
  measureAcceleration,
  measureMagneticField,
  measurePressure,
} from '@/dev/world/sensor-model'
import {
  INITIAL_WORLD_STATE,
  integrateMotion,
  NO_MOTION,
  type Motion,
  type WorldState,
} from '@/dev/world/state'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'

/** Samples arrive in batches, as from the Android module. Pressure is sampled once per batch. */
const TICK_INTERVAL_MS = 200

export type SampleSink = FakeSensors['emitSample']

/** Produces raw sensor samples from a physical model while the virtual clock advances. */
export interface World {
  clock: VirtualClock
  state: WorldState
  addSampleSink(sink: SampleSink): Unsubscribe
  /** Sends a sample from another source, such as a recording, to every sink. */
  emitSample: SampleSink
  /** Called every 200 ms, after the samples of that tick. */
  subscribeToTicks(listener: () => void): Unsubscribe
  /** Adds `motion` to whatever else is happening, until the returned function is called. */
  startMotion(motion: Partial<Motion>): () => void
  applyMotion(motion: Partial<Motion>, durationMs: number): Promise<void>
  /** While false, there are no samples and no ticks. */
  setRunning(isRunning: boolean): void
}

export function createWorld(clock: VirtualClock, initialState?: Partial<WorldState>): World {
  const state: WorldState = { ...INITIAL_WORLD_STATE, ...initialState, motion: NO_MOTION }
  const sampleNoise = createNoiseSource(1)
  const sinks = new Set<SampleSink>()
  const ticks = createEmitter<void>()
  const activeMotions = new Set<Partial<Motion>>()
  let cancelTick = clock.setTimeout(runTick, TICK_INTERVAL_MS)

  const emitSample: SampleSink = (name, sample) => {
    for (const sink of sinks) sink(name, sample)
  }

  function runTick(): void {
    cancelTick = clock.setTimeout(runTick, TICK_INTERVAL_MS)
    const endMs = clock.getMonotonicMs()
    const stepMs = ACCELERATION_INTERVAL_MS
    for (let ageMs = TICK_INTERVAL_MS - stepMs; ageMs >= 0; ageMs -= stepMs) {
      integrateMotion(state, stepMs / 1000)
      emitSample('acceleration', measureAcceleration(state, endMs - ageMs, sampleNoise))
      if (ageMs % FIELD_INTERVAL_MS !== 0) continue
      emitSample('magneticField', measureMagneticField(state, endMs - ageMs, sampleNoise))
    }
    emitSample('steps', { kind: 'counter', stepCount: Math.floor(state.stepCount), counterId: '1' })
    emitSample('pressure', measurePressure(state, endMs, sampleNoise))
    emitSample('heading', { headingDeg: state.headingDeg })
    ticks.emit()
  }

  function updateMotion(): void {
    state.motion = Object.assign({ ...NO_MOTION }, ...activeMotions) as Motion
  }

  const startMotion: World['startMotion'] = (motion) => {
    const entry = { ...motion }
    activeMotions.add(entry)
    updateMotion()
    return () => {
      activeMotions.delete(entry)
      updateMotion()
    }
  }

  return {
    clock,
    state,
    emitSample,
    startMotion,
    subscribeToTicks: ticks.subscribe,
    applyMotion: (motion, durationMs) =>
      clock.waitForDuration(durationMs).then(startMotion(motion)),
    addSampleSink(sink) {
      sinks.add(sink)
      return () => void sinks.delete(sink)
    },
    setRunning(isRunning) {
      cancelTick()
      if (isRunning) cancelTick = clock.setTimeout(runTick, TICK_INTERVAL_MS)
    },
  }
}
