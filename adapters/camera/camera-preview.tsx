import type { DeviceCamera } from '@/adapters/camera'
import type { Clock } from '@/lib/device/clock'
import type { CameraPreviewProps } from '@/lib/device/views'
import type { CameraView as ExpoCameraView } from 'expo-camera'
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'

const REMOUNT_DELAY_MS = 2000
/** The smallest sizes that cover a stored frame. iOS has only presets; Android prefers 4:3. */
const PICTURE_SIZE = Platform.OS === 'ios' ? '1280x720' : '1280x960'

export function createCameraPreview(
  CameraView: typeof ExpoCameraView,
  { setPreview }: Pick<DeviceCamera, 'setPreview'>,
  clock: Clock
): ComponentType<CameraPreviewProps> {
  function ActivePreview({ onFailure }: { onFailure(): void }): ReactElement {
    const viewRef = useRef<ExpoCameraView>(null)
    useEffect(() => () => setPreview(null), [])

    function handleCameraReady(): void {
      if (viewRef.current) setPreview({ view: viewRef.current, remountView: onFailure })
    }

    return (
      <CameraView
        ref={viewRef}
        style={StyleSheet.absoluteFill}
        facing="back"
        pictureSize={PICTURE_SIZE}
        animateShutter={false}
        onCameraReady={handleCameraReady}
        onMountError={onFailure}
      />
    )
  }

  // The view is unmounted to release the camera, because its `active` prop is iOS-only.
  return function CameraPreview({ isActive }) {
    const [hasFailed, setHasFailed] = useState(false)
    useEffect(
      () => (hasFailed ? clock.setTimeout(() => setHasFailed(false), REMOUNT_DELAY_MS) : undefined),
      [hasFailed]
    )
    return isActive && !hasFailed ? <ActivePreview onFailure={() => setHasFailed(true)} /> : null
  }
}
