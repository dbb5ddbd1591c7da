import { createAnnouncer } from '@/dev/watch/announcer'
import { createDetectorSet } from '@/dev/watch/detector-set'
import { sendToPhone, type WatchPlatform, type WatchState } from '@/dev/watch/platform'
import type { SampleSink } from '@/dev/world'
import type { SensorDetectorKind } from '@/lib/detectors/events'
import {
  decodePhoneMessage,
  isOutdated,
  selectNewerReference,
  type WatchConfiguration,
} from '@/lib/watch/protocol'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** The watch app's logic. `test/vectors/session.json` holds `WatchSession.swift` to this one. */
export interface WatchSession {
  store: StoreApi<WatchState>
  addSample: SampleSink
  isSensing(): boolean
  getRelativeAltitudeM(): number | null
  receiveMessage(payload: unknown): void
  sendHeartbeat(): void
  setWorn(isWorn: boolean): void
  setMonitoring(isMonitoring: boolean): void
  setReference(): void
}

export function createWatchSession(platform: WatchPlatform): WatchSession {
  const { clock } = platform
  const store = createStore<WatchState>(() => ({
    isMonitoring: true,
    isWorn: true,
    configuration: null,
    outbox: [],
    phraseCounts: {},
    latestText: null,
  }))
  const announcer = createAnnouncer(platform, store)
  const detectors = createDetectorSet({
    clock,
    onResume: sendStatus,
    onEvent(event) {
      if (getEnabledDetectors().includes(event.kind)) announcer.announceEvent(event)
    },
  })

  function getEnabledDetectors(): readonly SensorDetectorKind[] {
    const { isMonitoring, isWorn, configuration } = store.getState()
    return isMonitoring && isWorn && configuration ? configuration.enabledDetectors : []
  }

  const isSensing = (): boolean => getEnabledDetectors().length > 0

  function sendStatus(): void {
    const { isWorn, configuration } = store.getState()
    const status = {
      sentAt: clock.getEpochMs(),
      isWorn,
      activeDetectors: getEnabledDetectors().filter(detectors.isLive),
      configurationId: configuration?.id,
      reference: detectors.getReference(),
    }
    sendToPhone(platform, { type: 'status', status })
  }

  function applyConfiguration(configuration: WatchConfiguration): void {
    const epochMs = clock.getEpochMs()
    const previous = store.getState().configuration
    if (previous && isOutdated(configuration.sentAt, previous.sentAt, epochMs)) return
    store.setState({ configuration })
    if (configuration.logStartedAt !== previous?.logStartedAt) {
      announcer.removeRemarks(({ detectedAt }) => detectedAt <= configuration.logStartedAt)
      store.setState({ latestText: null })
    }
    const ownSetAt = detectors.getReference()?.setAt ?? 0
    const reference = selectNewerReference(configuration, ownSetAt, epochMs)
    if (reference) detectors.setReference(reference)
    if (configuration.id !== previous?.id) sendStatus()
  }

  return {
    store,
    isSensing,
    getRelativeAltitudeM: () => (isSensing() ? (detectors.getReference()?.relAltM ?? null) : null),
    addSample(name, sample) {
      const { configuration } = store.getState()
      if (configuration && isSensing()) detectors.addSample(name, sample, configuration)
    },
    receiveMessage(payload) {
      const message = decodePhoneMessage(payload)
      if (!message) return
      if (message.type === 'configuration') applyConfiguration(message.configuration)
      else if (message.type === 'rewrite') announcer.speakRemark(message.remarkId, message.text)
      else announcer.removeRemarks(({ id }) => id === message.remarkId)
    },
    sendHeartbeat() {
      sendStatus()
      announcer.sendReports()
    },
    setWorn(isWorn) {
      if (isWorn === store.getState().isWorn) return
      store.setState({ isWorn })
      sendStatus()
    },
    setMonitoring(isMonitoring) {
      store.setState({ isMonitoring })
      sendStatus()
    },
    setReference() {
      detectors.setReference({ setAt: clock.getEpochMs(), relAltM: 0 })
      sendStatus()
    },
  }
}
