import { IconButton } from '@/components/ui/button'
import { Overlay } from '@/components/ui/overlay'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { StatisticGrid } from '@/components/ui/statistic-grid'
import { Text } from '@/components/ui/text'
import { ThemeRoot } from '@/components/ui/theme'
import { FramePager } from '@/components/walk-detail/frame-pager'
import { HazardTags } from '@/components/walk-detail/hazard-tags'
import type { WalkFrame } from '@/db/walk-frames'
import { formatInteger } from '@/lib/utils/format'
import { formatAltitude, formatCompassHeading, formatCoordinates } from '@/lib/walk-display/format'
import { lightFormat } from 'date-fns/lightFormat'
import { StatusBar } from 'expo-status-bar'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

interface FrameViewerProps {
  frames: readonly WalkFrame[]
  initialIndex: number
  onClose(): void
}

/** Shows one of `frames` at a time over the whole app, always in the dark scheme. */
export function FrameViewer({ frames, initialIndex, onClose }: FrameViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex)
  return (
    <Overlay label="Frame viewer" onDismiss={onClose}>
      <StatusBar style="light" />
      <ThemeRoot scheme="dark" className="flex-1">
        <Screen hasBottomInset>
          <ScreenHeader title={`Frame ${formatInteger(frames[index].idx + 1)}`}>
            <IconButton
              icon={X}
              label="Close"
              color="foreground"
              onPress={onClose}
              className="-mr-2.5"
            />
          </ScreenHeader>
          <FramePager frames={frames} index={index} onIndexChange={setIndex} />
          <FrameFields frame={frames[index]} />
          <View className="flex-row items-center justify-between px-4 pb-3">
            <IconButton
              variant="outline"
              icon={ChevronLeft}
              label="Previous frame"
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="secondary" aria-live="polite" className="font-mono">
              {`${formatInteger(index + 1)} of ${formatInteger(frames.length)}`}
            </Text>
            <IconButton
              variant="outline"
              icon={ChevronRight}
              label="Next frame"
              disabled={index === frames.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </View>
        </Screen>
      </ThemeRoot>
    </Overlay>
  )
}

function FrameFields({ frame }: { frame: WalkFrame }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      className="max-h-[33%] grow-0"
      contentContainerClassName="gap-2 p-4">
      <StatisticGrid
        statistics={{
          Time: { value: lightFormat(frame.at, 'H:mm:ss') },
          Heading: formatCompassHeading(frame.headingDeg),
          Altitude: formatAltitude(frame.altM),
        }}
      />
      <View className="min-h-5 flex-row flex-wrap items-center gap-1.5">
        <Text variant="secondary" className="grow font-mono">
          {formatCoordinates(frame)}
        </Text>
        <HazardTags hazards={frame.hazards} />
        {frame.hazards.length > 0 ? <Text variant="caption">Approximate</Text> : null}
      </View>
    </ScrollView>
  )
}
