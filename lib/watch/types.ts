import type { SensorDetectorKind } from '@/lib/detectors/events'
import type { WatchConnection } from '@/lib/device/watch'

export interface WatchLink extends WatchConnection {
  /** Null without a current heartbeat. */
  isWorn: boolean | null
  lastSeenAt: number | null
  /** The detectors whose remarks the phone leaves to the watch. */
  watchDetectors: readonly SensorDetectorKind[]
}
