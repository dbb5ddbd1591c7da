import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/components/ui/theme'
import { clampValue } from '@/lib/utils/numbers'
import Slider from '@react-native-community/slider'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

interface SliderFieldProps {
  label: string
  value: number
  range: { min: number; max: number; step: number }
  formatValue(value: number): string
  /** Called when a drag ends or a step button is pressed, not during the drag. */
  onChange(value: number): void
}

/** A labelled slider with step buttons, which serve keyboards and precise adjustment. */
export function SliderField({
  label,
  value,
  range: { min, max, step },
  formatValue,
  onChange,
}: SliderFieldProps): ReactElement {
  const palette = usePalette()
  const [dragValue, setDragValue] = useState<number | null>(null)
  const valueText = formatValue(dragValue ?? value)

  function snapToStep(rawValue: number): number {
    const steppedValue = Number((Math.round(rawValue / step) * step).toFixed(3))
    return clampValue(steppedValue, min, max)
  }

  function commitValue(rawValue: number): void {
    setDragValue(null)
    onChange(snapToStep(rawValue))
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text>{label}</Text>
        <Text className="font-mono">{valueText}</Text>
      </View>
      <View className="-mx-2.5 flex-row items-center">
        <IconButton
          icon={Minus}
          label={`${label}: less`}
          disabled={value <= min}
          onPress={() => commitValue(value - step)}
        />
        <Slider
          aria-label={label}
          aria-valuetext={valueText}
          // The native accessibility value takes integers, so the position is given in steps.
          aria-valuemin={0}
          aria-valuemax={Math.round((max - min) / step)}
          aria-valuenow={Math.round((value - min) / step)}
          style={{ flex: 1, height: 44 }}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onSlidingStart={() => setDragValue(value)}
          // A screen reader changes the value without a drag.
          onValueChange={(rawValue) =>
            dragValue === null ? commitValue(rawValue) : setDragValue(snapToStep(rawValue))
          }
          onSlidingComplete={commitValue}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.primary}
        />
        <IconButton
          icon={Plus}
          label={`${label}: more`}
          disabled={value >= max}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  )
}
