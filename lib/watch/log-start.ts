import type { ModuleContext } from '@/lib/module'
import { createStoredValue } from '@/lib/stored-value'
import type { WatchRemark } from '@/lib/watch/protocol'
import * as v from 'valibot'

/** When the remark log began. It keeps a deleted remark from returning out of the watch's queue. */
export interface LogStart {
  getEpochMs(): number
  setEpochMs(epochMs: number): void
  /** Writes the value unless it is stored already. The next call retries a failed write. */
  ensureStored(): void
  isDeleted(remark: WatchRemark): boolean
}

/** Nothing is stored after an install or "Delete all data", and the log then begins now. */
export async function loadLogStart({ database, services }: ModuleContext): Promise<LogStart> {
  const storedValue = createStoredValue(database, 'watchLogStartedAt', v.number())
  let storedEpochMs = await storedValue.loadValue()
  let startedAt = storedEpochMs ?? services.clock.getEpochMs()

  function ensureStored(): void {
    if (storedEpochMs === startedAt) return
    storedEpochMs = startedAt
    storedValue.saveValue(startedAt).catch(() => (storedEpochMs = null))
  }

  return {
    ensureStored,
    getEpochMs: () => startedAt,
    setEpochMs(epochMs) {
      startedAt = epochMs
      ensureStored()
    },
    // Times are compared only for a watch that had not received the deletion, so that setting the
    // clock back does not discard new remarks.
    isDeleted: ({ logStartedAt, detectedAt }) =>
      logStartedAt !== startedAt &&
      (detectedAt <= startedAt || detectedAt > services.clock.getEpochMs()),
  }
}
