import {
  PERMISSION_NAMES,
  type PermissionService,
  type PermissionStatus,
} from '@/lib/device/permissions'
import type { PermissionStatuses } from '@/lib/permissions'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface FakePermissions {
  service: PermissionService
  /** The system's side. The app sees a change when it next returns to the foreground. */
  store: StoreApi<PermissionStatuses>
}

export function createFakePermissions(): FakePermissions {
  const store = createStore(() => fillStatuses('granted'))
  return {
    store,
    service: {
      getStatus: async (name) => store.getState()[name],
      async requestPermission(name) {
        store.setState({ [name]: 'granted' })
        return 'granted'
      },
      async openSystemSettings() {},
    },
  }
}

export function fillStatuses(status: PermissionStatus): PermissionStatuses {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, status])) as PermissionStatuses
}
