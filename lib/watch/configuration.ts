import type { FeatureContext } from '@/lib/feature-context'
import { SENSOR_PHRASINGS } from '@/lib/remarks/sensor-phrases'
import { getEnabledDetectors } from '@/lib/settings'
import type { Detection } from '@/lib/watch/hand-over'
import type { LogStart } from '@/lib/watch/log-start'
import {
  selectNewerReference,
  type WatchConfiguration,
  type WatchStatus,
} from '@/lib/watch/protocol'

type ConfigurationContent = Omit<WatchConfiguration, 'id' | 'sentAt' | 'reference'>

export interface ConfigurationTracker {
  /** The configuration, if it differs from the one that the previous call saw. */
  takeChangedConfiguration(): WatchConfiguration | null
  /** The configuration, if `status` shows that the watch lacks it or the phone's reference. */
  getMissingConfiguration(status: WatchStatus): WatchConfiguration | null
  recordPhoneRemark(detection: Detection): void
}

export function createConfigurationTracker(
  { services, settings, location, monitor }: FeatureContext,
  logStart: LogStart
): ConfigurationTracker {
  const cooldownStartedAt: WatchConfiguration['cooldownStartedAt'] = {}
  let id = services.system.createUuid()
  let contentJson = ''

  function getContent(): ConfigurationContent {
    const currentSettings = settings.store.getState()
    return {
      logStartedAt: logStart.getEpochMs(),
      enabledDetectors: getEnabledDetectors(currentSettings),
      floorThresholdM: currentSettings.floorThresholdM,
      shakeThresholdG: currentSettings.shakeThresholdG,
      magnetDeltaUT: currentSettings.magnetDeltaUT,
      voiceRate: currentSettings.voiceRate,
      quietStart: currentSettings.quietStart ?? undefined,
      quietEnd: currentSettings.quietEnd ?? undefined,
      snoozedAt: currentSettings.snoozedAt ?? undefined,
      isTravelling: location.store.getState().isTravelling,
      phrasings: SENSOR_PHRASINGS,
      cooldownStartedAt,
    }
  }

  function getConfiguration(): WatchConfiguration {
    const setAt = monitor.store.getState().referenceSetAt
    const { relAltM } = monitor.getSnapshot()
    const reference = setAt === null || relAltM === null ? undefined : { setAt, relAltM }
    return { ...getContent(), id, sentAt: services.clock.getEpochMs(), reference }
  }

  return {
    takeChangedConfiguration() {
      const previousJson = contentJson
      contentJson = JSON.stringify([getContent(), monitor.store.getState().referenceSetAt])
      if (contentJson === previousJson) return null
      id = services.system.createUuid()
      return getConfiguration()
    },
    getMissingConfiguration({ configurationId, reference }) {
      const configuration = getConfiguration()
      const lacksReference =
        reference && selectNewerReference(configuration, reference.setAt, configuration.sentAt)
      return configurationId !== id || lacksReference ? configuration : null
    },
    recordPhoneRemark({ event, detectedAt }) {
      if (event.kind !== 'floor') cooldownStartedAt[event.kind] = detectedAt
    },
  }
}
