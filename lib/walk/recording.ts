import { updateWalkSession, type WalkSession } from '@/db/walk-sessions'
import type { Notice } from '@/lib/notices'
import { SECOND_MS } from '@/lib/utils/time'
import { startCaptureLoop, type CapturedFrame } from '@/lib/walk/capture-loop'
import type { WalkContext } from '@/lib/walk/context'
import { createDistanceFilter } from '@/lib/walk/distance'
import { createFrameSchedule } from '@/lib/walk/frame-schedule'
import type { FrameStorage } from '@/lib/walk/frame-storage'
import { createHazardAnnouncer } from '@/lib/walk/hazard-announcer'
import type { ImageAnalyzer } from '@/lib/walk/image-analyzer'
import { createPoseEstimator } from '@/lib/walk/pose-estimator'

/** A kill loses at most this much distance and duration. */
const CHECKPOINT_INTERVAL_MS = 3000

const FRAME_FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t save a frame',
  message: 'The walk is still recording. Your phone may be short of space.',
}

export type InitialSession = WalkSession & { frameCount: number }

export interface Recording {
  sessionId: string
  resumeRecording(): void
  pauseRecording(): void
  /** Releases everything and returns the final progress, which the caller stores. */
  endRecording(): WalkSession
}

interface RecordingContext extends WalkContext {
  analyzer: ImageAnalyzer
  frameStorage: FrameStorage
  onCheckpoint(): void
}

/** The recording begins paused. Each stretch between pauses is a segment. */
export function createRecording(
  context: RecordingContext,
  initialSession: InitialSession
): Recording {
  const { services, database, store, location, monitor } = context
  const { clock, screenWakeLock } = services
  const { id: sessionId, intervalM, startedAt } = initialSession
  const schedule = createFrameSchedule(initialSession)
  const poseEstimator = createPoseEstimator(context)
  const announcer = createHazardAnnouncer(context)
  let { distanceM, frameCount, durationMs: earlierDurationMs } = initialSession
  let segment: { startMs: number; endSegment(): void } | null = null
  let checkpointDurationMs = earlierDurationMs
  let hasFrameFailure = false
  let isSavingFrame = false
  let hasEnded = false

  const getDurationMs = (): number =>
    earlierDurationMs + (segment ? clock.getMonotonicMs() - segment.startMs : 0)

  function getSession(): WalkSession {
    const endedAt = Math.max(startedAt, clock.getEpochMs())
    return {
      ...initialSession,
      state: 'recording',
      endedAt,
      distanceM,
      durationMs: getDurationMs(),
    }
  }

  function publishProgress(): void {
    if (hasEnded) return
    const { headingDeg, altM } = poseEstimator.getPose()
    store.setState({
      activeWalk: {
        sessionId,
        isPaused: !segment,
        intervalM,
        distanceM,
        distanceToNextFrameM: schedule.getNextFrameDistanceM() - distanceM,
        durationMs: getDurationMs(),
        frameCount,
        headingDeg,
        altitudeM: altM,
      },
    })
  }

  async function storeFrame(frame: CapturedFrame): Promise<boolean> {
    // A save from before a pause can still be running, and it has taken this `idx`.
    if (isSavingFrame) return false
    isSavingFrame = true
    try {
      const draft = { ...frame, sessionId, idx: frameCount }
      await context.frameStorage.saveFrame(draft, () => (hasEnded ? null : getSession()))
      frameCount++
      hasFrameFailure = false
    } catch {
      if (!hasFrameFailure && !hasEnded) context.notices.showNotice(FRAME_FAILURE_NOTICE)
      hasFrameFailure = true
    }
    isSavingFrame = false
    publishProgress()
    return !hasFrameFailure
  }

  function saveCheckpoint(): void {
    const session = getSession()
    checkpointDurationMs = session.durationMs
    // The next checkpoint repeats a failed write, and the end of the walk reports one.
    database
      .write(['walk_sessions'], (sql) => updateWalkSession(sql, session))
      .catch(() => undefined)
    context.onCheckpoint()
  }

  /** Ticks on the whole seconds of the duration, so that its display never skips one. */
  function startTicker(): () => void {
    const scheduleTick = (): (() => void) =>
      clock.setTimeout(runTick, SECOND_MS - (Math.floor(getDurationMs()) % SECOND_MS))
    let cancelTick = scheduleTick()
    function runTick(): void {
      cancelTick = scheduleTick()
      publishProgress()
      if (getDurationMs() - checkpointDurationMs >= CHECKPOINT_INTERVAL_MS) saveCheckpoint()
    }
    return () => cancelTick()
  }

  function startSegment(): () => void {
    const distanceFilter = createDistanceFilter()
    const loop = startCaptureLoop({ ...context, announcer, schedule, poseEstimator, storeFrame })
    const cleanups = [
      loop.stopLoop,
      startTicker(),
      monitor.retainReadings(['pressureHpa', 'headingDeg']),
      location.subscribeToFixes('walk', (fix) => {
        const addedDistanceM = distanceFilter.addFix(fix)
        distanceM += addedDistanceM
        poseEstimator.addFix(fix, addedDistanceM > 0)
        schedule.setDistance(distanceM)
        loop.captureDueFrame()
        publishProgress()
      }),
    ]
    screenWakeLock.setEnabled(true)
    return () => {
      for (const cleanUp of cleanups) cleanUp()
      poseEstimator.clearPosition()
      screenWakeLock.setEnabled(false)
    }
  }

  function endSegment(): void {
    earlierDurationMs = getDurationMs()
    segment?.endSegment()
    segment = null
  }

  return {
    sessionId,
    resumeRecording() {
      if (segment) return
      void context.analyzer.prepareModel()
      segment = { startMs: clock.getMonotonicMs(), endSegment: startSegment() }
      publishProgress()
    },
    pauseRecording() {
      endSegment()
      publishProgress()
      saveCheckpoint()
    },
    endRecording() {
      hasEnded = true
      store.setState({ activeWalk: null })
      endSegment()
      return getSession()
    },
  }
}
