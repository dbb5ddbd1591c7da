import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/lib/device/permissions'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Services } from '@/lib/services'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createStore } from 'zustand/vanilla'

const STATUS_TIMEOUT_MS = 3000

export type PermissionStatuses = Record<PermissionName, PermissionStatus>

export interface Permissions extends RuntimeModule {
  /** Reread on every return to the foreground. */
  store: ReadonlyStore<PermissionStatuses>
  hasPermission(name: PermissionName): boolean
  /** Shows the system prompt. Call it only for an explicit user action. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  /** Prompts where the system still will, and otherwise opens the system settings. */
  requestOrOpenSettings(name: PermissionName): Promise<void>
}

export function isPermitted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'approximate' || status === 'notApplicable'
}

export function requiresSystemSettings(status: PermissionStatus): boolean {
  return status === 'blocked' || status === 'approximate'
}

export function createPermissions({ permissions, appState, clock }: Services): Permissions {
  const store = createStore(
    () =>
      Object.fromEntries(
        PERMISSION_NAMES.map((name) => [name, 'undetermined'])
      ) as PermissionStatuses
  )
  let unsubscribeFromAppState: Unsubscribe | undefined

  async function refreshStatus(name: PermissionName): Promise<void> {
    const status = await awaitWithTimeout(
      clock,
      permissions.getStatus(name),
      STATUS_TIMEOUT_MS
    ).catch(() => store.getState()[name])
    if (status !== store.getState()[name]) store.setState({ [name]: status })
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(refreshStatus))
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    // Neither platform offers background location before foreground location.
    if (name === 'locationAlways' && !isPermitted(store.getState().locationWhenInUse)) {
      if (!isPermitted(await requestPermission('locationWhenInUse'))) return store.getState()[name]
    }
    // One prompt can change several statuses, so all are reread, also after a failed request.
    await permissions.requestPermission(name).catch(() => undefined)
    await refreshStatuses()
    return store.getState()[name]
  }

  return {
    store,
    requestPermission,
    hasPermission: (name) => isPermitted(store.getState()[name]),
    async requestOrOpenSettings(name) {
      const statuses = store.getState()
      const isPrerequisiteBlocked =
        name === 'locationAlways' && statuses.locationWhenInUse === 'blocked'
      if (requiresSystemSettings(statuses[name]) || isPrerequisiteBlocked) {
        await permissions.openSystemSettings()
      } else {
        await requestPermission(name)
      }
    },
    async start() {
      unsubscribeFromAppState = appState.subscribe((isForeground) => {
        if (isForeground) void refreshStatuses()
      })
      await refreshStatuses()
    },
    async stop() {
      unsubscribeFromAppState?.()
    },
  }
}
