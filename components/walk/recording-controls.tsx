import { Button } from '@/components/ui/button'
import { useRuntime } from '@/hooks/use-runtime'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

interface RecordingControlsProps {
  isPaused: boolean
}

export const RecordingControls = memo(function RecordingControls({
  isPaused,
}: RecordingControlsProps): ReactElement {
  const { walk } = useRuntime()
  const stopMutation = useMutation({
    mutationFn: () => walk.stopWalk(),
    onSuccess(sessionId) {
      if (sessionId) router.navigate(`/walks/${sessionId}`)
    },
  })
  return (
    <View className="flex-row gap-2 px-4 pb-3 pt-2">
      <Button
        variant="outline"
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Resume' : 'Pause'}
        onPress={() => (isPaused ? walk.resumeWalk() : walk.pauseWalk())}
        className="min-w-[40%] px-2"
      />
      <Button
        icon={CircleStop}
        label="Stop"
        isBusy={stopMutation.isPending}
        onPress={() => stopMutation.mutate()}
        className="flex-1 px-2"
      />
    </View>
  )
})
