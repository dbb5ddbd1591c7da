import type { LocationFix } from '@/lib/device/location'
import type { LocationTracker } from '@/lib/location/types'
import { sanitizeFix } from '@/lib/location/validation'
import type { Services } from '@/lib/services'

export interface FixRequests extends Pick<LocationTracker, 'requestFix'> {
  /** Resolves every pending request with the best fix that it has seen. */
  settleAllRequests(): void
}

interface FixSource extends Pick<LocationTracker, 'store' | 'subscribeToFixes'> {
  /** Rereads `isEnabled` into the store. May never settle, and never rejects. */
  refreshIsEnabled(): Promise<void>
}

export function createFixRequests({ clock, location }: Services, source: FixSource): FixRequests {
  const pendingRequests = new Set<() => void>()

  async function readLastKnownFix(): Promise<LocationFix | null> {
    const fix = await location.getLastKnownFix()
    return fix && sanitizeFix(fix)
  }

  const requestFix: FixRequests['requestFix'] = (request) =>
    new Promise((resolve) => {
      const { maxAgeMs, targetAccuracyM, timeoutMs, signal, onProgress } = request
      const startMs = clock.getMonotonicMs()
      let bestFix: LocationFix | null = null

      function settleRequest(): void {
        if (!pendingRequests.delete(settleRequest)) return
        cancelTimer()
        unsubscribe()
        resolve(bestFix)
      }

      function evaluateFix(fix: LocationFix | null): void {
        const ageLimitMs = maxAgeMs + clock.getMonotonicMs() - startMs
        if (!fix || Math.abs(clock.getEpochMs() - fix.epochMs) > ageLimitMs) return
        if (!pendingRequests.has(settleRequest) || fix.accuracyM > (bestFix ?? fix).accuracyM)
          return
        bestFix = fix
        onProgress?.(fix)
        if (fix.accuracyM <= targetAccuracyM) settleRequest()
      }

      async function queryLocationService(): Promise<void> {
        evaluateFix(await readLastKnownFix().catch(() => null))
        if (!pendingRequests.has(settleRequest)) return
        await source.refreshIsEnabled()
        if (!source.store.getState().isEnabled) settleRequest()
      }

      pendingRequests.add(settleRequest)
      signal?.addEventListener('abort', settleRequest)
      const cancelTimer = clock.setTimeout(settleRequest, timeoutMs)
      // At the balanced rate the next fix could be a minute away.
      const unsubscribe = source.subscribeToFixes('nearPlace', evaluateFix)
      evaluateFix(source.store.getState().latestFix)
      if (pendingRequests.has(settleRequest)) void queryLocationService()
    })

  return {
    requestFix,
    settleAllRequests: () => pendingRequests.forEach((settleRequest) => settleRequest()),
  }
}
