import type { Unsubscribe } from '@/lib/utils/emitter'

/** `timestampMs` is on the sensor clock, which is monotonic and not comparable with `Clock`. */
export interface PressureSample {
  timestampMs: number
  pressureHpa: number
}

export interface VectorSample {
  timestampMs: number
  x: number
  y: number
  z: number
}

/** Android reports only after about 2° of change, so a silent compass is not stale. */
export interface HeadingSample {
  headingDeg: number
}

export type StepSample =
  /** The platform's own total since local midnight. */
  | { kind: 'dailyTotal'; stepCount: number }
  /** A running count. `counterId` changes when the count restarts from 0, as after a reboot. */
  | { kind: 'counter'; stepCount: number; counterId: string }

/** Samples are unvalidated. Subscribing can trigger a permission prompt: check the status first. */
export interface SensorSource<Sample> {
  isAvailable(): Promise<boolean>
  subscribe(listener: (sample: Sample) => void): Unsubscribe
}

export interface SensorSamples {
  pressure: PressureSample
  /** In g, gravity included. */
  acceleration: VectorSample
  /** In µT, with the phone's own bias removed. */
  magneticField: VectorSample
  heading: HeadingSample
  steps: StepSample
}

export type SensorName = keyof SensorSamples

export type Sensors = { [Name in SensorName]: SensorSource<SensorSamples[Name]> }
