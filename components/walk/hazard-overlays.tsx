import { Banner } from '@/components/ui/banner'
import { PALETTES } from '@/components/ui/tokens'
import { PreviewLabel } from '@/components/walk/preview-label'
import { useRuntime } from '@/hooks/use-runtime'
import { formatHazardHeadline } from '@/lib/walk-display/hazard-text'
import type { HazardBox } from '@/lib/walk/types'
import ScanEye from 'lucide-react-native/icons/scan-eye'
import type { ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'
import { useStore } from 'zustand'

export function HazardBanner(): ReactElement {
  const headline = useStore(useRuntime().walk.store, ({ latestAnalysis }) =>
    latestAnalysis?.hazards.length ? formatHazardHeadline(latestAnalysis.hazards) : null
  )
  return (
    <View aria-live="polite" testID="hazard-banner">
      {headline ? (
        <Banner
          accessible
          severity="warning"
          title={headline}
          message="Approximate. Distance isn’t measured."
          className="px-2.5 py-2"
        />
      ) : (
        <PreviewLabel icon={ScanEye} text="Looking ahead. Hints are approximate." />
      )}
    </View>
  )
}

/** Outlines the detections of the latest analysis. The parent has the bounds of the frame. */
export function HazardBoxes(): ReactElement {
  const boxes = useStore(useRuntime().walk.store, (state) => state.latestAnalysis?.boxes)
  return (
    <View aria-hidden className="absolute inset-0">
      {boxes?.map((box, index) => (
        <View
          key={index}
          testID={`hazard-box-${box.hazard}`}
          className="absolute rounded-lg border-2"
          style={getBoxStyle(box)}
        />
      ))}
    </View>
  )
}

/** A light border in a dark outline shows on any image, so neither follows the colour scheme. */
function getBoxStyle({ x, y, width, height }: HazardBox): ViewStyle {
  return {
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
    borderColor: PALETTES.light.warning,
    outlineColor: PALETTES.light.scrim,
    outlineStyle: 'solid',
    outlineWidth: 1,
  }
}
