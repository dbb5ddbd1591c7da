import type { AdapterContext } from '@/adapters/context'
import { openRestartingWatch } from '@/adapters/restarting-watch'
import { shareSource } from '@/adapters/sensors/source-operators'
import type { HeadingSample, SensorSource } from '@/lib/device/sensors'
import { normalizeAngleDeg } from '@/lib/utils/numbers'
import type * as ExpoLocation from 'expo-location'

const UNKNOWN_HEADING = -1

/** One shared watch, because on Android a second watch ends the first. */
export function createHeadingSource(
  library: Pick<typeof ExpoLocation, 'watchHeadingAsync'>,
  hasMagnetometer: () => Promise<boolean>,
  context: AdapterContext
): SensorSource<HeadingSample> {
  return shareSource({
    isAvailable: hasMagnetometer,
    subscribe: (listener) =>
      openRestartingWatch(context, (onError) =>
        library.watchHeadingAsync(({ trueHeading, magHeading }) => {
          const headingDeg = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading
          // Android adds the declination without wrapping, so other negative angles are valid.
          if (headingDeg !== UNKNOWN_HEADING)
            listener({ headingDeg: normalizeAngleDeg(headingDeg) })
        }, onError)
      ),
  })
}
