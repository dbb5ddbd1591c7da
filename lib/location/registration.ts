import type { CancelTimer } from '@/lib/device/clock'
import type { LocationProfile } from '@/lib/device/location'
import type { Services } from '@/lib/services'
import { createMutex } from '@/lib/utils/mutex'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const REGISTRATION_TIMEOUT_MS = 5000
const RETRY_DELAY_MS = 30_000

/** Keeps the platform's location updates at the requested profile. Nothing here rejects. */
export interface Registration {
  /** Resolves when the service has accepted `profile`, failed or timed out. */
  requestProfile(profile: LocationProfile | null): Promise<void>
  /** Makes the next request reach the service even if the profile is unchanged. */
  invalidateProfile(): void
}

export function createRegistration({ clock, location }: Services): Registration {
  const runExclusive = createMutex()
  let requestedProfile: LocationProfile | null = null
  /** Unknown at first, because a registration outlives the process that made it. */
  let appliedProfile: LocationProfile | null | 'unknown' = 'unknown'
  let queuedUpdate: Promise<void> | null = null
  let cancelRetry: CancelTimer | undefined

  async function applyRequestedProfile(): Promise<void> {
    queuedUpdate = null
    cancelRetry?.()
    if (appliedProfile === requestedProfile) return
    appliedProfile = requestedProfile
    try {
      await awaitWithTimeout(clock, location.setProfile(requestedProfile), REGISTRATION_TIMEOUT_MS)
    } catch {
      appliedProfile = 'unknown'
      if (requestedProfile) cancelRetry = clock.setTimeout(enqueueUpdate, RETRY_DELAY_MS)
    }
  }

  function enqueueUpdate(): Promise<void> {
    queuedUpdate ??= runExclusive(applyRequestedProfile)
    return queuedUpdate
  }

  return {
    requestProfile(profile) {
      requestedProfile = profile
      return enqueueUpdate()
    },
    invalidateProfile: () => void (appliedProfile = 'unknown'),
  }
}
