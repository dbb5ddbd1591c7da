import type { UnspokenReason } from '@/db/remarks'
import type { Utterance } from '@/lib/device/system'
import type { Services } from '@/lib/services'

/** Covers the cold start of an Android speech engine. */
const START_TIMEOUT_MS = 6000
/** About twice the time that a character takes at rate 1. */
const TIMEOUT_PER_CHARACTER_MS = 150
const END_TIMEOUT_MARGIN_MS = 3000

export interface Playback {
  /** Always resolves: to null if audio started, otherwise to the reason why it did not. */
  completion: Promise<UnspokenReason | null>
  cancelPlayback(): void
}

/** Plays one utterance, with timeouts for an engine that omits its start or end callback. */
export function playUtterance(
  { clock, speechSynthesizer }: Pick<Services, 'clock' | 'speechSynthesizer'>,
  { text, rate, onStart }: Utterance
): Playback {
  let phase: 'starting' | 'playing' | 'finished' = 'starting'
  let cancelTimer = clock.setTimeout(() => abortPlayback('audioUnavailable'), START_TIMEOUT_MS)
  let resolveCompletion: (unspokenReason: UnspokenReason | null) => void
  const completion = new Promise<UnspokenReason | null>((resolve) => (resolveCompletion = resolve))

  function finishPlayback(reasonIfNotStarted: UnspokenReason): void {
    cancelTimer()
    resolveCompletion(phase === 'playing' ? null : reasonIfNotStarted)
    phase = 'finished'
  }

  function abortPlayback(reasonIfNotStarted: UnspokenReason): void {
    if (phase === 'finished') return
    finishPlayback(reasonIfNotStarted)
    speechSynthesizer.stopUtterance()
  }

  function handleStart(): void {
    if (phase !== 'starting') return
    phase = 'playing'
    cancelTimer()
    const timeoutMs = END_TIMEOUT_MARGIN_MS + (text.length * TIMEOUT_PER_CHARACTER_MS) / rate
    cancelTimer = clock.setTimeout(() => abortPlayback('audioUnavailable'), timeoutMs)
    onStart()
  }

  const handleEnd = (): void => finishPlayback('audioUnavailable')
  speechSynthesizer.speakUtterance({ text, rate, onStart: handleStart }).then(handleEnd, handleEnd)

  return { completion, cancelPlayback: () => abortPlayback('cancelled') }
}
