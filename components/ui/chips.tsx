import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, View, type ViewProps } from 'react-native'

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  )
}

/** A scrolling row that includes the screen's side padding: render it outside padded content. */
export function ChipRow(props: ViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0">
      <View className="flex-row gap-2 px-4" {...props} />
    </ScrollView>
  )
}

interface ChipProps {
  role: 'button' | 'radio'
  label: string
  isChecked?: boolean
  onPress(): void
}

export function Chip({ role, label, isChecked, onPress }: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      className="min-h-11 justify-center py-1 active:opacity-70">
      <View
        className={`min-w-11 items-center rounded-full border px-3 py-1.5 ${isChecked ? 'border-foreground bg-foreground' : 'border-border bg-card'}`}>
        <Text
          className={`font-sans-medium text-sm ${isChecked ? 'text-background' : 'text-foreground'}`}>
          {label}
        </Text>
      </View>
    </Pressable>
  )
}
