import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

/** A scrolling row that includes the screen's side padding: place it outside padded content. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-4">
        {options.map((option) => {
          const isSelected = option.value === value
          return (
            <Pressable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              className="min-h-11 justify-center active:opacity-70">
              <View
                className={`min-w-11 items-center rounded-full border px-3 py-1.5 ${isSelected ? 'border-foreground bg-foreground' : 'border-border bg-card'}`}>
                <Text
                  className={`font-sans-medium text-sm ${isSelected ? 'text-background' : 'text-foreground'}`}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          )
        })}
      </View>
    </ScrollView>
  )
}
