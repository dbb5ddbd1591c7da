import type { UnspokenReason } from '@/db/remarks'
import type { ModuleContext, ReadonlyStore } from '@/lib/module'
import { playUtterance, type Playback } from '@/lib/remarks/playback'
import { createStore } from 'zustand/vanilla'

export const MAX_PENDING_COUNT = 3

interface SpeechRequest {
  id: string
  text: string
  /** Plays ahead of pending requests that lack priority. */
  hasPriority: boolean
  /** Evaluated again at dequeue, because quiet hours can begin while a request is pending. */
  getSilenceReason?(): UnspokenReason | null
  /** Called once: with null when audio starts, otherwise with the reason why it never will. */
  onOutcome?(unspokenReason: UnspokenReason | null): void
}

interface SpeechState {
  /** The request that is audible now. */
  activeRequest: Pick<SpeechRequest, 'id' | 'text'> | null
  pendingCount: number
}

export interface SpeechQueue {
  store: ReadonlyStore<SpeechState>
  enqueueRequest(request: SpeechRequest): void
  /** Interrupts the current utterance and plays `text`, ignoring quiet hours and snooze. */
  playImmediately(request: Pick<SpeechRequest, 'id' | 'text'>): void
  /** Stops the current utterance and drops the pending ones. */
  cancelSpeech(): void
  /** Stops the current utterance and holds the queue until the returned function is called. */
  suspendSpeech(): () => void
  /** Resolves when nothing is playing and nothing can start. */
  waitUntilIdle(): Promise<void>
}

export function createSpeechQueue({ services, settings, notices }: ModuleContext): SpeechQueue {
  const store = createStore<SpeechState>(() => ({ activeRequest: null, pendingCount: 0 }))
  /** In arrival order. */
  const pendingRequests: SpeechRequest[] = []
  const suspensions = new Set<symbol>()
  let immediateRequest: SpeechRequest | null = null
  let playback: Playback | null = null
  let drainPromise: Promise<void> = Promise.resolve()
  let isDraining = false
  let hasReportedFailure = false

  function removeRequest(index: number): SpeechRequest {
    const [request] = pendingRequests.splice(index, 1)
    store.setState({ pendingCount: pendingRequests.length })
    return request
  }

  function dequeueRequest(): SpeechRequest {
    const immediateIndex = pendingRequests.findIndex((request) => request === immediateRequest)
    const priorityIndex = pendingRequests.findIndex((request) => request.hasPriority)
    return removeRequest(immediateIndex >= 0 ? immediateIndex : Math.max(0, priorityIndex))
  }

  async function playRequest(request: SpeechRequest): Promise<void> {
    playback = playUtterance(services, {
      text: request.text,
      rate: settings.store.getState().voiceRate,
      onStart() {
        hasReportedFailure = false
        store.setState({ activeRequest: { id: request.id, text: request.text } })
        request.onOutcome?.(null)
      },
    })
    const unspokenReason = await playback.completion
    playback = null
    store.setState({ activeRequest: null })
    if (unspokenReason) request.onOutcome?.(unspokenReason)
    if (unspokenReason !== 'audioUnavailable') return
    if (hasReportedFailure && request !== immediateRequest) return
    hasReportedFailure = true
    notices.showNotice({
      severity: 'warning',
      title: 'Pearl couldn’t speak',
      message:
        'Her remarks are still in the log. If you’re not on a call, check your phone’s voice settings.',
    })
  }

  async function drainQueue(): Promise<void> {
    isDraining = true
    while (pendingRequests.length > 0 && suspensions.size === 0) {
      const request = dequeueRequest()
      const silenceReason = request.getSilenceReason?.()
      if (silenceReason) request.onOutcome?.(silenceReason)
      else await playRequest(request)
    }
    isDraining = false
    // During a suspension the microphone owns the audio session.
    if (suspensions.size === 0) services.speechSynthesizer.releaseAudio()
  }

  function startDraining(): void {
    if (!isDraining) drainPromise = drainQueue()
  }

  function enqueueRequest(request: SpeechRequest): void {
    if (pendingRequests.length === MAX_PENDING_COUNT) {
      const lowPriorityIndex = pendingRequests.findIndex(({ hasPriority }) => !hasPriority)
      removeRequest(Math.max(0, lowPriorityIndex)).onOutcome?.('queueOverflow')
    }
    pendingRequests.push(request)
    store.setState({ pendingCount: pendingRequests.length })
    startDraining()
  }

  return {
    store,
    enqueueRequest,
    waitUntilIdle: () => drainPromise,
    playImmediately({ id, text }) {
      playback?.cancelPlayback()
      immediateRequest = { id, text, hasPriority: true }
      enqueueRequest(immediateRequest)
    },
    cancelSpeech() {
      while (pendingRequests.length > 0) removeRequest(0).onOutcome?.('cancelled')
      playback?.cancelPlayback()
    },
    suspendSpeech() {
      const token = Symbol()
      suspensions.add(token)
      playback?.cancelPlayback()
      return () => {
        if (suspensions.delete(token)) startDraining()
      }
    },
  }
}
