import { useRuntime } from '@/hooks/use-runtime'
import type { PermissionName } from '@/lib/device/permissions'
import { shouldOpenSettings } from '@/lib/permissions'
import { useStore } from 'zustand'

/** The props of a button that prompts for `name`, or opens the settings when it cannot. */
export function usePermissionAction(
  name: PermissionName,
  promptLabel: string
): { label: string; onPress(): void } {
  const { permissions } = useRuntime()
  const opensSettings = useStore(permissions.store, (statuses) =>
    shouldOpenSettings(statuses, name)
  )
  return {
    label: opensSettings ? 'Open settings' : promptLabel,
    onPress: () => void permissions.requestOrOpenSettings(name),
  }
}
