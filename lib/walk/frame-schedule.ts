import type { WalkSummary } from '@/db/walk-sessions'

/** Intervals that end during a slow capture still get their frames, up to this many. */
const MAX_BACKLOG_COUNT = 3
/** Fixes are about 1.4 m apart, so the last one before the end of an interval can be the nearest. */
const INTERVAL_END_TOLERANCE_M = 1

/** Gives each distance interval one frame: at its end, or earlier when darkness begins. */
export interface FrameSchedule {
  /** Takes the total distance after one fix, which makes at most one more frame due. */
  setDistance(distanceM: number): void
  setDarkness(isDark: boolean): void
  /** The index of the interval whose frame is due, or null. */
  getDueIntervalIndex(): number | null
  markFrameSaved(intervalIndex: number): void
  /** Drops the pending frames of ended intervals, except the latest `keptCount`. */
  trimBacklog(keptCount: number): void
  getNextFrameDistanceM(): number
}

export function createFrameSchedule(
  session: Pick<WalkSummary, 'intervalM' | 'distanceM' | 'frameCount'>
): FrameSchedule {
  const countIntervals = (distanceM: number): number =>
    Math.floor((distanceM + INTERVAL_END_TOLERANCE_M) / session.intervalM)
  let currentIndex = countIntervals(session.distanceM)
  /** The first interval that still needs a frame. */
  let pendingIndex = Math.max(currentIndex, session.frameCount)
  let wasDark = false
  let isDarkFrameDue = false

  function trimBacklog(keptCount: number): void {
    pendingIndex = Math.max(pendingIndex, currentIndex - keptCount)
  }

  return {
    trimBacklog,
    setDistance(distanceM) {
      const backlogCount = Math.max(0, currentIndex - pendingIndex)
      currentIndex = countIntervals(distanceM)
      trimBacklog(Math.min(MAX_BACKLOG_COUNT, backlogCount + 1))
    },
    setDarkness(isDark) {
      if (isDark !== wasDark) isDarkFrameDue = isDark && pendingIndex <= currentIndex
      wasDark = isDark
    },
    getDueIntervalIndex: () =>
      isDarkFrameDue || pendingIndex < currentIndex ? pendingIndex : null,
    markFrameSaved(intervalIndex) {
      pendingIndex = Math.max(pendingIndex, intervalIndex + 1)
      isDarkFrameDue = false
    },
    getNextFrameDistanceM: () => (Math.max(pendingIndex, currentIndex) + 1) * session.intervalM,
  }
}
