import { StartupFailureScreen } from '@/components/errors/startup-failure-screen'
import { ToastHost } from '@/components/navigation/toast-host'
import { ErasingScreen } from '@/components/settings/erasing-screen'
import { useAreFontsSettled } from '@/components/ui/fonts'
import { OverlayHost } from '@/components/ui/overlay'
import { usePalette } from '@/components/ui/theme'
import { useRuntime } from '@/hooks/use-runtime'
import type { LifecycleState } from '@/lib/lifecycle'
import { DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useMemo, type ReactElement } from 'react'
import { useStore } from 'zustand'

void SplashScreen.preventAutoHideAsync()

export function RootNavigator(): ReactElement | null {
  const content = renderContent(useStore(useRuntime().lifecycle.store))
  const isVisible = useAreFontsSettled() && content !== null
  const palette = usePalette()
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, ...palette } }),
    [palette]
  )

  useEffect(() => {
    if (isVisible) SplashScreen.hide()
  }, [isVisible])

  if (!isVisible) return null
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <OverlayHost>{content}</OverlayHost>
      <ToastHost />
    </ThemeProvider>
  )
}

/** The routes are mounted only while the runtime is ready, so no screen outlives its data. */
function renderContent({ status, error }: LifecycleState): ReactElement | null {
  if (status === 'ready') return <RouteStack />
  if (status === 'erasing') return <ErasingScreen />
  return error === null ? null : <StartupFailureScreen />
}

function RouteStack(): ReactElement {
  const isOnboarded = useStore(useRuntime().onboarding.store, (state) => state.isComplete)
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="place/[id]" />
        <Stack.Screen name="walks/[id]" />
        <Stack.Screen name="settings/permissions" />
        <Stack.Screen name="settings/privacy" />
        <Stack.Screen name="settings/credits" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  )
}
