import { usePalette } from '@/components/ui/theme'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const THUMB_SIZE = 22
const THUMB_TRAVEL = 20

interface SwitchProps {
  label: string
  isOn: boolean
  onChange(isOn: boolean): void
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const palette = usePalette()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }))
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: isOn ? palette.card : palette['muted-foreground'],
  }
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 justify-center active:opacity-70">
      <View
        className={`h-7 w-12 justify-center rounded-full border px-0.5 ${isOn ? 'border-success bg-success' : 'border-muted-foreground bg-muted'}`}>
        <Animated.View style={[thumbStyle, thumbPosition]} />
      </View>
    </Pressable>
  )
}
