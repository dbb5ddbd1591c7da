import { systemInterfaceStore } from '@/dev/simulator/permissions'
import { PromptDialog } from '@/dev/simulator/permissions/prompt-dialog'
import { SystemSettings } from '@/dev/simulator/permissions/system-settings'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function PermissionOverlay(): ReactElement | null {
  const { prompt, isSettingsOpen } = useStore(systemInterfaceStore)
  if (prompt) return <PromptDialog {...prompt} />
  return isSettingsOpen ? <SystemSettings /> : null
}
