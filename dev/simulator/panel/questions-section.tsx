import {
  DOM_INPUT_CLASS_NAME,
  PanelButton,
  PanelSection,
  SelectRow,
  SwitchRow,
} from '@/dev/simulator/panel/controls'
import { useSimulator } from '@/dev/simulator/use-simulator'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const WEATHER_CONDITIONS = [
  { value: 'working', label: 'Answers' },
  { value: 'hanging', label: 'Hangs' },
  { value: 'failing', label: 'Fails' },
  { value: 'malformed', label: 'Returns garbage' },
] as const

const ENGINE_CONDITIONS = [
  { value: 'unavailable', label: 'Unavailable' },
  { value: 'available', label: 'Available' },
  { value: 'slow', label: 'Slow' },
  { value: 'throwing', label: 'Throwing' },
] as const

const RECOGNIZER_CONDITIONS = [
  { value: 'available', label: 'On-device' },
  { value: 'modelMissing', label: 'Not downloaded' },
  { value: 'unsupported', label: 'Unsupported' },
  { value: 'failing', label: 'Failing' },
] as const

export function QuestionsSection(): ReactElement {
  const { replies, system } = useSimulator().device
  const isOnline = useStore(system.store, (state) => state.isOnline)
  const weatherCondition = useStore(replies.weather.store, (state) => state.condition)
  const engineCondition = useStore(replies.engine.store, (state) => state.condition)
  const recognizerCondition = useStore(replies.recognizer.store, (state) => state.condition)
  return (
    <PanelSection
      title="Questions"
      icon={MessageCircle}
      description="The weather is a fixed report, and the stand-in model only restates Pearl’s own answer. To ask by voice, press the phone’s mic, then Dictate.">
      <SwitchRow
        label="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => system.store.setState({ isOnline: !isOn })}
      />
      <SelectRow
        label="Weather service"
        options={WEATHER_CONDITIONS}
        value={weatherCondition}
        onChange={(condition) => replies.weather.store.setState({ condition })}
      />
      <SelectRow
        label="Stand-in model"
        options={ENGINE_CONDITIONS}
        value={engineCondition}
        onChange={(condition) => replies.engine.store.setState({ condition })}
      />
      <SelectRow
        label="Voice input"
        options={RECOGNIZER_CONDITIONS}
        value={recognizerCondition}
        onChange={(condition) => replies.recognizer.store.setState({ condition })}
      />
      <DictationControl />
    </PanelSection>
  )
}

function DictationControl(): ReactElement {
  const { recognizer } = useSimulator().device.replies
  const isListening = useStore(recognizer.store, (state) => state.isListening)
  const [phrase, setPhrase] = useState('Which way am I facing?')
  return (
    <View className="flex-row items-center gap-2">
      <input
        aria-label="Phrase to dictate"
        value={phrase}
        onChange={(event) => setPhrase(event.target.value)}
        className={`${DOM_INPUT_CLASS_NAME} min-w-0 flex-1`}
      />
      <PanelButton
        label="Dictate"
        icon={AudioLines}
        disabled={!isListening}
        onPress={() => recognizer.dictatePhrase(phrase)}
      />
    </View>
  )
}
