import {
  getWalkSummary,
  insertWalkSession,
  listWalkSummaries,
  updateWalkSession,
  type WalkSession,
} from '@/db/walk-sessions'
import type { SqlTask } from '@/db/client'
import type { Clock } from '@/lib/device/clock'
import type { FeatureContext } from '@/lib/feature-context'
import type { Notice } from '@/lib/notices'
import { createCancellationScope } from '@/lib/utils/cancellation-scope'
import { createMutex } from '@/lib/utils/mutex'
import type { WalkContext } from '@/lib/walk/context'
import { createFrameStorage, deleteAllImages } from '@/lib/walk/frame-storage'
import { createImageAnalyzer } from '@/lib/walk/image-analyzer'
import { getStartBlocker, refreshDeviceStatus } from '@/lib/walk/preconditions'
import { createRecording, type InitialSession, type Recording } from '@/lib/walk/recording'
import type { WalkRecorder, WalkStartFailure, WalkState } from '@/lib/walk/types'
import { createStore } from 'zustand/vanilla'

const WRITE_RETRY_INTERVAL_MS = 10_000

const INITIAL_STATE: WalkState = {
  activeWalk: null,
  latestAnalysis: null,
  isCameraAvailable: false,
  modelStatus: 'loading',
  isBatteryLow: false,
  isStorageLow: false,
}

const LOW_STORAGE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Walk stopped: storage is low',
  message: 'Less than 200 MB is free. The frames so far are saved.',
}

const SAVE_FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t finish saving the walk',
  message: 'Its frames are safe. Free up some space and Clamour will try again.',
}

export function createWalkRecorder(featureContext: FeatureContext): WalkRecorder {
  const { services, database, notices, settings } = featureContext
  const store = createStore(() => INITIAL_STATE)
  /** Replaced by each `start`, so that work begun before a `stop` stays cancelled. */
  let activeScope = createCancellationScope(services.clock)
  const clock: Clock = {
    ...services.clock,
    setTimeout: (callback, delayMs) => activeScope.clock.setTimeout(callback, delayMs),
  }
  const context: WalkContext = { ...featureContext, store, services: { ...services, clock } }
  const analyzer = createImageAnalyzer(context)
  const frameStorage = createFrameStorage(context)
  const runExclusive = createMutex()
  let recording: Recording | null = null
  // No walk can begin before the first `start`.
  activeScope.cancelScope()

  /** `openSession` marks a session as recording, or resolves to null if there is none to open. */
  function beginRecording(
    openSession: SqlTask<InitialSession | null>
  ): Promise<WalkStartFailure | null> {
    const scope = activeScope
    return runExclusive(async () => {
      if (!scope.isCancelled()) await refreshDeviceStatus(context)
      const blocker = scope.isCancelled() ? 'writeFailed' : getStartBlocker(context)
      if (blocker) return blocker
      const session = await database.write(['walk_sessions'], openSession).catch(() => null)
      if (!session || scope.isCancelled()) return 'writeFailed'
      const onCheckpoint = (): void => void stopIfStorageLow()
      recording = createRecording({ ...context, analyzer, frameStorage, onCheckpoint }, session)
      recording.resumeRecording()
      return null
    })
  }

  async function endRecording(state: WalkSession['state']): Promise<string | null> {
    const endedRecording = recording
    if (!endedRecording) return null
    recording = null
    const isWritten = await finalizeSession({ ...endedRecording.endRecording(), state })
    if (!isWritten && state === 'saved') notices.showNotice(SAVE_FAILURE_NOTICE)
    return endedRecording.sessionId
  }

  /** Keeps retrying after a failure, so that the log does not show an ended walk as recording. */
  async function finalizeSession(session: WalkSession, scope = activeScope): Promise<boolean> {
    if (scope.isCancelled()) return false
    try {
      await database.write(['walk_sessions'], (sql) => updateWalkSession(sql, session))
      return true
    } catch {
      const retryWrite = (): void => void finalizeSession(session, scope)
      if (!scope.isCancelled()) clock.setTimeout(retryWrite, WRITE_RETRY_INTERVAL_MS)
      return false
    }
  }

  async function stopIfStorageLow(): Promise<void> {
    await refreshDeviceStatus(context)
    if (!recording || !store.getState().isStorageLow) return
    await endRecording('saved')
    services.haptics.playHaptic('warning')
    notices.showNotice(LOW_STORAGE_NOTICE)
  }

  return {
    store,
    refreshStorageStatus: () => refreshDeviceStatus(context),
    getStartBlocker: () => getStartBlocker(context),
    startWalk: () =>
      beginRecording(async (sql) => {
        const session: WalkSession = {
          id: services.system.createUuid(),
          startedAt: clock.getEpochMs(),
          endedAt: null,
          intervalM: Math.round(settings.store.getState().walkIntervalM),
          distanceM: 0,
          durationMs: 0,
          state: 'recording',
        }
        await insertWalkSession(sql, session)
        return { ...session, frameCount: 0 }
      }),
    resumeInterruptedWalk: (sessionId) =>
      beginRecording(async (sql) => {
        const session = await getWalkSummary(sql, sessionId)
        if (session?.state !== 'interrupted') return null
        await updateWalkSession(sql, { ...session, state: 'recording' })
        return session
      }),
    pauseWalk: () => recording?.pauseRecording(),
    resumeWalk: () => recording?.resumeRecording(),
    stopWalk: () => runExclusive(() => endRecording('saved')),
    async deleteWalk(sessionId) {
      const hadRow = await runExclusive(async () => {
        if (recording?.sessionId === sessionId) await endRecording('saved')
        return frameStorage.deleteSessionRows(sessionId)
      })
      if (!hadRow && !(await frameStorage.hasSessionImages(sessionId))) return
      await frameStorage.deleteSessionImages(sessionId, activeScope.isCancelled)
    },
    async start() {
      const scope = createCancellationScope(services.clock)
      activeScope = scope
      for (const session of await database.read(listWalkSummaries)) {
        if (session.state === 'recording')
          await finalizeSession({ ...session, state: 'interrupted' })
      }
      frameStorage.deleteOrphanedImages(scope.isCancelled)
    },
    async stop() {
      const finalWrite = endRecording('interrupted')
      activeScope.cancelScope()
      await finalWrite
    },
    // Runs while the module is stopped, when every timeout on `clock` expires at once.
    eraseExternalData: () => deleteAllImages(services),
  }
}
