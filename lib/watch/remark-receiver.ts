import { hasPhoneRemark } from '@/db/remarks'
import type { FeatureContext } from '@/lib/feature-context'
import { getEventMeasurement } from '@/lib/monitoring/event-measurement'
import type { CancellationScope } from '@/lib/utils/cancellation-scope'
import { SAME_EVENT_WINDOW_MS, type HandOver } from '@/lib/watch/hand-over'
import type { LogStart } from '@/lib/watch/log-start'
import type { PhoneMessage, WatchMessage, WatchRemark } from '@/lib/watch/protocol'
import { rewriteRemark } from '@/lib/watch/rewrite'

export interface ReceiverContext extends FeatureContext {
  handOver: HandOver
  logStart: LogStart
  scope: CancellationScope
}

/**
 * Resolves to the reply, or to null when the watch must send the remark again. An acknowledgement
 * of a rewrite request tells the watch not to speak, because the phone has made that remark itself.
 */
export async function receiveRemark(
  context: ReceiverContext,
  { type, remark }: Exclude<WatchMessage, { type: 'status' }>
): Promise<PhoneMessage | null> {
  const { services, database, monitor, handOver, logStart, scope } = context
  const { id: remarkId, event, detectedAt } = remark
  const acknowledgement: PhoneMessage = { type: 'acknowledgement', remarkId }
  if (logStart.isDeleted(remark)) return acknowledgement

  handOver.recordWatchDetection(remark)
  monitor.applyExternalEvent(event, services.clock.getEpochMs() - detectedAt)
  const query = { kind: event.kind, createdAt: detectedAt, toleranceMs: SAME_EVENT_WINDOW_MS }
  const isDuplicate = await database.read((sql) => hasPhoneRemark(sql, query))
  if (scope.isCancelled()) return null
  if (isDuplicate || logStart.isDeleted(remark)) return acknowledgement

  if (type === 'report') return (await logWatchRemark(context, remark)) ? acknowledgement : null
  const scopedContext = { ...context, services: { ...services, clock: scope.clock } }
  const text = await rewriteRemark(scopedContext, remark)
  return { type: 'rewrite', remarkId, text: text ?? undefined }
}

function logWatchRemark({ remarks }: FeatureContext, remark: WatchRemark): Promise<boolean> {
  const { id, event, text, engine, detectedAt, unspokenReason = null } = remark
  return remarks.logRemark({
    ...getEventMeasurement(event),
    id,
    kind: event.kind,
    text,
    engine,
    source: 'watch',
    createdAt: detectedAt,
    spoken: unspokenReason === null,
    unspokenReason,
  })
}
