import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/lib/device/permissions'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Services } from '@/lib/services'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { createMutex } from '@/lib/utils/mutex'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createStore } from 'zustand/vanilla'

const STATUS_TIMEOUT_MS = 3000

/** Each key is of no use without its value. Neither platform offers background location first. */
const PREREQUISITES: Partial<Record<PermissionName, PermissionName>> = {
  locationAlways: 'locationWhenInUse',
  speechRecognition: 'microphone',
}

export type PermissionStatuses = Record<PermissionName, PermissionStatus>

export interface Permissions extends RuntimeModule {
  /** Reread on every return to the foreground. */
  store: ReadonlyStore<PermissionStatuses>
  hasPermission(name: PermissionName): boolean
  /** Shows the system prompt. Call it only for an explicit user action. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
  /** Prompts where the system still will, and otherwise opens the system settings. Never rejects. */
  requestOrOpenSettings(name: PermissionName): Promise<void>
  /** Opens the app's page in the system settings. Never rejects. */
  openSystemSettings(): Promise<void>
}

export function isPermitted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'approximate' || status === 'notApplicable'
}

function requiresSystemSettings(status: PermissionStatus): boolean {
  return status === 'blocked' || status === 'approximate'
}

/** True when only the system settings can grant `name` or its prerequisite. */
export function shouldOpenSettings(statuses: PermissionStatuses, name: PermissionName): boolean {
  const prerequisite = getMissingPrerequisite(statuses, name)
  const isPrerequisiteBlocked = prerequisite !== null && statuses[prerequisite] === 'blocked'
  return isPrerequisiteBlocked || requiresSystemSettings(statuses[name])
}

/** True when a request for `name` would show its own system prompt and no other. */
export function canPromptFor(statuses: PermissionStatuses, name: PermissionName): boolean {
  const isPromptable = statuses[name] === 'undetermined' || statuses[name] === 'denied'
  return isPromptable && getMissingPrerequisite(statuses, name) === null
}

export function createPermissions({ permissions, appState, clock }: Services): Permissions {
  const store = createStore(
    () =>
      Object.fromEntries(
        PERMISSION_NAMES.map((name) => [name, 'undetermined'])
      ) as PermissionStatuses
  )
  const runExclusive = createMutex()
  let unsubscribeFromAppState: Unsubscribe | undefined

  async function refreshStatus(name: PermissionName): Promise<void> {
    const status = await awaitWithTimeout(
      clock,
      permissions.getStatus(name),
      STATUS_TIMEOUT_MS
    ).catch(() => store.getState()[name])
    if (status !== store.getState()[name]) store.setState({ [name]: status })
  }

  /** Serialised, so that a slow read cannot overwrite the result of a later one. */
  async function refreshStatuses(): Promise<void> {
    await runExclusive(() => Promise.all(PERMISSION_NAMES.map(refreshStatus)))
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const prerequisite = getMissingPrerequisite(store.getState(), name)
    if (prerequisite && !isPermitted(await requestPermission(prerequisite))) {
      return store.getState()[name]
    }
    // One prompt can change several statuses, so all are reread, also after a failed request.
    await permissions.requestPermission(name).catch(() => undefined)
    // If the module has stopped meanwhile, the next `start` rereads them.
    if (unsubscribeFromAppState) await refreshStatuses()
    return store.getState()[name]
  }

  function openSystemSettings(): Promise<void> {
    return permissions.openSystemSettings().catch(() => undefined)
  }

  return {
    store,
    requestPermission,
    openSystemSettings,
    hasPermission: (name) => isPermitted(store.getState()[name]),
    async requestOrOpenSettings(name) {
      if (shouldOpenSettings(store.getState(), name)) {
        await openSystemSettings()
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
      unsubscribeFromAppState = undefined
      // Waits for a refresh in progress, whose timeouts are still armed.
      await runExclusive(() => Promise.resolve())
    },
  }
}

function getMissingPrerequisite(
  statuses: PermissionStatuses,
  name: PermissionName
): PermissionName | null {
  const prerequisite = PREREQUISITES[name]
  return prerequisite && !isPermitted(statuses[prerequisite]) ? prerequisite : null
}
