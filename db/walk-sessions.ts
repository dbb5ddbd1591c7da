export interface WalkSession {
  id: string
  startedAt: number
  endedAt: number | null
  intervalM: number
  distanceM: number
  /** Recording time without pauses and interruptions. */
  durationMs: number
  state: 'recording' | 'saved' | 'interrupted'
}
