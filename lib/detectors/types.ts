/** Deterministic, with no I/O and no timers. Samples must be finite and in timestamp order. */
export interface Detector<Sample, Event> {
  addSample(sample: Sample): Event | null
  /** Applies from the next sample on. */
  setThreshold(threshold: number): void
}

export interface CooldownDetector<Sample, Event> extends Detector<Sample, Event> {
  /** Suppresses events until `timestampMs + remainingMs`. It never shortens a running cooldown. */
  startCooldown(timestampMs: number, remainingMs: number): void
  /** The event to report if no further sample arrives. `startCooldown` discards it. */
  getPendingEvent?(): Event | null
}
