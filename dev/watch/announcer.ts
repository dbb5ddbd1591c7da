import { sendToPhone, type WatchPlatform, type WatchState } from '@/dev/watch/platform'
import type { SensorEvent } from '@/lib/detectors/events'
import { formatSensorRemark } from '@/lib/remarks/sensor-phrases'
import { getSilenceReason } from '@/lib/remarks/silence'
import { REWRITE_TIMEOUT_MS, type WatchConfiguration, type WatchRemark } from '@/lib/watch/protocol'
import type { StoreApi } from 'zustand/vanilla'

const MAX_OUTBOX_LENGTH = 200
const MAX_REPORTS_PER_HEARTBEAT = 20

/** Takes an event through haptic, rewrite and speech, and reports it until the phone acknowledges. */
export interface Announcer {
  announceEvent(event: SensorEvent): void
  /** Only the first call for `id` has an effect, so a late or repeated rewrite is discarded. */
  speakRemark(id: string, rewrittenText?: string): void
  removeRemarks(isRemoved: (remark: WatchRemark) => boolean): void
  sendReports(): void
}

export function createAnnouncer(platform: WatchPlatform, store: StoreApi<WatchState>): Announcer {
  const { clock } = platform
  /** By remark id. A remark in the outbox is final once it has no phase. */
  const phases = new Map<string, 'rewriting' | 'speaking'>()

  function getUnspokenReason(configuration: WatchConfiguration): WatchRemark['unspokenReason'] {
    const conditions = { quietStart: null, quietEnd: null, snoozedAt: null, ...configuration }
    return (getSilenceReason(clock, conditions, 'shake') ??
      undefined) as WatchRemark['unspokenReason']
  }

  function finishRemark(remark: WatchRemark): void {
    if (!phases.delete(remark.id)) return
    const { outbox } = store.getState()
    store.setState({
      outbox: outbox.map((queuedRemark) => (queuedRemark.id === remark.id ? remark : queuedRemark)),
    })
    sendToPhone(platform, { type: 'report', remark })
  }

  function speakRemark(id: string, rewrittenText?: string): void {
    const { outbox, configuration } = store.getState()
    const draft = outbox.find((queuedRemark) => queuedRemark.id === id)
    if (phases.get(id) !== 'rewriting' || !draft || !configuration) return
    phases.set(id, 'speaking')
    const remark: WatchRemark = rewrittenText
      ? { ...draft, text: rewrittenText, engine: 'generated' }
      : draft
    store.setState({ latestText: remark.text })

    const silenceReason = getUnspokenReason(configuration)
    if (silenceReason) return finishRemark({ ...remark, unspokenReason: silenceReason })
    platform.speakText(remark.text, configuration.voiceRate, (unspokenReason) =>
      finishRemark({ ...remark, unspokenReason })
    )
  }

  return {
    speakRemark,
    announceEvent(event) {
      const { configuration, outbox, phraseCounts } = store.getState()
      if (!configuration) return
      platform.playHaptic(event)

      const phrasings = configuration.phrasings[event.kind]
      const phraseCount = phraseCounts[event.kind] ?? 0
      const remark: WatchRemark = {
        id: platform.createId(),
        detectedAt: clock.getEpochMs(),
        logStartedAt: configuration.logStartedAt,
        event,
        text: formatSensorRemark(phrasings[phraseCount % phrasings.length], event),
        engine: 'rules',
        unspokenReason: 'cancelled',
      }
      store.setState({
        phraseCounts: { ...phraseCounts, [event.kind]: phraseCount + 1 },
        outbox: [...outbox, remark].slice(-MAX_OUTBOX_LENGTH),
      })
      phases.set(remark.id, 'rewriting')

      if (!platform.isPhoneReachable() || getUnspokenReason(configuration)) {
        return speakRemark(remark.id)
      }
      sendToPhone(platform, { type: 'rewriteRequest', remark })
      clock.setTimeout(() => speakRemark(remark.id), REWRITE_TIMEOUT_MS)
    },
    removeRemarks(isRemoved) {
      const { outbox } = store.getState()
      for (const { id } of outbox.filter(isRemoved)) phases.delete(id)
      store.setState({ outbox: outbox.filter((remark) => !isRemoved(remark)) })
    },
    sendReports() {
      const finalRemarks = store.getState().outbox.filter(({ id }) => !phases.has(id))
      for (const remark of finalRemarks.slice(0, MAX_REPORTS_PER_HEARTBEAT)) {
        sendToPhone(platform, { type: 'report', remark })
      }
    },
  }
}
