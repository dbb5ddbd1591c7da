import type { Place } from '@/db/places'
import { createPlaceExitDetector } from '@/lib/detectors/place-exit'
import type { CancelTimer } from '@/lib/device/clock'
import type { LocationFix } from '@/lib/device/location'
import type { FeatureContext } from '@/lib/feature-context'
import { computeMinDistanceM, reportsMovement } from '@/lib/location/kinematics'
import type { PlaceRepository } from '@/lib/places/repository'
import type { Unsubscribe } from '@/lib/utils/emitter'
import { MINUTE_MS } from '@/lib/utils/time'

/** An older fix comes from the platform's cache or a long-delayed batch. */
const MAX_FIX_AGE_MS = 10 * MINUTE_MS
/** How long the faster location rate outlasts the last sign of movement. */
const MOVEMENT_TIMEOUT_MS = MINUTE_MS
const STEP_POLL_INTERVAL_MS = 10_000
/** Fewer steps in one poll interval are not worth the power of a satellite fix. */
const MIN_WALKING_STEP_COUNT = 8

/** Runs the exit detector on every fix, and raises the location rate on movement near a place. */
export function watchPlaceExits(
  { services: { clock }, location, monitor }: FeatureContext,
  repository: PlaceRepository,
  onExit: (places: readonly Place[]) => void
): Unsubscribe {
  const detector = createPlaceExitDetector()
  let previousFix: LocationFix | null = null
  let isNearPlace = false
  let releaseFastRate: Unsubscribe | undefined
  let cancelMovementTimer: CancelTimer | undefined
  let cancelStepPoll: CancelTimer | undefined

  function handleFix(fix: LocationFix): void {
    if (clock.getEpochMs() - fix.epochMs > MAX_FIX_AGE_MS) return
    const { places, pendingCrossings } = repository.store.getState()
    const result = detector.addFix(fix, places, pendingCrossings)
    if (!result) return
    repository.savePresence(result.changedPlaces, result.pendingCrossings)
    if (result.exitedPlaces.length > 0) onExit(result.exitedPlaces)

    isNearPlace = result.isNearPlace
    const hasMoved = previousFix !== null && computeMinDistanceM(previousFix, fix) > 0
    const needsConfirmation = Object.keys(result.pendingCrossings).length > 0
    previousFix = fix
    if (!isNearPlace) lowerLocationRate()
    else if (hasMoved || reportsMovement(fix) || needsConfirmation) raiseLocationRate()
  }

  /** Polled, because the monitor's store is not updated in the background. */
  function pollSteps(previousStepCount: number | null): void {
    const stepCount = monitor.getSnapshot().stepsToday
    cancelStepPoll = clock.setTimeout(() => pollSteps(stepCount), STEP_POLL_INTERVAL_MS)
    if (stepCount === null || previousStepCount === null) return
    if (stepCount - previousStepCount < MIN_WALKING_STEP_COUNT) return
    const { places } = repository.store.getState()
    if (isNearPlace || places.some((place) => place.insideState !== 'outside')) raiseLocationRate()
  }

  function raiseLocationRate(): void {
    // The balanced subscription below receives the fixes; this one only sets their rate.
    releaseFastRate ??= location.subscribeToFixes('nearPlace', () => undefined)
    cancelMovementTimer?.()
    cancelMovementTimer = clock.setTimeout(lowerLocationRate, MOVEMENT_TIMEOUT_MS)
  }

  function lowerLocationRate(): void {
    cancelMovementTimer?.()
    releaseFastRate?.()
    releaseFastRate = undefined
  }

  const unsubscribeFromFixes = location.subscribeToFixes('balanced', handleFix)
  pollSteps(null)

  return () => {
    unsubscribeFromFixes()
    cancelStepPoll?.()
    lowerLocationRate()
  }
}
