import { createAppleReplyEngine } from '@/adapters/apple-reply-engine'
import { createSpeechRecognizer } from '@/adapters/speech/recognizer'
import type { Clock } from '@/lib/device/clock'
import type { Services } from '@/lib/services'
import { createOpenMeteoSource, FORECAST_URL } from '@/lib/weather/open-meteo'
import { iosDeviceModule } from '@/modules/clamour-device'
import { languageModelModule } from '@/modules/clamour-language-model'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'

export function createReplyDevices(
  clock: Clock
): Pick<Services, 'weatherSource' | 'replyEngine' | 'speechRecognizer'> {
  return {
    weatherSource: createOpenMeteoSource(clock, FORECAST_URL),
    replyEngine: createAppleReplyEngine(languageModelModule),
    speechRecognizer: createSpeechRecognizer(ExpoSpeechRecognitionModule, {
      isIos: Platform.OS === 'ios',
      iosDeviceModule,
      deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    }),
  }
}
