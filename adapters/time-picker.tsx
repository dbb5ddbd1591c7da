import type { TimePickerProps } from '@/lib/device/views'
import { formatMinuteOfDay } from '@/lib/utils/format-time'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import type { ReactElement } from 'react'
import { Platform, Pressable, StyleSheet, Text } from 'react-native'

/** iOS has an inline control with its own popover. Android has only a dialog, so a button opens it. */
export function TimePicker(props: TimePickerProps): ReactElement {
  const { label, minuteOfDay, textColor, accentColor, onChange } = props
  const pickerOptions = {
    mode: 'time' as const,
    // A fixed date without a daylight-saving change, so that every time of day exists.
    value: new Date(2024, 0, 15, 0, minuteOfDay),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(date.getHours() * 60 + date.getMinutes()),
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accessibilityLabel={label}
        accentColor={accentColor}
      />
    )
  }
  const timeText = formatMinuteOfDay(minuteOfDay)
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${timeText}`}
      android_ripple={{ foreground: true, borderless: false }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerOptions, is24Hour: true })}
      style={[styles.button, { borderColor: accentColor }]}>
      <Text maxFontSizeMultiplier={2} style={[styles.time, { color: textColor }]}>
        {timeText}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: 44,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 12,
    overflow: 'hidden',
  },
  time: { fontSize: 17, fontVariant: ['tabular-nums'] },
})
