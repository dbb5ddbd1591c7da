import { Badge } from '@/components/ui/badge'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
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
  const scenarioLabel = useStore(timeDriver.store, (state) => state.activeScenario?.label)
  const worldSummary = usePolledValue(() => {
    const { heightM, headingDeg, lat, lon } = world.state
    return `${heightM.toFixed(1)} m · ${formatHeading(headingDeg)} · ${lat.toFixed(4)}, ${lon.toFixed(4)}`
  })
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1">
        <Text variant="heading">Simulator</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <View role="status" aria-label="Simulation status">
            <Badge
              label={scenarioLabel ? `Running: ${scenarioLabel}` : 'Real time'}
              tone={scenarioLabel ? 'warning' : 'success'}
            />
          </View>
          <Text variant="caption" className="font-mono">
            {worldSummary}
          </Text>
        </View>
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
