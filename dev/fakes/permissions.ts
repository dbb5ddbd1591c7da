import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionService,
  type PermissionStatus,
} from '@/lib/device/permissions'
import type { PermissionStatuses } from '@/lib/permissions'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface FakePermissions {
  service: PermissionService
  /** The system's side. The app sees a change when it next returns to the foreground. */
  store: StoreApi<PermissionStatuses>
  /** Replace to choose the user's answer. By default every prompt is granted. */
  showPrompt(name: PermissionName): Promise<PermissionStatus>
  /** Replace to observe or display the system settings. */
  showSettings(): void
}

export function createFakePermissions(): FakePermissions {
  const store = createStore(() => fillStatuses('granted'))
  const fake: FakePermissions = {
    store,
    showPrompt: async () => 'granted',
    showSettings() {},
    service: {
      getStatus: async (name) => store.getState()[name],
      async requestPermission(name) {
        const status = store.getState()[name]
        if (status === 'undetermined' || status === 'denied') {
          store.setState({ [name]: await fake.showPrompt(name) })
        }
        return store.getState()[name]
      },
      openSystemSettings: async () => fake.showSettings(),
    },
  }
  return fake
}

export function fillStatuses(status: PermissionStatus): PermissionStatuses {
  return Object.fromEntries(PERMISSION_NAMES.map((name) => [name, status])) as PermissionStatuses
}
