import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { lightFormat } from 'date-fns/lightFormat'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

/** Everything that the phone has said aloud, newest first. */
export function Transcript(): ReactElement {
  const { transcript, isSpeaking } = useStore(useSimulator().device.speech.store)
  return (
    <Card className="h-[92px] flex-row gap-3 px-4">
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
