import { drawGround, drawSky } from '@/dev/world/street/backdrop'
import { createProjection } from '@/dev/world/street/projection'
import { drawRoadside } from '@/dev/world/street/roadside'
import type { Shape } from '@/dev/world/street/shapes'
import { BUS_SHAPES, PEDESTRIAN_SHAPES } from '@/dev/world/street/subjects'

const SUBJECT_SHAPES = { none: [], pedestrian: PEDESTRIAN_SHAPES, vehicle: BUS_SHAPES }

export type StreetSubject = keyof typeof SUBJECT_SHAPES

export interface StreetView {
  odometerM: number
  headingDeg: number
  subject: StreetSubject
}

/** What the simulated camera sees, in painting order. */
export function drawStreet({ odometerM, headingDeg, subject }: StreetView): Shape[] {
  const projection = createProjection(odometerM)
  return [
    ...drawSky(headingDeg),
    ...drawGround(projection),
    ...drawRoadside(projection),
    ...SUBJECT_SHAPES[subject],
  ]
}
