import type { VoiceNoticeKind } from '@/components/ask/voice-notice'
import { useRuntime } from '@/hooks/use-runtime'
import { validateQuestionText } from '@/lib/replies/question-text'
import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

interface QuestionInput {
  text: string
  wasEmptyRefused: boolean
  voiceNoticeKind: VoiceNoticeKind | null
  changeText(text: string): void
  clearErrors(): void
  submitText(question: string): void
  askByVoice(): Promise<void>
}

/** `onAsk` is called when a typed question is accepted and when the microphone is requested. */
export function useQuestionInput(onAsk: () => void): QuestionInput {
  const { replies, services } = useRuntime()
  const [text, setText] = useState('')
  const [wasEmptyRefused, setWasEmptyRefused] = useState(false)
  const [voiceNoticeKind, setVoiceNoticeKind] = useState<VoiceNoticeKind | null>(null)
  useFocusEffect(useCallback(() => replies.cancelListening, [replies]))

  function clearErrors(): void {
    setWasEmptyRefused(false)
    setVoiceNoticeKind(null)
  }

  return {
    text,
    wasEmptyRefused,
    voiceNoticeKind,
    clearErrors,
    changeText(newText) {
      clearErrors()
      setText(newText)
    },
    submitText(question) {
      const error = validateQuestionText(question)
      setVoiceNoticeKind(null)
      setWasEmptyRefused(error === 'empty')
      if (error) return
      setText('')
      onAsk()
      void replies.askQuestion(question)
    },
    async askByVoice() {
      clearErrors()
      onAsk()
      services.haptics.playHaptic('selection')
      const { transcript, error } = await replies.askByVoice()
      if (error === null || error === 'cancelled') return
      // A transcript that was not sent moves to the field, where it can be edited.
      if (transcript) setText((typedText) => `${typedText} ${transcript}`.trim())
      if (error !== 'tooLong') setVoiceNoticeKind(error)
    },
  }
}
