import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { ScenarioButton, SwitchRow } from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { WatchCase } from '@/dev/simulator/watch/watch-case'
import { WatchScreen } from '@/dev/simulator/watch/watch-screen'
import { formatCount } from '@/lib/utils/format'
import Vibrate from 'lucide-react-native/icons/vibrate'
import Volume2 from 'lucide-react-native/icons/volume-2'
import Watch from 'lucide-react-native/icons/watch'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function WatchFrame(): ReactElement | null {
  const { device, watch } = useSimulator()
  const linkStore = device.watchBridge.store
  const { isPaired, isReachable } = useStore(linkStore)
  const isWorn = useStore(watch.session.store, (state) => state.isWorn)
  if (!device.services.watchBridge.isSupported) return null
  return (
    <View role="region" aria-label="Watch" className="w-[200px] gap-3">
      <WatchCase>{isPaired ? <WatchScreen /> : <UnpairedScreen />}</WatchCase>
      <OutputCounts />
      <Card className="gap-1">
        <SwitchRow
          label="Paired"
          isOn={isPaired}
          onChange={(isOn) => linkStore.setState({ isPaired: isOn })}
        />
        <SwitchRow label="Worn" isOn={isWorn} onChange={watch.session.setWorn} />
        <SwitchRow
          label="Reachable"
          isOn={isReachable}
          onChange={(isOn) => linkStore.setState({ isReachable: isOn })}
        />
        <View className="pt-1">
          <ScenarioButton
            label="Jolt wrist only"
            icon={Vibrate}
            durationMs={4000}
            run={watch.shakeWrist}
          />
        </View>
      </Card>
    </View>
  )
}

function UnpairedScreen(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      <Icon as={Watch} color="muted-foreground" size={26} />
      <Text variant="secondary" className="text-center">
        Switch on Paired to put Pearl on your wrist.
      </Text>
    </View>
  )
}

function OutputCounts(): ReactElement {
  const { haptics, speech } = useSimulator().watch
  const { playCount } = useStore(haptics)
  const { transcript, isSpeaking } = useStore(speech.store)
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon as={Vibrate} color="muted-foreground" size={15} />
      <Text testID="watch-haptics" variant="caption" className="mr-2">
        {formatCount(playCount, 'tap')}
      </Text>
      <Icon as={Volume2} color={isSpeaking ? 'primary' : 'muted-foreground'} size={15} />
      <Text testID="watch-utterances" variant="caption">{`${transcript.length} spoken`}</Text>
    </View>
  )
}
