import type { SensorDetectorKind, SensorEvent } from '@/lib/detectors/events'
import type { Clock } from '@/lib/device/clock'
import {
  encodeMessage,
  type WatchConfiguration,
  type WatchMessage,
  type WatchRemark,
} from '@/lib/watch/protocol'

type SpeechOutcomeListener = (unspokenReason: WatchRemark['unspokenReason']) => void

/** Everything that the watch's session needs from its hardware. */
export interface WatchPlatform {
  clock: Clock
  isPhoneReachable(): boolean
  createId(): string
  sendMessage(payload: string): void
  playHaptic(event: SensorEvent): void
  /** Calls `onOutcome` once: with undefined when audio starts, otherwise with why it never will. */
  speakText(text: string, rate: number, onOutcome: SpeechOutcomeListener): void
}

export interface WatchState {
  isMonitoring: boolean
  isWorn: boolean
  configuration: WatchConfiguration | null
  /** The remarks that the phone has not acknowledged, oldest first. */
  outbox: readonly WatchRemark[]
  phraseCounts: Partial<Record<SensorDetectorKind, number>>
  latestText: string | null
}

export function sendToPhone(platform: WatchPlatform, message: WatchMessage): void {
  if (platform.isPhoneReachable()) platform.sendMessage(encodeMessage(message))
}
