import { speakText, SPEECH_LANGUAGE_TAG, type SpeechLibrary } from '@/adapters/speech/expo-speech'
import type { CancelTimer, Clock } from '@/lib/device/clock'
import type { SpeechSynthesizer } from '@/lib/device/system'
import type { IosDeviceModule } from '@/modules/clamour-device'
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'

/** AVSpeechUtterance's scale is much steeper above the default rate, so 1.5 is mapped to 1.15. */
const FAST_RATE_SLOPE = 0.3
const RETRY_DELAY_MS = 300
const MAX_RETRY_COUNT = 5

interface IosSpeechLibraries {
  speech: SpeechLibrary
  /** expo-speech never configures the audio session; this library exposes the calls that do. */
  audioSession: Pick<
    typeof ExpoSpeechRecognitionModule,
    'setCategoryIOS' | 'setAudioSessionActiveIOS' | 'getStateAsync'
  >
  deviceModule: Pick<IosDeviceModule, 'canPlayVoicePrompt'> | null
}

export function createIosSpeech(
  { speech, audioSession, deviceModule }: IosSpeechLibraries,
  clock: Clock
): SpeechSynthesizer {
  let cancelRetry: CancelTimer | undefined

  /** Deactivation fails while the synthesizer's output drains or an aborted recording ends. */
  function deactivateSession(retryCount: number): void {
    cancelRetry?.()
    try {
      audioSession.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true })
    } catch {
      if (retryCount > 0) cancelRetry = scheduleRetry(retryCount - 1)
    }
  }

  /** The retry is dropped if speech recognition has taken the session over meanwhile. */
  function scheduleRetry(retryCount: number): CancelTimer {
    let isCancelled = false
    async function retryDeactivation(): Promise<void> {
      const state = await audioSession.getStateAsync().catch(() => null)
      if (state === 'inactive' && !isCancelled) deactivateSession(retryCount)
    }
    const cancelTimer = clock.setTimeout(() => void retryDeactivation(), RETRY_DELAY_MS)
    return () => {
      isCancelled = true
      cancelTimer()
    }
  }

  return {
    async speakUtterance({ text, rate, onStart }) {
      cancelRetry?.()
      // Set each time, because speech recognition leaves the session in a quiet recording mode.
      audioSession.setCategoryIOS({
        category: 'playback',
        mode: 'voicePrompt',
        categoryOptions: ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'],
      })
      audioSession.setAudioSessionActiveIOS(true, { notifyOthersOnDeactivation: false })
      if (deviceModule?.canPlayVoicePrompt() === false) {
        throw new Error('AVAudioSession.promptStyle does not allow a spoken prompt')
      }
      await speakText(speech, text, {
        language: SPEECH_LANGUAGE_TAG,
        rate: rate > 1 ? 1 + (rate - 1) * FAST_RATE_SLOPE : rate,
        onStart,
      })
    },
    stopUtterance: () => void speech.stop().catch(() => undefined),
    releaseAudio: () => deactivateSession(MAX_RETRY_COUNT),
  }
}
