import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import { storeSettingsAfterErasure } from '@/lib/settings'
import { createStoredValue } from '@/lib/stored-value'
import { createMutex } from '@/lib/utils/mutex'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import * as v from 'valibot'
import { createStore } from 'zustand/vanilla'

const CACHE_TIMEOUT_MS = 5000
export const OPEN_TIMEOUT_MS = 20_000

export interface LifecycleState {
  status: 'stopped' | 'starting' | 'ready' | 'erasing' | 'failed'
  /** The cause, while `status` is `failed` and during the retry that follows; otherwise null. */
  error: unknown
}

export interface Lifecycle {
  store: ReadonlyStore<LifecycleState>
  /** Opens the database and starts the modules. Idempotent; a failure is reported in `store`. */
  startRuntime(): Promise<void>
  stopRuntime(): Promise<void>
  /**
   * Stops every module, deletes all stored data and starts again at first run, with monitoring off
   * until that is complete. Rejects, with the runtime started again, if any part could not be
   * deleted. If the process is killed midway, the next launch finishes the deletion.
   */
  deleteAllData(): Promise<void>
}

export function createLifecycle(
  { services, database }: ModuleContext,
  modules: readonly RuntimeModule[]
): Lifecycle {
  const store = createStore<LifecycleState>(() => ({ status: 'stopped', error: null }))
  const runExclusive = createMutex()
  /** True from the user's confirmation until `eraseAllRows` deletes it with the other rows. */
  const eraseMarker = createStoredValue(database, 'isErasePending', v.boolean())

  async function startModules(): Promise<void> {
    try {
      await awaitWithTimeout(services.clock, database.open(), OPEN_TIMEOUT_MS)
      await finishPendingErase()
      for (const module of modules) await module.start()
      store.setState({ status: 'ready', error: null })
    } catch (error) {
      await stopModules()
      store.setState({ status: 'failed', error })
    }
  }

  /** A module that fails to release a device service must not leave the others running. */
  async function stopModules(): Promise<void> {
    for (const module of [...modules].reverse()) await module.stop().catch(() => undefined)
  }

  /** Every step runs even if another fails. Images go first, which frees space on a full disk. */
  async function eraseStoredData(): Promise<void> {
    const { clock, notifications, system } = services
    const results = await Promise.allSettled([
      ...modules.map(async (module) => module.eraseExternalData?.()),
      awaitWithTimeout(clock, notifications.dismissAllNotifications(), CACHE_TIMEOUT_MS),
      awaitWithTimeout(clock, system.clearHttpCache(), CACHE_TIMEOUT_MS),
    ])
    await database.eraseAllRows(storeSettingsAfterErasure)
    const failure = results.find((result) => result.status === 'rejected')
    if (failure) throw failure.reason
  }

  /** Rejects while the marker remains: a later launch would delete what was stored meanwhile. */
  async function finishPendingErase(): Promise<void> {
    if (!(await eraseMarker.loadValue())) return
    try {
      await eraseStoredData()
    } catch (error) {
      if (await eraseMarker.loadValue()) throw error
    }
  }

  async function deleteAllData(): Promise<void> {
    store.setState({ status: 'erasing' })
    // A full disk refuses the marker, and must not prevent the deletion.
    await eraseMarker.saveValue(true).catch(() => undefined)
    try {
      await stopModules()
      await eraseStoredData()
    } catch (error) {
      await eraseMarker.saveValue(false).catch(() => undefined)
      throw error
    } finally {
      await startModules()
    }
  }

  return {
    store,
    startRuntime: () =>
      runExclusive(async () => {
        if (store.getState().status === 'ready') return
        store.setState({ status: 'starting' })
        await startModules()
      }),
    stopRuntime: () =>
      runExclusive(async () => {
        await stopModules()
        await database.close()
        store.setState({ status: 'stopped', error: null })
      }),
    deleteAllData: () => runExclusive(deleteAllData),
  }
}
