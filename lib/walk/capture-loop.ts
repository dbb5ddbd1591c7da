import type { CancelTimer } from '@/lib/device/clock'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type { WalkContext } from '@/lib/walk/context'
import type { FrameSchedule } from '@/lib/walk/frame-schedule'
import type { FrameDraft } from '@/lib/walk/frame-storage'
import type { HazardAnnouncer } from '@/lib/walk/hazard-announcer'
import type { ImageAnalyzer } from '@/lib/walk/image-analyzer'
import type { PoseEstimator } from '@/lib/walk/pose-estimator'

const ANALYSIS_INTERVAL_MS = 1000
const LOW_BATTERY_ANALYSIS_INTERVAL_MS = 3000
const CAPTURE_TIMEOUT_MS = 5000
/** The first images after the camera starts can be underexposed and would read as darkness. */
const WARM_UP_DURATION_MS = 1000
/** After this many failed captures in a row the camera is reported as unavailable. */
const MAX_FAILURE_COUNT = 2

export type CapturedFrame = Omit<FrameDraft, 'sessionId' | 'idx'>

export interface CaptureLoop {
  /** Captures at once if a frame is due, or as soon as the running capture ends. */
  captureDueFrame(): void
  stopLoop(): void
}

interface CaptureLoopContext extends WalkContext {
  analyzer: ImageAnalyzer
  announcer: HazardAnnouncer
  schedule: FrameSchedule
  poseEstimator: PoseEstimator
  /** Resolves to whether the frame was stored. */
  storeFrame(frame: CapturedFrame): Promise<boolean>
}

/** Runs one capture and analysis at a time, so a slow camera or model only lowers their rate. */
export function startCaptureLoop(context: CaptureLoopContext): CaptureLoop {
  const { services, permissions, store, schedule, poseEstimator } = context
  const { clock, camera, appState } = services
  let cancelTimer: CancelTimer | undefined
  let isCapturing = false
  let isWarmingUp = true
  let isStopped = false
  let failureCount = 0

  const canCapture = (): boolean =>
    !isStopped && camera.isReady() && appState.isForeground() && permissions.hasPermission('camera')
  const isFrameDue = (): boolean =>
    schedule.getDueIntervalIndex() !== null && poseEstimator.getPose().position !== null

  function publishAvailability(): void {
    const isCameraAvailable = canCapture() && failureCount < MAX_FAILURE_COUNT
    if (isCameraAvailable === store.getState().isCameraAvailable) return
    store.setState({ isCameraAvailable, latestAnalysis: null })
  }

  /** Resolves to false when a due frame was not stored. */
  async function processImage(): Promise<boolean> {
    const intervalIndex = schedule.getDueIntervalIndex()
    const { position, ...pose } = poseEstimator.getPose()
    const at = clock.getEpochMs()
    const capture = camera.captureImage({ includesJpeg: isFrameDue() })
    const { pixels, jpegBytes } = await awaitWithTimeout(clock, capture, CAPTURE_TIMEOUT_MS)
    // A camera that is shutting down can deliver a black image.
    if (!canCapture()) return false
    const analysis = await context.analyzer.analyzePixels(pixels)
    if (isStopped) return false

    const { hazards } = analysis
    failureCount = 0
    schedule.setDarkness(hazards.includes('dark'))
    if (canCapture()) {
      store.setState({ isCameraAvailable: true, latestAnalysis: analysis })
      context.announcer.announceHazards(hazards)
    }
    if (intervalIndex === null || !position || !jpegBytes) return true
    const isStored = await context.storeFrame({ ...position, ...pose, at, hazards, jpegBytes })
    if (isStored) schedule.markFrameSaved(intervalIndex)
    return isStored
  }

  async function runCapture(): Promise<void> {
    if (isCapturing || isWarmingUp || !canCapture()) return
    isCapturing = true
    cancelTimer?.()
    const startMs = clock.getMonotonicMs()
    const hasSucceeded = await processImage().catch(() => {
      failureCount++
      return false
    })
    isCapturing = false
    if (isStopped || isWarmingUp) return
    publishAvailability()
    // After an outage, the pending frames would all show the same position.
    if (!hasSucceeded) schedule.trimBacklog(1)
    const { isBatteryLow } = store.getState()
    const intervalMs = isBatteryLow ? LOW_BATTERY_ANALYSIS_INTERVAL_MS : ANALYSIS_INTERVAL_MS
    const delayMs = hasSucceeded && isFrameDue() ? 0 : startMs + intervalMs - clock.getMonotonicMs()
    cancelTimer = clock.setTimeout(() => void runCapture(), Math.max(0, delayMs))
  }

  function handleAvailabilityChange(): void {
    publishAvailability()
    cancelTimer?.()
    isWarmingUp = true
    cancelTimer = clock.setTimeout(() => {
      isWarmingUp = false
      void runCapture()
    }, WARM_UP_DURATION_MS)
  }

  const subscriptions = [
    camera.subscribeToReadiness(handleAvailabilityChange),
    appState.subscribe(handleAvailabilityChange),
    permissions.store.subscribe(handleAvailabilityChange),
  ]
  handleAvailabilityChange()

  return {
    captureDueFrame() {
      if (!canCapture()) schedule.trimBacklog(0)
      else if (isFrameDue()) void runCapture()
    },
    stopLoop() {
      isStopped = true
      cancelTimer?.()
      for (const unsubscribe of subscriptions) unsubscribe()
      publishAvailability()
    },
  }
}
