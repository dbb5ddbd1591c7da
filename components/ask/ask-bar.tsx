import { ListeningRow } from '@/components/ask/listening-row'
import { QuestionHint } from '@/components/ask/question-hint'
import { useFocusWithin } from '@/components/ask/use-focus-within'
import { useQuestionInput } from '@/components/ask/use-question-input'
import { VoiceNotice } from '@/components/ask/voice-notice'
import { IconButton } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chips'
import { usePalette } from '@/components/ui/theme'
import { useViewport } from '@/components/ui/viewport'
import { useRuntime } from '@/hooks/use-runtime'
import { SUGGESTED_QUESTIONS } from '@/lib/replies/question-text'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { Keyboard, TextInput, View } from 'react-native'
import { useStore } from 'zustand'

const BAR_CLASS_NAME = 'gap-2 border-t border-border bg-card py-2'
const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 340

export function AskBar(): ReactElement {
  const isListening = useStore(useRuntime().replies.store, (state) => state.phase === 'listening')
  const isNarrow = useViewport().textScaledWidth < MIN_WIDTH_FOR_FULL_PLACEHOLDER
  const palette = usePalette()
  const { hasFocus, onFieldFocus, onContainerFocus, onBlur } = useFocusWithin()
  const input = useQuestionInput(() => {
    Keyboard.dismiss()
    onBlur()
  })

  if (isListening) {
    return (
      <View className={BAR_CLASS_NAME}>
        <ListeningRow />
      </View>
    )
  }
  return (
    <View className={BAR_CLASS_NAME} onFocus={onContainerFocus} onBlur={onBlur}>
      {input.voiceNoticeKind ? (
        <VoiceNotice kind={input.voiceNoticeKind} onDismiss={input.clearErrors} />
      ) : null}
      {hasFocus && input.text === '' ? (
        <ChipRow role="group" aria-label="Suggested questions">
          {SUGGESTED_QUESTIONS.map((question) => (
            <Chip
              key={question}
              role="button"
              label={question}
              onPress={() => input.submitText(question)}
            />
          ))}
        </ChipRow>
      ) : null}
      <QuestionHint text={input.text} wasEmptyRefused={input.wasEmptyRefused} />
      <View className="flex-row items-center gap-2 px-4">
        <IconButton
          variant="muted"
          icon={Mic}
          label="Ask by voice"
          onPress={() => void input.askByVoice()}
        />
        <TextInput
          aria-label="Ask Pearl"
          placeholder={isNarrow ? 'Ask Pearl' : 'Ask Pearl something…'}
          placeholderTextColor={palette['muted-foreground']}
          cursorColor={palette.primary}
          enterKeyHint="send"
          submitBehavior="submit"
          autoComplete="off"
          maxFontSizeMultiplier={2}
          value={input.text}
          onChangeText={input.changeText}
          onSubmitEditing={() => input.submitText(input.text)}
          onFocus={() => {
            input.clearErrors()
            onFieldFocus()
          }}
          className={`min-h-11 min-w-0 flex-1 rounded-full border bg-background px-4 py-2 font-sans text-[16px] text-foreground web:outline-none web:placeholder-shown:text-foreground ${hasFocus ? 'border-primary' : 'border-border'}`}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label="Send question"
          onPress={() => input.submitText(input.text)}
        />
      </View>
    </View>
  )
}
