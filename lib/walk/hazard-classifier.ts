import { HAZARDS } from '@/db/walk-frames'
import type { ModelOutput } from '@/lib/device/camera'
import { clampValue } from '@/lib/utils/numbers'
import type { HazardAnalysis, HazardBox } from '@/lib/walk/types'

const PERSON_CLASS_ID = 0
const MIN_PERSON_SCORE = 0.25
/** Higher, because a weak detection of any of the model's 80 classes could be a false one. */
const MIN_LARGE_OBJECT_SCORE = 0.35
const MIN_PERSON_HEIGHT_FRACTION = 0.15
const LARGE_OBJECT_AREA_FRACTION = 0.35
const DARK_LUMINANCE_THRESHOLD = 0.15

/** With a null `modelOutput`, only darkness is judged. */
export function classifyHazards(
  modelOutput: ModelOutput | null,
  meanLuminance: number
): HazardAnalysis {
  const boxes = modelOutput ? decodeHazardBoxes(modelOutput) : []
  const hazards = HAZARDS.filter((hazard) =>
    hazard === 'dark'
      ? meanLuminance < DARK_LUMINANCE_THRESHOLD
      : boxes.some((box) => box.hazard === hazard)
  )
  return { hazards, boxes, meanLuminance }
}

/** A person who fills enough of the frame gives a box of each kind. */
function decodeHazardBoxes([
  corners,
  classIds,
  scores,
  [detectionCount],
]: ModelOutput): HazardBox[] {
  const boxes: HazardBox[] = []
  for (let index = 0; index < detectionCount; index++) {
    if (scores[index] < MIN_PERSON_SCORE) continue
    const [y, x, yMax, xMax] = corners.subarray(4 * index, 4 * index + 4).map(clampToFrame)
    const bounds = { x, y, width: xMax - x, height: yMax - y }
    if (classIds[index] === PERSON_CLASS_ID && bounds.height >= MIN_PERSON_HEIGHT_FRACTION) {
      boxes.push({ hazard: 'person', ...bounds })
    }
    const isLarge = bounds.width * bounds.height > LARGE_OBJECT_AREA_FRACTION
    if (isLarge && scores[index] >= MIN_LARGE_OBJECT_SCORE) {
      boxes.push({ hazard: 'largeObject', ...bounds })
    }
  }
  return boxes
}

function clampToFrame(fraction: number): number {
  return clampValue(fraction, 0, 1)
}
