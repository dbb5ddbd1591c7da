import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { DataButtons } from '@/dev/simulator/panel/data-buttons'
import { usePolledValue, useSimulator } from '@/dev/simulator/use-simulator'
import { formatHeading } from '@/lib/utils/format'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import X from 'lucide-react-native/icons/x'
import { useColorScheme } from 'nativewind'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function PanelHeader({ onClose }: { onClose(): void }): ReactElement {
  const { world, timeDriver } = useSimulator()
  const { colorScheme, setColorScheme } = useColorScheme()
  const isDark = colorScheme === 'dark'
  const isRunning = useStore(timeDriver.store, (state) => state.activeScenario !== null)
  const worldSummary = usePolledValue(() => {
    const { heightM, headingDeg, lat, lon } = world.state
    return `${heightM.toFixed(1)} m · ${formatHeading(headingDeg)} · ${lat.toFixed(4)}, ${lon.toFixed(4)}`
  })
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading">Simulator</Text>
          <View role="status" aria-label="Simulation status">
            <Badge
              label={isRunning ? 'Running…' : 'Real time'}
              tone={isRunning ? 'warning' : 'success'}
            />
          </View>
        </View>
        <Text variant="caption" numberOfLines={1} className="font-mono">
          {worldSummary}
        </Text>
      </View>
      <View className="order-last w-full xl:order-none xl:w-auto">
        <DataButtons />
      </View>
      <IconButton
        variant="outline"
        icon={isDark ? Sun : Moon}
        label={isDark ? 'Use light mode' : 'Use dark mode'}
        onPress={() => setColorScheme(isDark ? 'light' : 'dark')}
      />
      <View className="md:hidden">
        <IconButton variant="outline" icon={X} label="Close simulator" onPress={onClose} />
      </View>
    </View>
  )
}
