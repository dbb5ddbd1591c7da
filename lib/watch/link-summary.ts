import type { SensorDetectorKind } from '@/lib/detectors/events'
import { formatList } from '@/lib/utils/format'
import type { WatchLink } from '@/lib/watch/types'

const DETECTOR_NAMES: Record<SensorDetectorKind, string> = {
  floor: 'floor changes',
  shake: 'shakes',
  magnet: 'magnets',
}

interface LinkSummary {
  title: string
  message: string
}

/** Says which device is detecting, and what to do to hand over to the watch. */
export function summarizeLink(link: WatchLink, isSupported: boolean): LinkSummary {
  if (!isSupported) {
    return {
      title: 'Apple Watch',
      message: 'The watch app needs an iPhone. Pearl notices everything with this phone alone.',
    }
  }
  if (!link.isPaired) {
    return {
      title: 'No watch paired',
      message:
        'Pearl works fully on your phone. Pair an Apple Watch and she’ll tap your wrist too.',
    }
  }
  if (!link.isAppInstalled) {
    return {
      title: 'Not on your watch yet',
      message: 'Open the Watch app on this iPhone and install Clamour from Available Apps.',
    }
  }
  if (link.isWorn === null) {
    return {
      title: link.isReachable ? 'Waiting for your watch' : 'Watch out of reach',
      message: 'Your phone has taken over. Open Clamour on your watch to hear Pearl there again.',
    }
  }
  if (!link.isWorn) {
    return {
      title: 'Watch not worn',
      message: 'Your phone has taken over until you put your watch on and unlock it.',
    }
  }
  if (link.watchDetectors.length === 0) {
    return {
      title: 'Watch not monitoring',
      message: 'Switch monitoring on, both here and on your watch, to hear from Pearl there.',
    }
  }
  const detectorList = formatList(link.watchDetectors.map((kind) => DETECTOR_NAMES[kind]))
  return {
    title: 'Pearl is on your wrist',
    message: `Your watch notices ${detectorList}. Your phone does the rest.`,
  }
}
