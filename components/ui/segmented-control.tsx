import type { SingleChoiceProps } from '@/components/ui/chips'
import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70">
            <View
              className={`grow items-center justify-center rounded-[10px] border px-1 py-1 ${isSelected ? 'border-border bg-card' : 'border-transparent bg-muted'}`}>
              <Text
                className={`text-center font-sans-medium ${isSelected ? 'text-foreground' : 'text-muted-foreground'}`}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
