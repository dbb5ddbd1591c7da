import { EmptyState } from '@/components/ui/empty-state'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { ThemeRoot } from '@/components/ui/theme'
import { SystemOverlay } from '@/dev/simulator/system-overlay'
import { TextSizeProvider } from '@/dev/simulator/text-size'
import { usePolledValue, useSimulator } from '@/dev/simulator/use-simulator'
import { lightFormat } from 'date-fns/lightFormat'
import AppWindow from 'lucide-react-native/icons/app-window'
import BatteryFull from 'lucide-react-native/icons/battery-full'
import BatteryLow from 'lucide-react-native/icons/battery-low'
import Plane from 'lucide-react-native/icons/plane'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Wifi from 'lucide-react-native/icons/wifi'
import type { ReactElement, ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'

interface PhoneFrameProps {
  onOpenPanel(): void
  children: ReactNode
}

/** A bezel around a 390 px screen. In a narrow window the screen fills the window instead. */
export function PhoneFrame({ onOpenPanel, children }: PhoneFrameProps): ReactElement {
  const { hasDatabaseLock } = useStore(useSimulator().lockStore)
  return (
    <View
      role="main"
      aria-label="Phone"
      className="group size-full overflow-hidden bg-background md:max-h-[864px] md:w-[410px] md:rounded-[46px] md:border-[10px] md:border-[#0C0A09] md:shadow-2xl md:outline md:outline-2 md:outline-[#4A423D]">
      <StatusBar onOpenPanel={onOpenPanel} />
      {/* A phone has neither scroll anchoring nor scrollbars that take up width. */}
      <View className="flex-1 overflow-hidden [&_*]:[overflow-anchor:none] [&_*]:[scrollbar-width:none]">
        {hasDatabaseLock ? (
          <TextSizeProvider>{children}</TextSizeProvider>
        ) : (
          <EmptyState
            icon={AppWindow}
            title="Clamour is open in another tab"
            message="Close that tab and this one will carry on."
          />
        )}
      </View>
      <SystemOverlay />
    </View>
  )
}

function StatusBar({ onOpenPanel }: Pick<PhoneFrameProps, 'onOpenPanel'>): ReactElement {
  const { clock, system } = useSimulator().device
  const timeText = usePolledValue(() => lightFormat(clock.getEpochMs(), 'H:mm'))
  const { isOnline, isBatteryLow } = useStore(system.store)
  // The frame viewer asks for a light status bar, which expo-status-bar ignores in a browser.
  const isViewerOpen = usePolledValue(
    () => document.querySelector('[aria-label="Frame viewer"]') !== null
  )
  return (
    <ThemeRoot
      scheme={isViewerOpen ? 'dark' : undefined}
      className="h-8 flex-row items-center justify-between bg-background px-4 md:h-10 md:px-7 md:pt-2">
      <Text className="w-14 font-sans-semibold">{timeText}</Text>
      <Pressable
        role="button"
        aria-label="Open simulator"
        onPress={onOpenPanel}
        className="h-7 flex-row items-center gap-1.5 rounded-full bg-foreground px-3 active:opacity-70 md:hidden">
        <Icon as={SlidersHorizontal} color="background" size={13} />
        <Text className="font-sans-medium text-xs text-background">Simulator</Text>
      </Pressable>
      <View className="w-14 flex-row items-center justify-end gap-1.5">
        <Icon as={isOnline ? Wifi : Plane} size={16} />
        <Icon as={isBatteryLow ? BatteryLow : BatteryFull} />
      </View>
      {isViewerOpen ? null : (
        <View className="pointer-events-none absolute inset-0 group-has-[[aria-modal]]:bg-scrim" />
      )}
    </ThemeRoot>
  )
}
