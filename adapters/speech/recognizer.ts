import type {
  RecognitionListener,
  RecognitionSession,
  SpeechRecognizer,
} from '@/lib/device/replies'
import type { IosDeviceModule } from '@/modules/clamour-device'
import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition'

const FALLBACK_LOCALES = ['en-GB', 'en-US', 'en-AU', 'en-CA', 'en-IE', 'en-IN', 'en-NZ', 'en-ZA']
const NON_FAILURE_CODES: readonly ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'no-speech',
  'speech-timeout',
]

type RecognitionModule = Pick<
  typeof ExpoSpeechRecognitionModule,
  | 'start'
  | 'stop'
  | 'abort'
  | 'addListener'
  | 'getSupportedLocales'
  | 'androidTriggerOfflineModelDownload'
>

interface RecognizerEnvironment {
  isIos: boolean
  iosDeviceModule: Pick<IosDeviceModule, 'supportsOnDeviceRecognition'> | null
  deviceLocale: string
}

export function createSpeechRecognizer(
  recognition: RecognitionModule,
  { isIos, iosDeviceModule, deviceLocale }: RecognizerEnvironment
): SpeechRecognizer {
  const candidateLocales = [...(/^en-[A-Z]{2}/.exec(deviceLocale) ?? []), ...FALLBACK_LOCALES]
  let installedLocale: string | undefined
  let downloadableLocale: string | undefined

  async function refreshLocales(): Promise<void> {
    installedLocale = undefined
    if (isIos) {
      // The library drops `requiresOnDeviceRecognition` for a locale without on-device support, and
      // its own support check ignores the requested locale.
      installedLocale = candidateLocales.find((locale) =>
        iosDeviceModule?.supportsOnDeviceRecognition(locale)
      )
      return
    }
    // Both lists are empty below API 33 and without an on-device recognition service.
    const { locales, installedLocales } = await recognition.getSupportedLocales({})
    installedLocale = candidateLocales.find((locale) => installedLocales.includes(locale))
    downloadableLocale = candidateLocales.find((locale) => locales.includes(locale))
  }

  return {
    async getAvailability() {
      await refreshLocales()
      if (installedLocale) return 'available'
      return downloadableLocale ? 'modelMissing' : 'unsupported'
    },
    async requestModelDownload() {
      if (!downloadableLocale) throw new Error('No English recognition model is downloadable')
      await recognition.androidTriggerOfflineModelDownload({ locale: downloadableLocale })
    },
    startRecognition(listener) {
      if (!installedLocale) throw new Error('No locale is confirmed for on-device recognition')
      return startSession(recognition, installedLocale, listener)
    },
  }
}

function startSession(
  recognition: RecognitionModule,
  locale: string,
  listener: RecognitionListener
): RecognitionSession {
  let phase: 'starting' | 'listening' | 'ended' = 'starting'
  // Events are asynchronous, so subscribing second misses none and leaks nothing if `start` throws.
  recognition.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: false,
    maxAlternatives: 1,
  })
  const subscriptions = [
    recognition.addListener('start', () => (phase = 'listening')),
    recognition.addListener('result', ({ results }) => {
      const transcript = results.at(0)?.transcript.trim()
      if (transcript) listener.onTranscript(transcript)
    }),
    // iOS sends no `end` after it fails to create its recognizer.
    recognition.addListener('error', ({ error }) => {
      if (!NON_FAILURE_CODES.includes(error)) endSession(true)
    }),
    // An `end` before `start` belongs to an earlier session that was aborted.
    recognition.addListener('end', () => {
      if (phase !== 'listening') return
      phase = 'ended'
      endSession(false)
    }),
  ]

  function abortRecognition(): void {
    for (const subscription of subscriptions.splice(0)) subscription.remove()
    if (phase !== 'ended') recognition.abort()
    phase = 'ended'
  }

  function endSession(hasError: boolean): void {
    abortRecognition()
    listener.onEnd({ hasError })
  }

  return { abortRecognition, stopRecognition: () => recognition.stop() }
}
