import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import { createMutex } from '@/lib/utils/mutex'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createStore } from 'zustand/vanilla'

const CACHE_TIMEOUT_MS = 5000

export interface LifecycleState {
  status: 'stopped' | 'starting' | 'ready' | 'erasing' | 'failed'
  /** The cause, while `status` is `failed`. */
  error: unknown
}

export interface Lifecycle {
  store: ReadonlyStore<LifecycleState>
  /** Opens the database and starts the modules. Idempotent; a failure is reported in `store`. */
  startRuntime(): Promise<void>
  stopRuntime(): Promise<void>
  /**
   * Stops every module, deletes all stored data and starts again as a fresh install. Rejects, with
   * the runtime started again, if any part could not be deleted.
   */
  deleteAllData(): Promise<void>
}

export function createLifecycle(
  { services, database }: ModuleContext,
  modules: readonly RuntimeModule[]
): Lifecycle {
  const store = createStore<LifecycleState>(() => ({ status: 'stopped', error: null }))
  const runExclusive = createMutex()

  async function startModules(): Promise<void> {
    try {
      await database.open()
      for (const module of modules) await module.start()
      store.setState({ status: 'ready', error: null })
    } catch (error) {
      await stopModules()
      store.setState({ status: 'failed', error })
    }
  }

  async function stopModules(): Promise<void> {
    for (const module of [...modules].reverse()) await module.stop()
  }

  /** Every step runs even if another fails: on a full disk, deleting images makes a retry work. */
  async function eraseStoredData(): Promise<void> {
    const { clock, notifications, system } = services
    const results = [
      ...(await Promise.allSettled([database.eraseAllRows()])),
      ...(await Promise.allSettled([
        ...modules.map(async (module) => module.eraseExternalData?.()),
        awaitWithTimeout(clock, notifications.dismissAllNotifications(), CACHE_TIMEOUT_MS),
        awaitWithTimeout(clock, system.clearHttpCache(), CACHE_TIMEOUT_MS),
      ])),
    ]
    const failure = results.find((result) => result.status === 'rejected')
    if (failure) throw failure.reason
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
    deleteAllData: () =>
      runExclusive(async () => {
        store.setState({ status: 'erasing' })
        await stopModules()
        await eraseStoredData().finally(startModules)
      }),
  }
}
