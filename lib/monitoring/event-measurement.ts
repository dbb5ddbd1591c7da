import type { Remark } from '@/db/remarks'
import type { SensorEvent } from '@/lib/detectors/events'

/** The columns in which a remark stores what its event measured. */
export function getEventMeasurement(
  event: SensorEvent
): Pick<Remark, 'relAltM' | 'peakG' | 'deltaUT'> {
  return {
    relAltM: event.kind === 'floor' ? event.relAltM : null,
    peakG: event.kind === 'shake' ? event.peakG : null,
    deltaUT: event.kind === 'magnet' ? event.deltaUT : null,
  }
}
