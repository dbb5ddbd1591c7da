import type { CancelTimer } from '@/lib/device/clock'
import type { LocationFix, LocationProfile } from '@/lib/device/location'
import { createFixRequests } from '@/lib/location/fix-requests'
import { createRegistration } from '@/lib/location/registration'
import { createTravelDetector } from '@/lib/location/travel-detector'
import type { LocationState, LocationTracker } from '@/lib/location/types'
import { isNewerFix, sanitizeFix } from '@/lib/location/validation'
import type { ModuleContext } from '@/lib/module'
import { createEmitter, type Unsubscribe } from '@/lib/utils/emitter'
import { MINUTE_MS } from '@/lib/utils/time'
import { createStore } from 'zustand/vanilla'

const PROFILES_FASTEST_FIRST: readonly LocationProfile[] = ['walk', 'nearPlace', 'balanced']
const TRAVELLING_DURATION_MS = 2 * MINUTE_MS
const INITIAL_STATE: LocationState = { latestFix: null, isEnabled: true, isTravelling: false }

export function createLocationTracker(context: ModuleContext): LocationTracker {
  const { services, permissions, settings } = context
  const { clock, location, appState } = services
  const store = createStore(() => INITIAL_STATE)
  const registration = createRegistration(services)
  const requests = createFixRequests(services, { store, subscribeToFixes, refreshIsEnabled })
  const fixes = createEmitter<LocationFix>()
  const demands = new Set<{ profile: LocationProfile }>()
  let travelDetector = createTravelDetector()
  let isStarted = false
  let subscriptions: Unsubscribe[] = []
  let unsubscribeFromService: Unsubscribe | undefined
  let cancelTravelTimer: CancelTimer | undefined

  const isAllowed = (): boolean => isStarted && permissions.hasPermission('locationWhenInUse')

  function selectProfile(): LocationProfile | null {
    const demandedProfiles = [...demands].map(({ profile }) => profile)
    // The travelling rule needs fixes even when there is no subscriber.
    if (settings.store.getState().monitoring) demandedProfiles.push('balanced')
    return PROFILES_FASTEST_FIRST.find((profile) => demandedProfiles.includes(profile)) ?? null
  }

  function updateService(): Promise<void> {
    const profile = isAllowed() ? selectProfile() : null
    if (profile) {
      unsubscribeFromService ??= location.subscribe(handleFix)
    } else {
      unsubscribeFromService?.()
      unsubscribeFromService = undefined
    }
    return registration.requestProfile(profile)
  }

  /** Android silently ignores a registration made while location is switched off. */
  function renewService(): void {
    registration.invalidateProfile()
    void updateService()
    void refreshIsEnabled()
  }

  async function refreshIsEnabled(): Promise<void> {
    try {
      const isEnabled = await location.isEnabled()
      if (!isStarted || isEnabled === store.getState().isEnabled) return
      store.setState({ isEnabled })
      if (isEnabled) renewService()
    } catch {
      // `isEnabled` keeps its last value.
    }
  }

  function handleFix(rawFix: LocationFix): void {
    const fix = sanitizeFix(rawFix)
    if (!fix || !isNewerFix(fix, store.getState().latestFix, clock.getEpochMs())) return
    store.setState({ latestFix: fix })
    if (!store.getState().isEnabled) void refreshIsEnabled()
    if (travelDetector.addFix(fix)) startTravelling(fix)
    fixes.emit(fix)
  }

  function startTravelling({ epochMs }: LocationFix): void {
    const remainingMs = TRAVELLING_DURATION_MS - Math.max(0, clock.getEpochMs() - epochMs)
    if (remainingMs <= 0) return
    cancelTravelTimer?.()
    cancelTravelTimer = clock.setTimeout(() => store.setState({ isTravelling: false }), remainingMs)
    store.setState({ isTravelling: true })
  }

  function subscribeToFixes(
    profile: LocationProfile,
    listener: (fix: LocationFix) => void
  ): Unsubscribe {
    const demand = { profile }
    // The wrapper keeps two subscriptions of one listener apart.
    const unsubscribe = fixes.subscribe((fix) => listener(fix))
    demands.add(demand)
    if (isStarted) void updateService()
    return () => {
      unsubscribe()
      if (demands.delete(demand) && isStarted) void updateService()
    }
  }

  return {
    store,
    subscribeToFixes,
    requestFix: (request) => (isAllowed() ? requests.requestFix(request) : Promise.resolve(null)),
    ingestFixes(batch) {
      if (!isStarted) return
      // Fixes that arrive with no profile selected mean that unregistering the task failed.
      if (!unsubscribeFromService) return void updateService()
      const sortedFixes = batch.flatMap((fix) => sanitizeFix(fix) ?? [])
      sortedFixes.sort((left, right) => left.epochMs - right.epochMs).forEach(handleFix)
    },
    async start() {
      isStarted = true
      subscriptions = [
        appState.subscribe((isForeground) => isForeground && renewService()),
        permissions.store.subscribe((statuses, previousStatuses) => {
          const names = ['locationWhenInUse', 'locationAlways'] as const
          if (names.some((name) => statuses[name] !== previousStatuses[name])) renewService()
        }),
        settings.store.subscribe(() => void updateService()),
      ]
      renewService()
    },
    async stop() {
      const wasStarted = isStarted
      isStarted = false
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe()
      requests.settleAllRequests()
      cancelTravelTimer?.()
      travelDetector = createTravelDetector()
      store.setState(INITIAL_STATE)
      if (wasStarted) await updateService()
    },
  }
}
