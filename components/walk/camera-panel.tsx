import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { HazardBanner, HazardBoxes } from '@/components/walk/hazard-overlays'
import { RecordingConditions } from '@/components/walk/recording-conditions'
import { useDeviceViews } from '@/hooks/use-device-views'
import { useRuntime } from '@/hooks/use-runtime'
import CameraOff from 'lucide-react-native/icons/camera-off'
import Pause from 'lucide-react-native/icons/pause'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

/** iOS crops each picture to the preview, so this ratio must not follow the screen's shape. */
const PREVIEW_ASPECT_RATIO = 3 / 4
const SCREEN_PADDING = 16
/** The share of the clipped height that comes off the top, which is mostly sky. */
const TOP_CLIP_FRACTION = 0.7
const LARGE_TEXT_MIN_HEIGHT = 300

const PAUSED_STATUS = {
  icon: Pause,
  title: 'Walk paused',
  message: 'No distance, frames or hints until you resume.',
}

const UNAVAILABLE_STATUS = {
  icon: CameraOff,
  title: 'Waiting for the camera',
  message: 'Distance still counts. There are no frames or hints until it’s available.',
}

interface CameraPanelProps {
  isActive: boolean
  isPaused: boolean
  isGpsPoor: boolean
}

/** Takes the free height of the screen, and clips the top and bottom of a taller preview. */
export const CameraPanel = memo(function CameraPanel({
  isActive,
  isPaused,
  isGpsPoor,
}: CameraPanelProps): ReactElement {
  const { CameraPreview } = useDeviceViews()
  const isCameraAvailable = useStore(useRuntime().walk.store, (state) => state.isCameraAvailable)
  const { width, hasLargeText } = useViewport()
  const previewHeight = (width - 2 * SCREEN_PADDING) / PREVIEW_ASPECT_RATIO
  const isCovered = isPaused || !isCameraAvailable
  return (
    <View
      className="min-h-48 grow justify-between gap-2 overflow-hidden rounded-3xl bg-muted p-2.5"
      // With large text, the banner and labels can need more height than the preview has.
      style={hasLargeText ? { minHeight: LARGE_TEXT_MIN_HEIGHT } : { maxHeight: previewHeight }}>
      <View
        className="absolute inset-x-0"
        style={{
          height: previewHeight,
          top: `${100 * TOP_CLIP_FRACTION}%`,
          marginTop: -previewHeight * TOP_CLIP_FRACTION,
        }}>
        <CameraPreview isActive={isActive} />
        <HazardBoxes />
      </View>
      {isCovered ? <View className="absolute inset-0 bg-muted" /> : null}
      {isCovered ? (
        <CameraStatus {...(isPaused ? PAUSED_STATUS : UNAVAILABLE_STATUS)} />
      ) : (
        <HazardBanner />
      )}
      {isPaused ? null : <RecordingConditions isGpsPoor={isGpsPoor} />}
    </View>
  )
})

function CameraStatus({ icon, title, message }: typeof PAUSED_STATUS): ReactElement {
  return (
    <View className="grow items-center justify-center gap-1.5 px-3">
      <Icon as={icon} color="muted-foreground" size={28} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" className="text-center">
        {message}
      </Text>
    </View>
  )
}
