import type { Clock } from '@/lib/device/clock'
import type { Services } from '@/lib/services'

export function createReplyDevices(
  _clock: Clock
): Pick<Services, 'weatherSource' | 'replyEngine' | 'speechRecognizer'> {
  throw new Error('createReplyDevices is not implemented')
}
