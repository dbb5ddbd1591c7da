import { createAppleReplyEngine, type FoundationModels } from '@/adapters/apple-reply-engine'
import { createSpeechRecognizer } from '@/adapters/speech-recognizer'
import type { Clock } from '@/lib/device/clock'
import type { Services } from '@/lib/services'
import { createOpenMeteoSource, FORECAST_URL } from '@/lib/weather/open-meteo'
import { iosDeviceModule } from '@/modules/clamour-device'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

const MIN_FOUNDATION_MODELS_IOS_VERSION = 26

export function createReplyDevices(
  clock: Clock
): Pick<Services, 'weatherSource' | 'replyEngine' | 'speechRecognizer'> {
  return {
    weatherSource: createOpenMeteoSource(clock, FORECAST_URL),
    replyEngine: createAppleReplyEngine(loadFoundationModels),
    speechRecognizer: createSpeechRecognizer(ExpoSpeechRecognitionModule, {
      isIos: Platform.OS === 'ios',
      iosDeviceModule,
      deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    }),
  }
}

/** The package throws on import off iOS. Metro removes the branch from the Android bundle. */
async function loadFoundationModels(): Promise<FoundationModels | null> {
  if (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) >= MIN_FOUNDATION_MODELS_IOS_VERSION
  ) {
    return (await import('@react-native-ai/apple')).AppleFoundationModels
  }
  return null
}
