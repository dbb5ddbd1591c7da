import { useRuntime } from '@/hooks/use-runtime'
import type { Settings } from '@/lib/settings'
import { useStore } from 'zustand'

export function useSetting<Name extends keyof Settings>(
  name: Name
): [value: Settings[Name], setValue: (value: Settings[Name]) => void] {
  const { settings } = useRuntime()
  const currentValue = useStore(settings.store, (state) => state[name])
  return [currentValue, (value) => void settings.updateSettings({ [name]: value })]
}
