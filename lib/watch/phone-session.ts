import type { SensorEvent } from '@/lib/detectors/events'
import type { WatchConnection } from '@/lib/device/watch'
import type { FeatureContext } from '@/lib/feature-context'
import { getEnabledDetectors } from '@/lib/settings'
import { createCancellationScope } from '@/lib/utils/cancellation-scope'
import { createConfigurationTracker } from '@/lib/watch/configuration'
import { createHandOver, type Detection } from '@/lib/watch/hand-over'
import type { LogStart } from '@/lib/watch/log-start'
import {
  decodeWatchMessage,
  encodeMessage,
  isOutdated,
  selectNewerReference,
  type PhoneMessage,
  type WatchStatus,
} from '@/lib/watch/protocol'
import { receiveRemark } from '@/lib/watch/remark-receiver'
import type { WatchLink } from '@/lib/watch/types'
import type { StoreApi } from 'zustand/vanilla'

export interface PhoneSession {
  refreshConnection(): void
  closeSession(): void
}

/** The phone's side of the protocol, from one start of the runtime to its stop. */
export function openPhoneSession(
  context: FeatureContext,
  store: StoreApi<WatchLink>,
  logStart: LogStart
): PhoneSession {
  const { settings, location, monitor, remarks } = context
  const { clock, watchBridge } = context.services
  const configurations = createConfigurationTracker(context, logStart)
  const handOver = createHandOver({ clock, onChange: store.setState, publishDetection })
  const scope = createCancellationScope(clock)
  const receiverContext = { ...context, handOver, logStart, scope }
  let latestStatusSentAt = 0

  function sendMessage(message: PhoneMessage | null): void {
    if (!message || scope.isCancelled()) return
    runBestEffort(() => watchBridge.sendMessage(encodeMessage(message)))
  }

  function refreshConnection(): void {
    runBestEffort(() => watchBridge.refreshConnection())
  }

  function sendChangedConfiguration(): void {
    const { isPaired, isAppInstalled, isReachable } = store.getState()
    const configuration = isPaired && isAppInstalled && configurations.takeChangedConfiguration()
    if (!configuration) return
    logStart.ensureStored()
    const message: PhoneMessage = { type: 'configuration', configuration }
    runBestEffort(() => watchBridge.updateContext(encodeMessage(message)))
    if (isReachable) sendMessage(message)
  }

  function shareCooldown(detection: Detection): void {
    configurations.recordPhoneRemark(detection)
    sendChangedConfiguration()
  }

  function publishDetection(detection: Detection): void {
    if (!getEnabledDetectors(settings.store.getState()).includes(detection.event.kind)) return
    shareCooldown(detection)
    void monitor.publishEvent(detection.event, detection.detectedAt)
  }

  function interceptEvent(event: SensorEvent): boolean {
    const detection = { event, detectedAt: clock.getEpochMs() }
    const isIntercepted = handOver.interceptDetection(detection)
    if (!isIntercepted) shareCooldown(detection)
    return isIntercepted
  }

  function handleConnection(connection: WatchConnection): void {
    store.setState(connection)
    if (!connection.isReachable) handOver.endLease()
    sendChangedConfiguration()
  }

  function handleStatus(status: WatchStatus): void {
    const epochMs = clock.getEpochMs()
    if (isOutdated(status.sentAt, latestStatusSentAt, epochMs)) return
    latestStatusSentAt = status.sentAt
    store.setState({ lastSeenAt: Math.min(status.sentAt, epochMs) })
    if (store.getState().isReachable) handOver.renewLease(status)
    logStart.ensureStored()

    const configuration = configurations.getMissingConfiguration(status)
    if (configuration) sendMessage({ type: 'configuration', configuration })
    adoptNewerReference(status)
  }

  function adoptNewerReference(status: WatchStatus): void {
    if (monitor.getSnapshot().relAltM === null) return
    const ownSetAt = monitor.store.getState().referenceSetAt ?? 0
    const reference = selectNewerReference(status, ownSetAt, clock.getEpochMs())
    if (reference) runBestEffort(() => monitor.setReference(reference.relAltM))
  }

  function handlePayload(payload: unknown): void {
    const message = decodeWatchMessage(payload)
    if (!message) return
    if (!store.getState().isReachable) refreshConnection()
    if (message.type === 'status') handleStatus(message.status)
    else runBestEffort(() => receiveRemark(receiverContext, message).then(sendMessage))
  }

  const subscriptions = [
    watchBridge.subscribeToConnection(handleConnection),
    watchBridge.subscribeToMessages(handlePayload),
    settings.store.subscribe(sendChangedConfiguration),
    location.store.subscribe((state, previous) => {
      if (state.isTravelling !== previous.isTravelling) sendChangedConfiguration()
    }),
    monitor.store.subscribe((state, previous) => {
      if (state.referenceSetAt !== previous.referenceSetAt) sendChangedConfiguration()
    }),
    remarks.store.subscribe(({ clearedAt }, previous) => {
      if (clearedAt === null || clearedAt === previous.clearedAt) return
      logStart.setEpochMs(clearedAt)
      handOver.discardHeldDetections()
      sendChangedConfiguration()
    }),
  ]
  monitor.setEventInterceptor(interceptEvent)
  refreshConnection()

  return {
    refreshConnection,
    closeSession() {
      scope.cancelScope()
      for (const unsubscribe of subscriptions) unsubscribe()
      monitor.setEventInterceptor(null)
      handOver.discardHeldDetections()
      handOver.endLease()
    },
  }
}

/** A failure is equivalent to a lost message, from which the next heartbeat recovers. */
function runBestEffort(task: () => Promise<unknown>): void {
  new Promise((resolve) => resolve(task())).catch(() => undefined)
}
