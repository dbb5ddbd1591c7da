import { SettingCard } from '@/components/settings/setting-card'
import { SettingSlider } from '@/components/settings/setting-slider'
import { Button } from '@/components/ui/button'
import { useRuntime } from '@/hooks/use-runtime'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import Play from 'lucide-react-native/icons/play'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const SAMPLE_REQUEST = { id: 'voiceSample', text: 'This is how I sound, dear. Do keep up.' }

export function VoiceCard(): ReactElement {
  const { speech } = useRuntime()
  const isPlaying = useStore(speech.store, (state) => state.activeRequest?.id === SAMPLE_REQUEST.id)
  return (
    <SettingCard icon={Volume2} title="Pearl’s voice">
      <SettingSlider name="voiceRate" label="Speed" formatValue={(rate) => `${rate.toFixed(1)}×`} />
      <Button
        variant="muted"
        size="compact"
        icon={isPlaying ? CircleStop : Play}
        label={isPlaying ? 'Stop the sample' : 'Play a sample'}
        onPress={() => (isPlaying ? speech.cancelSpeech() : speech.playImmediately(SAMPLE_REQUEST))}
        className="mt-1"
      />
    </SettingCard>
  )
}
