export type CancelTimer = () => void

export interface Clock {
  /** Wall-clock time. It can jump in either direction. */
  getEpochMs(): number
  /** Never decreases. The origin is arbitrary and differs between launches. */
  getMonotonicMs(): number
  /** Local time minus UTC at `epochMs`. */
  getUtcOffsetMinutes(epochMs: number): number
  setTimeout(callback: () => void, delayMs: number): CancelTimer
}
