import type { WatchState } from '@/dev/watch/platform'
import type { WatchSession } from '@/dev/watch/session'
import { formatSignedNumber } from '@/lib/utils/format'

export function getAltitudeText(session: WatchSession): string | null {
  const relAltM = session.getRelativeAltitudeM()
  return relAltM === null ? null : `${formatSignedNumber(relAltM, 1)} m`
}

export function getBubbleText(state: WatchState): string {
  const { configuration } = state
  if (!configuration) return 'Open Clamour on your iPhone to get me started.'
  if (!state.isMonitoring) return 'Having a rest. Switch monitoring on to wake me.'
  if (configuration.enabledDetectors.length === 0) return 'I’ve been switched off on your iPhone.'
  if (!state.isWorn) return 'Put your watch on, dear, and I’ll carry on.'
  return state.latestText ?? 'Carry on, dear. I’ll say if anything changes.'
}
