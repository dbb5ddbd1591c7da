import type { Clock } from '@/lib/device/clock'
import type { Remarks } from '@/lib/remarks'
import type { SpeechQueue } from '@/lib/remarks/speech-queue'

/** Interrupts the utterance that delays a reply. Pending utterances stay in the queue. */
interface SpeechPriority {
  /** Interrupts the previous reply, if it is playing. */
  interruptPreviousReply(): void
  /** If `replyId` is still pending after `delayMs`, interrupts any utterance but a hazard. */
  enforceDeadline(clock: Clock, replyId: string, delayMs: number): void
}

export function createSpeechPriority(speech: SpeechQueue, remarks: Remarks): SpeechPriority {
  let latestReplyId: string | null = null
  let latestHazardId: string | null = null
  remarks.store.subscribe(({ latestRemark: remark }) => {
    if (remark?.kind === 'hazard') latestHazardId = remark.id
    if (remark?.kind === 'answer' || remark?.kind === 'status') latestReplyId = remark.id
  })

  const getActiveId = (): string | undefined => speech.store.getState().activeRequest?.id

  function interruptUtterance(): void {
    const resumeSpeech = speech.suspendSpeech()
    resumeSpeech()
  }

  return {
    interruptPreviousReply() {
      if (getActiveId() === latestReplyId) interruptUtterance()
    },
    enforceDeadline(clock, replyId, delayMs) {
      const isPending = (): boolean =>
        getActiveId() !== replyId && speech.store.getState().pendingCount > 0
      let hasStayedPending = isPending()
      const unsubscribe = speech.store.subscribe(() => (hasStayedPending &&= isPending()))
      clock.setTimeout(() => {
        unsubscribe()
        const activeId = getActiveId()
        if (hasStayedPending && activeId && activeId !== latestHazardId) interruptUtterance()
      }, delayMs)
    },
  }
}
