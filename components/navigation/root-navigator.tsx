import { ToastHost } from '@/components/navigation/toast-host'
import { useAreFontsSettled } from '@/components/ui/fonts'
import { OverlayHost } from '@/components/ui/overlay'
import { usePalette } from '@/components/ui/theme'
import { useRuntime } from '@/hooks/use-runtime'
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useMemo, type ReactElement } from 'react'
import { useStore } from 'zustand'

export function RootNavigator(): ReactElement | null {
  const status = useStore(useRuntime().lifecycle.store, (state) => state.status)
  const areFontsSettled = useAreFontsSettled()
  const palette = usePalette()
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, ...palette } }),
    [palette]
  )
  if (!areFontsSettled || status !== 'ready') return null
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }} />
      </OverlayHost>
      <ToastHost />
    </ThemeProvider>
  )
}
