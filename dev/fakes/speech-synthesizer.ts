import type { Clock } from '@/lib/device/clock'
import type { SpeechSynthesizer } from '@/lib/device/system'
import { createStore, type StoreApi } from 'zustand/vanilla'

const DURATION_PER_CHARACTER_MS = 45
const MAX_TRANSCRIPT_LENGTH = 200

interface TranscriptEntry {
  index: number
  text: string
  rate: number
  epochMs: number
}

interface FakeSpeechState {
  /** A `silent` engine never calls back; a `failing` one rejects. */
  condition: 'working' | 'silent' | 'failing'
  isSpeaking: boolean
  isDuckingAudio: boolean
  transcript: TranscriptEntry[]
}

/** Plays `text` audibly and returns a function that stops it, or null when it has no voice. */
export type AudioOutput = (text: string, rate: number, onEnd: () => void) => (() => void) | null

export interface FakeSpeechSynthesizer {
  service: SpeechSynthesizer
  store: StoreApi<FakeSpeechState>
}

/** Without audible output, an utterance lasts a time proportional to its length. */
export function createFakeSpeechSynthesizer(
  clock: Clock,
  playAudio?: AudioOutput
): FakeSpeechSynthesizer {
  const store = createStore<FakeSpeechState>(() => ({
    condition: 'working',
    isSpeaking: false,
    isDuckingAudio: false,
    transcript: [],
  }))
  let finishUtterance: (() => void) | null = null

  function appendToTranscript(text: string, rate: number): void {
    const { transcript } = store.getState()
    const index = (transcript.at(-1)?.index ?? -1) + 1
    const entry = { index, text, rate, epochMs: clock.getEpochMs() }
    store.setState({ transcript: [...transcript, entry].slice(-MAX_TRANSCRIPT_LENGTH) })
  }

  return {
    store,
    service: {
      speakUtterance: ({ text, rate, onStart }) =>
        new Promise((resolve, reject) => {
          const { condition } = store.getState()
          if (condition === 'failing') reject(new Error('Speech engine condition=failing'))
          if (condition !== 'working') return
          const handleEnd = (): void => {
            if (finishUtterance !== handleEnd) return
            finishUtterance = null
            stopOutput()
            store.setState({ isSpeaking: false })
            resolve()
          }
          const stopOutput =
            playAudio?.(text, rate, handleEnd) ??
            clock.setTimeout(handleEnd, (text.length * DURATION_PER_CHARACTER_MS) / rate)
          finishUtterance = handleEnd
          store.setState({ isSpeaking: true, isDuckingAudio: true })
          appendToTranscript(text, rate)
          onStart()
        }),
      stopUtterance: () => finishUtterance?.(),
      releaseAudio: () => store.setState({ isDuckingAudio: false }),
    },
  }
}
