import { createDatabase, type Database } from '@/db/client'
import { createBackgroundMonitoring, type BackgroundMonitoring } from '@/lib/background'
import type { LocationFix } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'
import { createLifecycle, OPEN_TIMEOUT_MS, type Lifecycle } from '@/lib/lifecycle'
import { createLocationTracker } from '@/lib/location'
import type { LocationTracker } from '@/lib/location/types'
import type { ModuleContext } from '@/lib/module'
import { createMonitor } from '@/lib/monitoring'
import type { Monitor } from '@/lib/monitoring/types'
import { createNotices } from '@/lib/notices'
import { createOnboarding, type Onboarding } from '@/lib/onboarding'
import { createPermissions } from '@/lib/permissions'
import { createPlaces, type Places } from '@/lib/places'
import { createRemarks, type Remarks } from '@/lib/remarks'
import { createPhraseSelector } from '@/lib/remarks/phrase-selector'
import { createSpeechQueue, type SpeechQueue } from '@/lib/remarks/speech-queue'
import { createReplies, type Replies } from '@/lib/replies'
import type { Services } from '@/lib/services'
import { createSettings } from '@/lib/settings'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createWalkRecorder } from '@/lib/walk'
import type { WalkRecorder } from '@/lib/walk/types'
import { createWatchLink, type WatchLinkModule } from '@/lib/watch'

export interface Runtime extends ModuleContext {
  lifecycle: Lifecycle
  onboarding: Onboarding
  speech: SpeechQueue
  remarks: Remarks
  location: LocationTracker
  monitor: Monitor
  background: BackgroundMonitoring
  places: Places
  walk: WalkRecorder
  replies: Replies
  watch: WatchLinkModule
  /**
   * The body of the background location task. It resolves only after the resulting writes,
   * notification and speech, because Android then destroys a headless JavaScript instance.
   */
  handleBackgroundFixes(fixes: readonly LocationFix[]): Promise<void>
}

/** Wires the modules together. Nothing runs until `lifecycle.startRuntime()`. */
export function createRuntime(services: Services): Runtime {
  // An open that never settles would block the client's queue, and with it every retry.
  const database = createDatabase(() =>
    awaitWithTimeout(services.clock, services.openDatabase(), OPEN_TIMEOUT_MS)
  )
  const notices = createNotices()
  const settings = createSettings(database, notices)
  const permissions = createPermissions(services)
  const context: ModuleContext = { services, database, notices, settings, permissions }

  const onboarding = createOnboarding(context)
  const location = createLocationTracker(context)
  const phrases = createPhraseSelector(database)
  const speech = createSpeechQueue(context)
  const isTravelling = (): boolean => location.store.getState().isTravelling
  const remarks = createRemarks({ ...context, speech, isTravelling })
  const monitor = createMonitor({ ...context, remarks, phrases, isTravelling })

  const featureContext: FeatureContext = { ...context, remarks, phrases, location, monitor }
  const places = createPlaces(featureContext)
  const walk = createWalkRecorder(featureContext)
  const backgroundContext = { ...featureContext, places, walk }
  const background = createBackgroundMonitoring(backgroundContext)
  const replies = createReplies({ ...featureContext, places, speech })
  const watch = createWatchLink(featureContext)

  const lifecycle = createLifecycle(context, [
    settings,
    permissions,
    onboarding,
    phrases,
    remarks,
    location,
    monitor,
    places,
    walk,
    background,
    replies,
    watch,
  ])

  return {
    ...context,
    lifecycle,
    onboarding,
    speech,
    remarks,
    location,
    monitor,
    background,
    places,
    walk,
    replies,
    watch,
    async handleBackgroundFixes(fixes) {
      await lifecycle.startRuntime()
      if (lifecycle.store.getState().status !== 'ready') return
      location.ingestFixes(fixes)
      await places.waitUntilIdle()
      await speech.waitUntilIdle()
      await waitForPendingWrites(database)
    },
  }
}

function waitForPendingWrites(database: Database): Promise<void> {
  return database.read(() => Promise.resolve())
}
