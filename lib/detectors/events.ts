export const SENSOR_DETECTOR_KINDS = ['floor', 'shake', 'magnet'] as const

export type SensorDetectorKind = (typeof SENSOR_DETECTOR_KINDS)[number]

export interface FloorEvent {
  kind: 'floor'
  /** Height travelled; positive is up. */
  deltaM: number
  /** Height reached, relative to the reference. */
  relAltM: number
}

export interface ShakeEvent {
  kind: 'shake'
  peakG: number
}

export interface MagnetEvent {
  kind: 'magnet'
  /** Field magnitude minus the rolling median. */
  deltaUT: number
}

export type SensorEvent = FloorEvent | ShakeEvent | MagnetEvent
