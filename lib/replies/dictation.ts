import type { ModuleContext } from '@/lib/module'
import { createCancellationScope } from '@/lib/utils/cancellation-scope'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const AVAILABILITY_TIMEOUT_MS = 3000
const MAX_LISTENING_DURATION_MS = 30_000
const FINAL_TRANSCRIPT_TIMEOUT_MS = 2000
const REQUIRED_PERMISSIONS = ['microphone', 'speechRecognition'] as const

type DictationPermission = (typeof REQUIRED_PERMISSIONS)[number]

/** A permission name means that the permission is missing. */
export type DictationError =
  DictationPermission | 'unsupported' | 'modelMissing' | 'failed' | 'cancelled'

interface DictationResult {
  /** After an error, whatever was recognised before it. */
  transcript: string
  error: DictationError | null
}

export interface Dictation {
  /** Resolves once the microphone is closed. Never rejects. */
  completion: Promise<DictationResult>
  /** Ends with what has been said so far. */
  finishDictation(): void
  cancelDictation(): void
}

/** Opens the microphone for one question. `onTranscript` is first called, with '', when it opens. */
export function startDictation(
  { services, permissions }: ModuleContext,
  onTranscript: (transcript: string) => void
): Dictation {
  const { clock, speechRecognizer, appState } = services
  const scope = createCancellationScope(clock)
  const cleanups = [scope.cancelScope]
  let transcript = ''
  let stopRecognition: (() => void) | null = null
  let resolveCompletion: (result: DictationResult) => void
  const completion = new Promise<DictationResult>((resolve) => (resolveCompletion = resolve))

  function endDictation(error: DictationError | null): void {
    stopRecognition = null
    for (const cleanUp of cleanups.splice(0).reverse()) cleanUp()
    resolveCompletion({ transcript, error })
  }

  function finishDictation(): void {
    if (!stopRecognition) return
    cleanups.push(clock.setTimeout(() => endDictation(null), FINAL_TRANSCRIPT_TIMEOUT_MS))
    stopRecognition()
  }

  function openMicrophone(): void {
    cleanups.push(
      clock.setTimeout(finishDictation, MAX_LISTENING_DURATION_MS),
      appState.subscribe((isForeground) => {
        if (!isForeground) endDictation('cancelled')
      })
    )
    onTranscript('')
    const session = speechRecognizer.startRecognition({
      onTranscript(text) {
        transcript = text
        onTranscript(text)
      },
      onEnd: ({ hasError }) => endDictation(hasError ? 'failed' : null),
    })
    cleanups.push(session.abortRecognition)
    stopRecognition = session.stopRecognition
  }

  /** Availability comes first, so that a phone that cannot listen prompts for nothing. */
  async function checkPreconditions(): Promise<DictationError | null> {
    const check = speechRecognizer.getAvailability()
    const availability = await awaitWithTimeout(scope.clock, check, AVAILABILITY_TIMEOUT_MS)
    if (availability !== 'available') return availability
    for (const name of REQUIRED_PERMISSIONS) {
      if (scope.isCancelled()) break
      if (!permissions.hasPermission(name)) await permissions.requestPermission(name)
      if (!permissions.hasPermission(name)) return name
    }
    return null
  }

  checkPreconditions()
    .then((error) => (error || scope.isCancelled() ? endDictation(error) : openMicrophone()))
    .catch(() => endDictation('failed'))

  return { completion, finishDictation, cancelDictation: () => endDictation('cancelled') }
}
