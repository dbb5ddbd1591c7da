import type { Database } from '@/db/client'
import type { Notices } from '@/lib/notices'
import type { Permissions } from '@/lib/permissions'
import type { Services } from '@/lib/services'
import type { SettingsModule } from '@/lib/settings'
import type { StoreApi } from 'zustand/vanilla'

/** The runtime starts its modules in dependency order and stops them in reverse. */
export interface RuntimeModule {
  /** Loads stored state and subscribes. Rejects only when the database cannot be read. */
  start(): Promise<void>
  /**
   * Releases every subscription and timer and forgets what `start` loaded. Work that was in flight
   * writes nothing afterwards. Safe to call in any state; `start` may follow.
   */
  stop(): Promise<void>
  /** Deletes what the module keeps outside the database. Called while it is stopped. */
  eraseExternalData?(): Promise<void>
}

export interface ModuleContext {
  services: Services
  database: Database
  notices: Notices
  settings: SettingsModule
  permissions: Permissions
}

export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>
