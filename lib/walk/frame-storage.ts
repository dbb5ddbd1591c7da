import { insertWalkFrame, listFrameImagePaths, type WalkFrame } from '@/db/walk-frames'
import {
  deleteWalkSession,
  listWalkSummaries,
  updateWalkSession,
  type WalkSession,
} from '@/db/walk-sessions'
import type { ModuleContext } from '@/lib/module'
import type { Services } from '@/lib/services'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const FILE_TIMEOUT_MS = 5000
const DIRECTORY_TIMEOUT_MS = 30_000
const RETRY_INTERVAL_MS = 60_000
const ROOT_PATH = ''
const WALK_TABLES = ['walk_sessions', 'walk_frames'] as const

export type FrameDraft = Omit<WalkFrame, 'id' | 'imagePath' | 'byteCount'> & {
  jpegBytes: Uint8Array
}

/**
 * Keeps rows and image files consistent. An image is written before its row and deleted after it,
 * so a kill can leave only a file without a row, which `deleteOrphanedImages` removes.
 */
export interface FrameStorage {
  /**
   * Commits the frame together with the result of `getSession`. Rejects, leaving no file, if a
   * write fails or `getSession` returns null because the recording has ended.
   */
  saveFrame(draft: FrameDraft, getSession: () => WalkSession | null): Promise<void>
  /** Resolves to whether the session existed. */
  deleteSessionRows(sessionId: string): Promise<boolean>
  hasSessionImages(sessionId: string): Promise<boolean>
  /** A rejection schedules `deleteOrphanedImages`, as the log no longer offers the walk for a retry. */
  deleteSessionImages(sessionId: string, isCancelled: () => boolean): Promise<void>
  /** Runs in the background, and repeats after a failure until it succeeds or is cancelled. */
  deleteOrphanedImages(isCancelled: () => boolean): void
}

export function createFrameStorage({ services, database }: ModuleContext): FrameStorage {
  const { clock, frameStore, system } = services
  /** A file in one of these directories may be waiting for its row. */
  const writtenSessionIds = new Set<string>()

  const awaitOperation = <Result>(operation: Promise<Result>): Promise<Result> =>
    awaitWithTimeout(clock, operation, DIRECTORY_TIMEOUT_MS)

  async function listOrphanedPaths(sessionId: string, frameCount?: number): Promise<string[]> {
    if (frameCount === undefined) return [sessionId]
    const fileNames = await awaitOperation(frameStore.listDirectory(sessionId))
    if (fileNames.length === frameCount) return []
    const storedPaths = new Set(await database.read((sql) => listFrameImagePaths(sql, sessionId)))
    return fileNames.map((name) => `${sessionId}/${name}`).filter((path) => !storedPaths.has(path))
  }

  async function deleteOrphanedPaths(isCancelled: () => boolean): Promise<void> {
    const sessionIds = await awaitOperation(frameStore.listDirectory(ROOT_PATH))
    const summaries = await database.read(listWalkSummaries)
    const frameCounts = new Map(summaries.map(({ id, frameCount }) => [id, frameCount]))
    for (const sessionId of sessionIds) {
      if (isCancelled()) return
      const paths = await listOrphanedPaths(sessionId, frameCounts.get(sessionId))
      if (frameCounts.has(sessionId) && writtenSessionIds.has(sessionId)) continue
      for (const path of paths) await awaitOperation(frameStore.deletePath(path))
    }
    if (!isCancelled()) await awaitOperation(frameStore.clearCaches())
  }

  function deleteOrphanedImages(isCancelled: () => boolean): void {
    if (!isCancelled()) deleteOrphanedPaths(isCancelled).catch(() => scheduleRetry(isCancelled))
  }

  function scheduleRetry(isCancelled: () => boolean): void {
    if (!isCancelled()) clock.setTimeout(() => deleteOrphanedImages(isCancelled), RETRY_INTERVAL_MS)
  }

  return {
    async saveFrame({ jpegBytes, ...fields }, getSession) {
      const id = system.createUuid()
      const imagePath = `${fields.sessionId}/${id}.jpg`
      writtenSessionIds.add(fields.sessionId)
      const imageWrite = frameStore.writeImage(imagePath, jpegBytes)
      try {
        await awaitWithTimeout(clock, imageWrite, FILE_TIMEOUT_MS)
        const session = getSession()
        if (!session) throw new Error(`Recording of sessionId=${fields.sessionId} has ended`)
        await database.write(WALK_TABLES, async (sql) => {
          await insertWalkFrame(sql, { ...fields, id, imagePath, byteCount: jpegBytes.length })
          await updateWalkSession(sql, session)
        })
      } catch (error) {
        // A write that timed out may still create the file. The next launch retries the deletion.
        imageWrite.finally(() => frameStore.deletePath(imagePath)).catch(() => undefined)
        throw error
      }
    },
    deleteSessionRows: (sessionId) =>
      database.erase(WALK_TABLES, (sql) => deleteWalkSession(sql, sessionId)),
    hasSessionImages: async (sessionId) =>
      (await awaitOperation(frameStore.listDirectory(ROOT_PATH))).includes(sessionId),
    deleteSessionImages: (sessionId, isCancelled) =>
      deleteWithCachedCopies(services, sessionId).catch((error: unknown) => {
        scheduleRetry(isCancelled)
        throw error
      }),
    deleteOrphanedImages,
  }
}

export function deleteAllImages(services: Services): Promise<void> {
  return deleteWithCachedCopies(services, ROOT_PATH)
}

async function deleteWithCachedCopies(
  { clock, frameStore }: Services,
  path: string
): Promise<void> {
  try {
    await awaitWithTimeout(clock, frameStore.deletePath(path), DIRECTORY_TIMEOUT_MS)
  } finally {
    await awaitWithTimeout(clock, frameStore.clearCaches(), DIRECTORY_TIMEOUT_MS)
  }
}
