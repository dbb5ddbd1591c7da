import type { Hazard } from '@/db/walk-frames'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'

/** Fractions of the frame's width and height, from its top left corner. */
export interface HazardBox {
  hazard: Exclude<Hazard, 'dark'>
  x: number
  y: number
  width: number
  height: number
}

export interface HazardAnalysis {
  hazards: Hazard[]
  boxes: HazardBox[]
  meanLuminance: number
}

export interface ActiveWalk {
  sessionId: string
  isPaused: boolean
  intervalM: number
  distanceM: number
  /** Up to twice `intervalM` after darkness has brought a frame forward. */
  distanceToNextFrameM: number
  /** Recording time without pauses, updated every second. */
  durationMs: number
  frameCount: number
  headingDeg: number | null
  altitudeM: number | null
}

export interface WalkState {
  activeWalk: ActiveWalk | null
  /** Null when the camera is unavailable or the walk is paused. */
  latestAnalysis: HazardAnalysis | null
  /** False unless a walk is recording, not paused, and its camera delivers images. */
  isCameraAvailable: boolean
  /** The model loads when a walk starts or resumes. */
  modelStatus: 'loading' | 'ready' | 'failed'
  isBatteryLow: boolean
  isStorageLow: boolean
}

export type WalkStartFailure =
  | 'cameraDenied'
  | 'locationDenied'
  | 'locationApproximate'
  | 'locationDisabled'
  | 'storageLow'
  | 'writeFailed'
  | 'alreadyRecording'

export interface WalkRecorder extends RuntimeModule {
  store: ReadonlyStore<WalkState>
  /** Rereads the free space into `isStorageLow`. */
  refreshStorageStatus(): Promise<void>
  /** What prevents a walk now, from the permission, location and walk stores. */
  getStartBlocker(): WalkStartFailure | null
  /** Starts at the `walkIntervalM` setting. Resolves to null on success. */
  startWalk(): Promise<WalkStartFailure | null>
  resumeInterruptedWalk(sessionId: string): Promise<WalkStartFailure | null>
  pauseWalk(): void
  resumeWalk(): void
  /** Resolves to the id of the saved session, or null when no walk was active. */
  stopWalk(): Promise<string | null>
  /** Stops the walk if it is active, then deletes its rows and images. Rejects if it cannot. */
  deleteWalk(sessionId: string): Promise<void>
}
