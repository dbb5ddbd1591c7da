import { PreviewLabel } from '@/components/walk/preview-label'
import { useIsInQuietHours } from '@/hooks/use-is-in-quiet-hours'
import { useRuntime } from '@/hooks/use-runtime'
import BatteryLow from 'lucide-react-native/icons/battery-low'
import EyeOff from 'lucide-react-native/icons/eye-off'
import LocateOff from 'lucide-react-native/icons/locate-off'
import Moon from 'lucide-react-native/icons/moon'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

/** Lists whatever limits the recording or its hints at the moment. */
export function RecordingConditions({ isGpsPoor }: { isGpsPoor: boolean }): ReactElement {
  const { store } = useRuntime().walk
  const hasModelFailed = useStore(store, (state) => state.modelStatus === 'failed')
  const isBatteryLow = useStore(store, (state) => state.isBatteryLow)
  const isInQuietHours = useIsInQuietHours()
  return (
    <View aria-live="polite" className="gap-1">
      {isGpsPoor ? (
        <PreviewLabel icon={LocateOff} text="Weak GPS. Distance isn’t counting." />
      ) : null}
      {hasModelFailed ? (
        <PreviewLabel icon={EyeOff} text="Object warnings are off. Darkness only." />
      ) : null}
      {isBatteryLow ? (
        <PreviewLabel icon={BatteryLow} text="Low battery. Hints are slower." />
      ) : null}
      {isInQuietHours ? (
        <PreviewLabel icon={Moon} text="Quiet hours. Hints aren’t spoken." />
      ) : null}
    </View>
  )
}
