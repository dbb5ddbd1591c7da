import { ActivityPulse } from '@/components/ask/activity-pulse'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const MAX_VISIBLE_WORD_COUNT = 12

export function ListeningRow(): ReactElement {
  const { replies } = useRuntime()
  const transcript = useStore(replies.store, (state) => state.questionText)
  return (
    <View className="flex-row items-end gap-2 px-4">
      <IconButton
        variant="muted"
        icon={X}
        label="Cancel listening"
        onPress={replies.cancelListening}
      />
      <View className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-[22px] border border-primary bg-background px-3.5 py-2">
        <ActivityPulse phase="listening" />
        <Text
          testID="live-transcript"
          className={transcript ? 'flex-1' : 'flex-1 text-muted-foreground'}>
          {transcript ? truncateStart(transcript) : 'Listening…'}
        </Text>
      </View>
      <IconButton
        variant="primary"
        icon={Check}
        label="Finish and send"
        onPress={replies.finishListening}
      />
    </View>
  )
}

function truncateStart(transcript: string): string {
  const words = transcript.split(' ')
  if (words.length <= MAX_VISIBLE_WORD_COUNT) return transcript
  return `…${words.slice(-MAX_VISIBLE_WORD_COUNT).join(' ')}`
}
