import { useAreFontsSettled } from '@/components/ui/fonts'
import { ThemeRoot } from '@/components/ui/theme'
import type { Simulator } from '@/dev/simulator/create-simulator'
import { ControlPanel } from '@/dev/simulator/panel'
import { PhoneFrame } from '@/dev/simulator/phone-frame'
import { SimulatorContext } from '@/dev/simulator/use-simulator'
import { WatchFrame } from '@/dev/simulator/watch/watch-frame'
import { useColorScheme } from 'nativewind'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

interface SimulatorShellProps {
  simulator: Simulator
  children: ReactNode
}

/** The phone and watch beside the control panel. In a narrow window the panel opens on top. */
export function SimulatorShell({ simulator, children }: SimulatorShellProps): ReactElement | null {
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const areFontsSettled = useAreFontsSettled()
  const { colorScheme } = useColorScheme()

  useEffect(() => {
    document.documentElement.style.colorScheme = colorScheme ?? 'light'
  }, [colorScheme])

  // A scenario's effect is in the app, so starting one uncovers it.
  useEffect(
    () =>
      simulator.timeDriver.store.subscribe(({ activeScenario }) => {
        if (activeScenario) setIsPanelOpen(false)
      }),
    [simulator]
  )

  if (!areFontsSettled) return null
  return (
    <SimulatorContext value={simulator}>
      <ThemeRoot className="flex-1 flex-row bg-muted [&_svg]:shrink-0">
        <View className="flex-1 flex-row items-center justify-center gap-6 md:flex-none md:grow md:px-5 md:py-2.5">
          <View className="hidden lg:flex">
            <WatchFrame />
          </View>
          <PhoneFrame onOpenPanel={() => setIsPanelOpen(true)}>{children}</PhoneFrame>
        </View>
        <View
          className={`absolute inset-0 border-border bg-background md:relative md:flex md:max-w-[1100px] md:grow-[100] md:basis-0 md:border-l ${isPanelOpen ? 'flex' : 'hidden'}`}>
          <ControlPanel onClose={() => setIsPanelOpen(false)} />
        </View>
      </ThemeRoot>
    </SimulatorContext>
  )
}
