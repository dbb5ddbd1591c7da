import { SPEECH_LANGUAGE_TAG } from '@/adapters/speech/expo-speech'
import type { SpeechSynthesizer } from '@/lib/device/system'
import type { AndroidSpeechModule } from '@/modules/clamour-device'

/** The local module's engine, which outlives the activity and uses offline voices only. */
export function createAndroidSpeech(module: AndroidSpeechModule): SpeechSynthesizer {
  let utteranceCount = 0
  return {
    async speakUtterance({ text, rate, onStart }) {
      utteranceCount += 1
      const id = String(utteranceCount)
      const subscription = module.addListener('onUtteranceStart', (event) => {
        if (event.id === id) onStart()
      })
      try {
        await module.speakUtterance({ id, text, rate, languageTag: SPEECH_LANGUAGE_TAG })
      } finally {
        subscription.remove()
      }
    },
    stopUtterance: () => void module.stopUtterance().catch(() => undefined),
    releaseAudio: () => void module.abandonAudioFocus().catch(() => undefined),
  }
}
