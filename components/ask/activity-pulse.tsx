import { usePalette } from '@/components/ui/theme'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

const HALF_PERIOD_MS = 420
const STAGGER_MS = 130
const SHAPES = {
  listening: { width: 3, heights: [9, 16, 22, 14, 8], minScaleY: 0.35, minOpacity: 1 },
  thinking: { width: 7, heights: [7, 7, 7], minScaleY: 1, minOpacity: 0.25 },
}

interface ActivityPulseProps {
  phase: keyof typeof SHAPES
}

/** Decorative bars or dots. Reanimated holds them still under Reduce Motion. */
export function ActivityPulse({ phase }: ActivityPulseProps): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center gap-[3px]">
      {SHAPES[phase].heights.map((_, index) => (
        <PulseSegment key={index} phase={phase} index={index} />
      ))}
    </View>
  )
}

function PulseSegment({ phase, index }: ActivityPulseProps & { index: number }): ReactElement {
  const { width, heights, minScaleY, minOpacity } = SHAPES[phase]
  const backgroundColor = usePalette().primary
  const progress = useSharedValue(0)
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: HALF_PERIOD_MS }), -1, true)
    progress.set(withDelay(index * STAGGER_MS, pulse))
  }, [progress, index])
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: minOpacity + (1 - minOpacity) * progress.get(),
    transform: [{ scaleY: minScaleY + (1 - minScaleY) * progress.get() }],
  }))
  return (
    <Animated.View
      style={[
        { width, height: heights[index], borderRadius: width, backgroundColor },
        animatedStyle,
      ]}
    />
  )
}
