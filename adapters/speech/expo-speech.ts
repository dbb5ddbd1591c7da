import type { SpeechSynthesizer } from '@/lib/device/system'
import type * as ExpoSpeech from 'expo-speech'

export const SPEECH_LANGUAGE_TAG = 'en-GB'

export type SpeechLibrary = Pick<typeof ExpoSpeech, 'speak' | 'stop' | 'getAvailableVoicesAsync'>

/** Settles on whichever of the library's three final callbacks arrives. */
export function speakText(
  library: SpeechLibrary,
  text: string,
  options: ExpoSpeech.SpeechOptions
): Promise<void> {
  return new Promise((resolve, reject) => {
    const handleEnd = (): void => resolve()
    library.speak(text, { ...options, onDone: handleEnd, onStopped: handleEnd, onError: reject })
  })
}

/** For an Android build without the local module. It cannot duck other audio or detect a call. */
export function createFallbackSpeech(library: SpeechLibrary): SpeechSynthesizer {
  let stopCount = 0
  return {
    async speakUtterance({ text, rate, onStart }) {
      const initialStopCount = stopCount
      const voice = selectOfflineVoice(await library.getAvailableVoicesAsync())
      if (stopCount !== initialStopCount) return
      // Android reads `language` as a bare language code.
      await speakText(library, text, { language: 'en', voice: voice.identifier, rate, onStart })
    },
    stopUtterance() {
      stopCount += 1
      library.stop().catch(() => undefined)
    },
    releaseAudio() {},
  }
}

/** The library omits Android's network flag; Google's engine names its offline voices `*-local`. */
function selectOfflineVoice(voices: readonly ExpoSpeech.Voice[]): ExpoSpeech.Voice {
  const candidates = voices.filter(({ identifier }) => /^en-.*-local$/.test(identifier))
  const voice =
    candidates.find(({ language }) => language === SPEECH_LANGUAGE_TAG) ?? candidates.at(0)
  if (!voice) throw new Error(`No offline English voice among voiceCount=${voices.length}`)
  return voice
}
