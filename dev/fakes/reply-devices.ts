import type { FakeSystem } from '@/dev/fakes/system'
import type { VirtualClock } from '@/dev/fakes/virtual-clock'
import type { Services } from '@/lib/services'

export interface FakeReplyDevices {
  services: Pick<Services, 'weatherSource' | 'replyEngine' | 'speechRecognizer'>
}

export function createFakeReplyDevices(
  _clock: VirtualClock,
  _system: FakeSystem
): FakeReplyDevices {
  return {
    services: {
      weatherSource: { get: async () => ({ condition: 'rain', tempC: 11.5 }) },
      replyEngine: { isAvailable: async () => false, generate: async () => '' },
      speechRecognizer: { stopRecognition() {} },
    },
  }
}
