import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { skipFirstRun } from '@/dev/simulator/permissions'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { lightFormat } from 'date-fns/lightFormat'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

/** Everything that the phone has said aloud, newest first. */
export function Transcript(): ReactElement {
  const { device, runtime } = useSimulator()
  const { transcript, isSpeaking } = useStore(device.speech.store)
  const isReady = useStore(runtime.lifecycle.store, (state) => state.status === 'ready')
  const isOnboarded = useStore(runtime.onboarding.store, (state) => state.isComplete)
  if (isReady && !isOnboarded && transcript.length === 0) return <FirstRunHint />
  return (
    <Card className="h-[72px] flex-row gap-3 px-4">
      <Icon as={Volume2} color={isSpeaking ? 'primary' : 'muted-foreground'} />
      <ScrollView role="log" aria-label="Speech transcript" tabIndex={0}>
        {transcript.length === 0 ? (
          <Text className="text-muted-foreground">
            Whatever the phone says aloud appears here. Try “Up two floors”.
          </Text>
        ) : null}
        {transcript.toReversed().map(({ index, epochMs, text }) => (
          <View key={index} className="flex-row items-baseline gap-3">
            <Text variant="caption" className="font-mono">
              {lightFormat(epochMs, 'HH:mm:ss')}
            </Text>
            <Text testID="utterance" className="flex-1 font-serif">
              {text}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Card>
  )
}

function FirstRunHint(): ReactElement {
  const { device, runtime, timeDriver } = useSimulator()
  const scenario = {
    label: 'Skip first run',
    durationMs: 0,
    run: () => skipFirstRun(device, runtime),
  }
  return (
    <Card className="min-h-[72px] flex-row items-center gap-3 pl-4">
      <Text variant="secondary" className="flex-1">
        The real app is running on a simulated phone, and these controls change the world around it.
        Meet Pearl first, or go straight to Home.
      </Text>
      <Button
        variant="muted"
        size="compact"
        label={scenario.label}
        onPress={() => void timeDriver.runScenario(scenario)}
      />
    </Card>
  )
}
