import type { SensorEvent } from '@/lib/detectors/events'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'

export type ReadingName =
  'pressureHpa' | 'relAltM' | 'fieldUT' | 'accelPeakG' | 'headingDeg' | 'stepsToday'

/**
 * - `waiting`: subscribed, and no sample has arrived yet.
 * - `stale`: the sensor has stopped delivering.
 * - `off`: monitoring is off and nothing else uses the sensor.
 */
export type ReadingStatus = 'live' | 'waiting' | 'stale' | 'off' | 'unavailable' | 'noPermission'

export interface Reading {
  status: ReadingStatus
  /** Null unless `status` is `live`. `accelPeakG` is the last shake's peak, null before the first. */
  value: number | null
  /** Recent values for a sparkline, oldest first. */
  history: readonly number[]
}

export interface SensorSnapshot extends Record<ReadingName, number | null> {
  /** Why a value is null. */
  statuses: Record<ReadingName, ReadingStatus>
  lastShakeAt: number | null
  /** When counting began, if that was after local midnight. */
  stepsCountedSince: number | null
  at: number
}

/** A `Reading` keeps its identity until it changes, which is at most 4 times a second. */
export interface MonitorState extends Record<ReadingName, Reading> {
  referenceSetAt: number | null
  lastShakeAt: number | null
  stepsCountedSince: number | null
}

export interface Monitor extends RuntimeModule {
  store: ReadonlyStore<MonitorState>
  /** Current values, without the store's throttling. */
  getSnapshot(): SensorSnapshot
  /** As `getSnapshot`, after a short one-off reading of `readingNames`, by default all. */
  takeSnapshot(readingNames?: readonly ReadingName[]): Promise<SensorSnapshot>
  /**
   * Keeps the sensors behind `readingNames` running until the returned function is called, also
   * while monitoring is off. It does not switch detectors on.
   */
  retainReadings(readingNames: readonly ReadingName[]): () => void
  /**
   * Declares the current pressure to be `relAltM` (default 0) above the reference. Resolves to false
   * when there is no pressure. Rejects, with the reference in effect, when it cannot be stored.
   */
  setReference(relAltM?: number): Promise<boolean>
  /**
   * Installs a function that is offered each of the phone's events before it is published. When it
   * returns true it has taken the event over, and may later pass it to `publishEvent`.
   */
  setEventInterceptor(interceptEvent: ((event: SensorEvent) => boolean) | null): void
  /** `createdAt` is the remark's time in epoch milliseconds, by default now. */
  publishEvent(event: SensorEvent, createdAt?: number): Promise<void>
  /** Applies an event that the watch detected `ageMs` ago to the cooldowns and the shake tile. */
  applyExternalEvent(event: SensorEvent, ageMs: number): void
}
