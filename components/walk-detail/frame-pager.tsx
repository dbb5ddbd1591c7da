import { useViewport } from '@/components/ui/viewport'
import { FrameImage } from '@/components/walk-detail/frame-image'
import type { WalkFrame } from '@/db/walk-frames'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const PAGE_TRANSITION = { duration: 220, easing: Easing.out(Easing.cubic) }
/** A swipe changes the page when its projected travel exceeds this fraction of the width. */
const SWIPE_THRESHOLD = 0.3
const PROJECTION_DURATION_S = 0.2

interface FramePagerProps {
  frames: readonly WalkFrame[]
  index: number
  onIndexChange(index: number): void
}

/** Pages through `frames` by swipe. Only the page at `index` and its two neighbours are mounted. */
export function FramePager({ frames, index, onIndexChange }: FramePagerProps): ReactElement {
  const { width } = useViewport()
  const position = useSharedValue(index)
  const lastIndex = frames.length - 1
  const mountedIndices = [index - 1, index, index + 1].filter((pageIndex) => pageIndex in frames)

  useEffect(() => position.set(withTiming(index, PAGE_TRANSITION)), [index, position])

  const panGesture = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const travel = -(translationX + velocityX * PROJECTION_DURATION_S) / width
      const step = Math.abs(travel) > SWIPE_THRESHOLD ? Math.sign(travel) : 0
      const nextIndex = Math.min(lastIndex, Math.max(0, index + step))
      position.set(withTiming(nextIndex, PAGE_TRANSITION))
      scheduleOnRN(onIndexChange, nextIndex)
    })

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }))

  return (
    <GestureDetector gesture={panGesture}>
      <View testID="frame-pager" collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[{ flex: 1 }, offsetStyle]}>
          {mountedIndices.map((pageIndex) => (
            <View
              key={pageIndex}
              aria-hidden={pageIndex !== index}
              className="absolute inset-y-0"
              style={{ left: pageIndex * width, width }}>
              <FrameImage
                imagePath={frames[pageIndex].imagePath}
                variant="fullScreen"
                className="flex-1"
              />
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
