import { mergeClassNames } from '@/components/ui/class-names'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { usePalette } from '@/components/ui/theme'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect, type ReactElement, type Ref } from 'react'
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native'

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>
  label: string
  /** Shown at the end of the label's line, such as a character count. */
  annotation?: string
  hint?: string
  /** Replaces the hint. */
  errorMessage?: string
}

export function TextField({
  label,
  annotation,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette()
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="font-sans-medium">{label}</Text>
        {annotation ? (
          <Text
            variant="caption"
            className={errorMessage ? 'font-mono text-destructive' : 'font-mono'}>
            {annotation}
          </Text>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette['muted-foreground']}
        cursorColor={palette.primary}
        className={mergeClassNames(
          'min-h-12 rounded-xl border bg-card px-3 py-2 font-sans text-[16px] text-foreground web:outline-none web:placeholder-shown:text-foreground',
          errorMessage
            ? 'border-destructive focus:border-destructive'
            : 'border-border focus:border-foreground'
        )}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  )
}

export function FieldError({ message }: { message: string }): ReactElement {
  // Neither platform reads out a view just because its role is alert.
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message])
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon as={CircleAlert} color="destructive" size={16} />
      <Text variant="secondary" className="flex-1 text-destructive">
        {message}
      </Text>
    </View>
  )
}
