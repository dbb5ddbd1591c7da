import {
  ARTWORK_HEIGHT,
  ARTWORK_WIDTH,
  EYE_CENTER_Y,
  Face,
  LowerShell,
  Mantle,
  Pupils,
  UpperShell,
} from '@/components/brand/companion-artwork'
import { useEffect, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated'

/** Offsets are in artwork units; a negative `shellOffset` raises the upper shell. */
const POSES = {
  idle: { shellOffset: 0, pupilOffset: 0, pupilRadius: 5.2, isMouthOpen: false },
  speaking: { shellOffset: -7, pupilOffset: 0, pupilRadius: 5.2, isMouthOpen: true },
  alert: { shellOffset: -12, pupilOffset: 0, pupilRadius: 3.6, isMouthOpen: true },
  listening: { shellOffset: -3, pupilOffset: 3.5, pupilRadius: 5.2, isMouthOpen: false },
  disabled: { shellOffset: 30, pupilOffset: 0, pupilRadius: 5.2, isMouthOpen: false },
}
const CLOSED_SHELL_OFFSET = POSES.disabled.shellOffset
const BLINK_INTERVAL_MS = 3600
const HINGE_Y = 122

export type CompanionState = keyof typeof POSES

interface CompanionProps {
  state: CompanionState
  width: number
  /** Set to false while the screen is not visible. */
  isAnimated?: boolean
}

export function Companion({ state, width, isAnimated = true }: CompanionProps): ReactElement {
  const pose = POSES[state]
  const scale = width / ARTWORK_WIDTH
  const isMotionEnabled = !useReducedMotion() && isAnimated
  const shellOffset = useSharedValue(pose.shellOffset)
  const eyeOpenness = useSharedValue(1)
  const jumpOffset = useSharedValue(0)

  useEffect(() => {
    const targetOffset = POSES[state].shellOffset
    eyeOpenness.set(1)
    if (!isMotionEnabled) return shellOffset.set(targetOffset)
    shellOffset.set(
      state === 'speaking' ? createSpeechAnimation() : withTiming(targetOffset, { duration: 220 })
    )
    if (state === 'alert') jumpOffset.set(createJumpAnimation())
    if (state === 'idle') eyeOpenness.set(createBlinkAnimation())
  }, [state, isMotionEnabled, shellOffset, eyeOpenness, jumpOffset])

  const jumpStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: jumpOffset.get() * scale }],
  }))
  const bodyStyle = useAnimatedStyle(() => {
    const scaleY = interpolate(shellOffset.get(), [0, CLOSED_SHELL_OFFSET], [1, 0.4], 'clamp')
    return { transform: [{ translateY: getPivotOffset(HINGE_Y, scaleY) * scale }, { scaleY }] }
  })
  const pupilStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pose.pupilOffset * scale },
      { translateY: getPivotOffset(EYE_CENTER_Y, eyeOpenness.get()) * scale },
      { scaleY: eyeOpenness.get() },
    ],
  }))
  const shellStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: shellOffset.get() * scale }],
  }))

  return (
    <View
      aria-hidden
      testID={`companion-${state}`}
      style={{ width, height: ARTWORK_HEIGHT * scale }}>
      <Animated.View style={[StyleSheet.absoluteFill, jumpStyle]}>
        <Animated.View style={[StyleSheet.absoluteFill, bodyStyle]}>
          <Mantle />
          <Face isMouthOpen={pose.isMouthOpen} />
          <Animated.View style={[StyleSheet.absoluteFill, pupilStyle]}>
            <Pupils radius={pose.pupilRadius} />
          </Animated.View>
        </Animated.View>
        <LowerShell />
        <Animated.View style={[StyleSheet.absoluteFill, shellStyle]}>
          <UpperShell isClosed={state === 'disabled'} />
        </Animated.View>
      </Animated.View>
    </View>
  )
}

/** The translation that moves the origin of a vertical scaling from the centre to `pivotY`. */
function getPivotOffset(pivotY: number, scaleY: number): number {
  'worklet'
  return (pivotY - ARTWORK_HEIGHT / 2) * (1 - scaleY)
}

function createSpeechAnimation(): number {
  const offsets = [-8, -2, -6, -1]
  return withRepeat(
    withSequence(...offsets.map((offset) => withTiming(offset, { duration: 150 }))),
    -1
  )
}

function createJumpAnimation(): number {
  return withSequence(...[-8, 0, -3, 0].map((offset) => withTiming(offset, { duration: 110 })))
}

function createBlinkAnimation(): number {
  const blink = withSequence(withTiming(0.12, { duration: 70 }), withTiming(1, { duration: 110 }))
  return withRepeat(withDelay(BLINK_INTERVAL_MS, blink), -1)
}
