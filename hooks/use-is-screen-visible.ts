import { useRuntime } from '@/hooks/use-runtime'
import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const { appState } = useRuntime().services
  const isForeground = useSyncExternalStore(appState.subscribe, appState.isForeground)
  return useIsFocused() && isForeground
}
