import { createFakeReplyEngine, type FakeReplyEngine } from '@/dev/fakes/reply-engine'
import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
} from '@/dev/fakes/speech-recognizer'
import type { FakeSystem } from '@/dev/fakes/system'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import { createFakeWeatherSource, type FakeWeatherSource } from '@/dev/fakes/weather-source'
import type { Services } from '@/lib/services'

export interface FakeReplyDevices {
  services: Pick<Services, 'weatherSource' | 'replyEngine' | 'speechRecognizer'>
  weather: FakeWeatherSource
  engine: FakeReplyEngine
  recognizer: FakeSpeechRecognizer
}

export function createFakeReplyDevices(clock: VirtualClock, system: FakeSystem): FakeReplyDevices {
  const weather = createFakeWeatherSource(clock, system)
  const engine = createFakeReplyEngine(clock)
  const recognizer = createFakeSpeechRecognizer(clock)
  return {
    weather,
    engine,
    recognizer,
    services: {
      weatherSource: weather.service,
      replyEngine: engine.service,
      speechRecognizer: recognizer.service,
    },
  }
}
