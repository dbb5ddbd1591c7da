import { HAZARDS, type Hazard } from '@/db/walk-frames'
import type { FeatureContext } from '@/lib/feature-context'
import { MINUTE_MS } from '@/lib/utils/time'
import { formatHazardRemark, HAZARD_PHRASINGS } from '@/lib/walk/hazard-phrases'

const COOLDOWN_MS = 10_000
const MAX_IDENTICAL_WARNING_COUNT = 3

export interface HazardAnnouncer {
  /** Takes the result of every analysis, including an empty one. */
  announceHazards(hazards: readonly Hazard[]): void
}

export function createHazardAnnouncer(context: FeatureContext): HazardAnnouncer {
  const { services, remarks, phrases } = context
  let previousHazards: readonly Hazard[] = []
  /** Seen in either of the last two analyses, so that one missed detection is not a change. */
  let recentHazards: readonly Hazard[] = []
  let lastWarning = { key: '', atMs: -Infinity }
  let identicalWarningCount = 0

  function trackChanges(hazards: readonly Hazard[]): void {
    const hasNewHazard = hazards.some((hazard) => !recentHazards.includes(hazard))
    const updatedHazards = HAZARDS.filter(
      (hazard) => hazards.includes(hazard) || previousHazards.includes(hazard)
    )
    if (updatedHazards.join() !== recentHazards.join()) identicalWarningCount = 0
    previousHazards = hazards
    recentHazards = updatedHazards
    if (hasNewHazard) services.haptics.playHaptic('warning')
  }

  return {
    announceHazards(hazards) {
      trackChanges(hazards)
      const atMs = services.clock.getMonotonicMs()
      const isRepetitive = identicalWarningCount >= MAX_IDENTICAL_WARNING_COUNT
      const cooldownMs = isRepetitive ? MINUTE_MS : COOLDOWN_MS
      if (hazards.length === 0 || atMs - lastWarning.atMs < cooldownMs) return

      const key = hazards.join()
      identicalWarningCount = key === lastWarning.key ? identicalWarningCount + 1 : 1
      lastWarning = { key, atMs }
      const phrasing = phrases.selectPhrasing('hazard', HAZARD_PHRASINGS)
      void remarks.publishRemark({ kind: 'hazard', text: formatHazardRemark(phrasing, hazards) })
    },
  }
}
