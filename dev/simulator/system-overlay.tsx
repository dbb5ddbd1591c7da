import { LockScreen } from '@/dev/simulator/lock-screen'
import { systemInterfaceStore } from '@/dev/simulator/permissions'
import { PromptDialog } from '@/dev/simulator/permissions/prompt-dialog'
import { SystemSettings } from '@/dev/simulator/permissions/system-settings'
import { useSimulator } from '@/dev/simulator/use-simulator'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

/** What the simulated operating system displays above the app, one screen at a time. */
export function SystemOverlay(): ReactElement | null {
  const { prompt, isSettingsOpen } = useStore(systemInterfaceStore)
  const isForeground = useStore(useSimulator().device.system.store, (state) => state.isForeground)
  if (isSettingsOpen) return <SystemSettings />
  if (!isForeground) return <LockScreen />
  return prompt ? <PromptDialog {...prompt} /> : null
}
