import type { CancelTimer } from '@/lib/device/clock'
import type { BackgroundAction, ServiceNotification } from '@/lib/device/system'
import type { FeatureContext } from '@/lib/feature-context'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Places } from '@/lib/places'
import { getExitBlocker } from '@/lib/places/availability'
import { getSnoozeEndMs } from '@/lib/remarks/silence'
import { describeService } from '@/lib/service-notification'
import { getEnabledDetectors } from '@/lib/settings'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import type { WalkRecorder } from '@/lib/walk/types'
import { createStore } from 'zustand/vanilla'

const SERVICE_TIMEOUT_MS = 5000
/** Timers pause while the device sleeps, so the end of a snooze is polled rather than awaited. */
const SNOOZE_POLL_INTERVAL_MS = 15_000

interface BackgroundState {
  /** Why monitoring works only while the app is open; null when it also works locked, or is off. */
  limitation: 'locationPermission' | 'locationDisabled' | 'serviceFailed' | 'unsupported' | null
}

export interface BackgroundMonitoring extends RuntimeModule {
  store: ReadonlyStore<BackgroundState>
  /** Asks for the foreground service again, as every return to the foreground does. */
  renewService(): void
}

interface BackgroundContext extends FeatureContext {
  places: Places
  walk: WalkRecorder
}

/**
 * Runs Android's foreground service while a detector or a walk needs it. On iOS the location
 * tracker's updates keep the process running, and this module only reports when they cannot.
 */
export function createBackgroundMonitoring(context: BackgroundContext): BackgroundMonitoring {
  const { services, settings, permissions, remarks, location, places, walk } = context
  const { background, appState, clock } = services
  const store = createStore<BackgroundState>(() => ({ limitation: null }))
  const pendingCalls = new Set<Promise<void>>()
  let subscriptions: Unsubscribe[] = []
  let cancelSnoozePoll: CancelTimer | undefined
  /** The latest request for the service, or null while it is not needed. */
  let serviceRequest: { notification: ServiceNotification; hasFailed: boolean } | null = null

  function updateExecution(): void {
    const isNeeded =
      hasActiveDetector(context) || walk.store.getState().activeWalk?.isPaused === false
    if (background.mechanism === 'foregroundService') void updateService(isNeeded)
    updateLimitation()
  }

  async function updateService(isNeeded: boolean): Promise<void> {
    cancelSnoozePoll?.()
    if (!isNeeded) return stopService()
    // Android refuses a start from the background, as in a launch by the location task.
    if (!serviceRequest && !appState.isForeground()) return
    if (getSnoozeEndMs(clock, settings.store.getState().snoozedAt) !== null) {
      cancelSnoozePoll = clock.setTimeout(updateExecution, SNOOZE_POLL_INTERVAL_MS)
    }
    const notification = describeService(clock, settings.store.getState())
    if (notification.body !== serviceRequest?.notification.body) await startService(notification)
  }

  async function startService(notification: ServiceNotification): Promise<void> {
    const request = { notification, hasFailed: serviceRequest?.hasFailed ?? false }
    serviceRequest = request
    request.hasFailed = !(await tryServiceCall(() => background.startService(notification)))
    if (serviceRequest === request) updateLimitation()
  }

  async function stopService(): Promise<void> {
    if (!serviceRequest) return
    serviceRequest = null
    await tryServiceCall(() => background.stopService())
  }

  async function tryServiceCall(callService: () => Promise<void>): Promise<boolean> {
    try {
      const call = awaitWithTimeout(clock, callService(), SERVICE_TIMEOUT_MS)
      pendingCalls.add(call)
      await call.finally(() => pendingCalls.delete(call))
      return true
    } catch {
      return false
    }
  }

  /** The system may have ended the service, and its types follow the location permission. */
  function renewService(): void {
    if (serviceRequest && appState.isForeground()) void startService(serviceRequest.notification)
  }

  function updateLimitation(): void {
    const limitation = getLimitation(context, serviceRequest?.hasFailed ?? false)
    if (limitation !== store.getState().limitation) store.setState({ limitation })
  }

  function handleAction(action: BackgroundAction): void {
    if (action === 'stop') void settings.updateSettings({ monitoring: false })
    else void remarks.setSnoozed(true)
  }

  return {
    store,
    renewService,
    async start() {
      const inputModules = [permissions, settings, location, places, walk]
      subscriptions = [
        background.subscribeToActions(handleAction),
        appState.subscribe(renewService),
        permissions.store.subscribe(renewService),
        appState.subscribe(updateExecution),
        ...inputModules.map((module) => module.store.subscribe(updateExecution)),
      ]
      updateExecution()
    },
    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
      store.setState({ limitation: null })
      await Promise.allSettled([updateService(false), ...pendingCalls])
    },
  }
}

function hasActiveDetector({ settings, permissions, places }: BackgroundContext): boolean {
  const currentSettings = settings.store.getState()
  const hasSensorDetector = getEnabledDetectors(currentSettings).length > 0
  if (hasSensorDetector && permissions.hasPermission('motion')) return true
  if (places.store.getState().places.length === 0) return false
  return getExitBlocker(currentSettings, permissions.store.getState().locationWhenInUse) === null
}

function getLimitation(
  context: BackgroundContext,
  hasServiceFailed: boolean
): BackgroundState['limitation'] {
  const { services, permissions, location } = context
  if (!hasActiveDetector(context)) return null
  switch (services.background.mechanism) {
    case 'none':
      return 'unsupported'
    case 'foregroundService':
      return hasServiceFailed ? 'serviceFailed' : null
    case 'locationUpdates':
      // With location switched off, iOS also reports the permission as denied.
      if (!location.store.getState().isEnabled) return 'locationDisabled'
      return permissions.hasPermission('locationWhenInUse') ? null : 'locationPermission'
  }
}
