export const HAZARDS = ['person', 'largeObject', 'dark'] as const

export type Hazard = (typeof HAZARDS)[number]

export interface WalkFrame {
  id: string
  sessionId: string
  idx: number
  /** Relative to the frame store, because the iOS container path changes on update. */
  imagePath: string
  byteCount: number
  lat: number
  lon: number
  altM: number | null
  headingDeg: number | null
  /** Stored as a JSON array. */
  hazards: Hazard[]
  at: number
}
