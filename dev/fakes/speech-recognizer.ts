import type { CancelTimer, Clock } from '@/lib/device/clock'
import type {
  RecognitionListener,
  RecognizerAvailability,
  SpeechRecognizer,
} from '@/lib/device/replies'
import { createStore, type StoreApi } from 'zustand/vanilla'

const WORD_DURATION_MS = 280
const END_OF_SPEECH_DELAY_MS = 700

type RecognizerCondition = RecognizerAvailability | 'failing'

interface FakeRecognizerState {
  /** A `failing` recognizer reports `available` and ends every session with an error. */
  condition: RecognizerCondition
  isListening: boolean
}

export interface FakeSpeechRecognizer {
  service: SpeechRecognizer
  store: StoreApi<FakeRecognizerState>
  /** Delivers `phrase` word by word and ends the session. Ignored while no session is open. */
  dictatePhrase(phrase: string): void
}

export function createFakeSpeechRecognizer(clock: Clock): FakeSpeechRecognizer {
  const store = createStore<FakeRecognizerState>(() => ({
    condition: 'available',
    isListening: false,
  }))
  let activeListener: RecognitionListener | null = null
  let cancelTimer: CancelTimer | null = null

  function scheduleStep(callback: () => void, delayMs: number): void {
    cancelTimer?.()
    cancelTimer = clock.setTimeout(callback, delayMs)
  }

  function closeSession(): void {
    cancelTimer?.()
    activeListener = null
    store.setState({ isListening: false })
  }

  function endSession(hasError: boolean): void {
    const listener = activeListener
    closeSession()
    listener?.onEnd({ hasError })
  }

  function emitWords(words: string[], wordCount: number): void {
    if (wordCount < words.length) {
      scheduleStep(() => emitWords(words, wordCount + 1), WORD_DURATION_MS)
    } else {
      scheduleStep(() => endSession(false), END_OF_SPEECH_DELAY_MS)
    }
    activeListener?.onTranscript(words.slice(0, wordCount).join(' '))
  }

  return {
    store,
    dictatePhrase(phrase) {
      if (activeListener) emitWords(phrase.trim().split(/\s+/), 1)
    },
    service: {
      async getAvailability() {
        const { condition } = store.getState()
        return condition === 'failing' ? 'available' : condition
      },
      requestModelDownload: async () => store.setState({ condition: 'available' }),
      startRecognition(listener) {
        const { condition } = store.getState()
        if (condition === 'unsupported' || condition === 'modelMissing') {
          throw new Error(`startRecognition called with condition=${condition}`)
        }
        activeListener = listener
        store.setState({ isListening: true })
        if (condition === 'failing') scheduleStep(() => endSession(true), WORD_DURATION_MS)
        return {
          stopRecognition() {
            if (activeListener === listener) endSession(false)
          },
          abortRecognition() {
            if (activeListener === listener) closeSession()
          },
        }
      },
    },
  }
}
