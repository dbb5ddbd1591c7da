import type { SensorDetectorKind, SensorEvent } from '@/lib/detectors/events'
import { formatCount, formatInteger } from '@/lib/utils/format'

/** Plain strings, because the watch receives them. Placeholders: `{distance}`, `{direction}`. */
export const SENSOR_PHRASINGS: Record<SensorDetectorKind, readonly string[]> = {
  floor: [
    'About {distance} {direction}, dear. Mind your knees.',
    'About {distance} {direction}. I felt that in my shell.',
    'You’ve gone about {distance} {direction}. Not that I’m counting.',
    'Roughly {distance} {direction}. You might have warned me.',
    'That’s about {distance} {direction}. Do watch your step.',
    'Some {distance} {direction}, dear. Restless today, are we?',
  ],
  shake: [
    'That was quite a shake. Have a look around you.',
    'Goodness, what a jolt. Check your surroundings, dear.',
    'Something gave us a good rattle. Do look around you.',
    'A hard shake, that. Check your surroundings before you carry on.',
    'That jolt nearly cost me my spectacles. Look around you, please.',
    'We’ve had a bump. Check your surroundings, would you?',
  ],
  magnet: [
    'Is there a magnet or some metal near you?',
    'The magnetic field just jumped. Is a magnet or metal nearby?',
    'Is a magnet or some metal nearby? My spectacles are twitching.',
    'Something’s tugging at the compass. A magnet or metal nearby, dear?',
    'Have you put me near a magnet or some metal?',
    'The field has gone peculiar. Any magnet or metal nearby?',
  ],
}

/**
 * Fills `phrasing` with the values of `event`. For a floor change that did not start at the
 * reference, the height relative to the reference replaces the aside after the first sentence.
 */
export function formatSensorRemark(phrasing: string, event: SensorEvent): string {
  if (event.kind !== 'floor') return phrasing
  const text = phrasing
    .replace('{distance}', formatCount(Math.abs(event.deltaM), 'metre'))
    .replace('{direction}', event.deltaM > 0 ? 'up' : 'down')
  if (isAtReference(event.relAltM - event.deltaM)) return text
  return `${text.slice(0, text.indexOf('.') + 1)} ${describeReferenceOffset(event.relAltM)}`
}

/** The tolerance covers the height between a pocket and a desk, and barometer noise. */
function isAtReference(relAltM: number): boolean {
  return Math.abs(relAltM) < 1
}

function describeReferenceOffset(relAltM: number): string {
  if (isAtReference(relAltM)) return 'You’re level with your reference again.'
  const side = relAltM > 0 ? 'above' : 'below'
  return `That’s ${formatInteger(Math.abs(relAltM))} ${side} your reference.`
}
