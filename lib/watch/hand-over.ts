import type { SensorDetectorKind, SensorEvent } from '@/lib/detectors/events'
import type { Clock } from '@/lib/device/clock'
import { HEARTBEAT_TIMEOUT_MS, type WatchStatus } from '@/lib/watch/protocol'
import type { WatchLink } from '@/lib/watch/types'

/** Two devices' detections of one kind are the same event when they are at most this far apart. */
export const SAME_EVENT_WINDOW_MS = 10_000

export interface Detection {
  event: SensorEvent
  detectedAt: number
}

/** Decides which device announces an event. The watch holds a lease that each heartbeat renews. */
export interface HandOver {
  renewLease(status: WatchStatus): void
  endLease(): void
  /** Returns true when the phone must not publish `detection` now. */
  interceptDetection(detection: Detection): boolean
  recordWatchDetection(detection: Detection): void
  discardHeldDetections(): void
}

type Lease = Pick<WatchLink, 'isWorn' | 'watchDetectors'>

interface HandOverOptions {
  clock: Clock
  onChange(lease: Lease): void
  publishDetection(detection: Detection): void
}

export function createHandOver({ clock, onChange, publishDetection }: HandOverOptions): HandOver {
  const latestWatchDetections = new Map<SensorDetectorKind, Detection>()
  let watchDetectors: readonly SensorDetectorKind[] = []
  /** The phone's suppressed copies, kept until a later heartbeat proves that the watch was running. */
  let heldDetections: Detection[] = []
  let cancelLeaseTimer = (): void => {}

  const isLeased = ({ event }: Detection): boolean => watchDetectors.includes(event.kind)

  function setLease(lease: Lease): void {
    watchDetectors = lease.watchDetectors
    const releasedDetections = heldDetections.filter((heldDetection) => !isLeased(heldDetection))
    heldDetections = heldDetections.filter(isLeased)
    onChange(lease)
    releasedDetections.forEach(publishDetection)
  }

  function endLease(): void {
    cancelLeaseTimer()
    setLease({ isWorn: null, watchDetectors: [] })
  }

  return {
    endLease,
    renewLease({ sentAt, isWorn, activeDetectors }) {
      const remainingMs = HEARTBEAT_TIMEOUT_MS - Math.abs(clock.getEpochMs() - sentAt)
      if (remainingMs <= 0) return endLease()
      cancelLeaseTimer()
      cancelLeaseTimer = clock.setTimeout(endLease, remainingMs)
      setLease({ isWorn, watchDetectors: isWorn ? activeDetectors : [] })
      heldDetections = heldDetections.filter(({ detectedAt }) => detectedAt >= sentAt)
    },
    interceptDetection(detection) {
      const watchDetection = latestWatchDetections.get(detection.event.kind)
      if (watchDetection && isSameEvent(watchDetection, detection)) return true
      if (!isLeased(detection)) return false
      heldDetections.push(detection)
      return true
    },
    recordWatchDetection(detection) {
      heldDetections = heldDetections.filter(
        (heldDetection) => !isSameEvent(heldDetection, detection)
      )
      if (Math.abs(clock.getEpochMs() - detection.detectedAt) > SAME_EVENT_WINDOW_MS) return
      latestWatchDetections.set(detection.event.kind, detection)
    },
    discardHeldDetections() {
      heldDetections = []
    },
  }
}

function isSameEvent(first: Detection, second: Detection): boolean {
  return (
    first.event.kind === second.event.kind &&
    Math.abs(first.detectedAt - second.detectedAt) <= SAME_EVENT_WINDOW_MS
  )
}
