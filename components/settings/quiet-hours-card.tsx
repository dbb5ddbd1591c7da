import { SettingCard } from '@/components/settings/setting-card'
import { Badge } from '@/components/ui/badge'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { FieldError } from '@/components/ui/text-field'
import { usePalette } from '@/components/ui/theme'
import { useDeviceViews } from '@/hooks/use-device-views'
import { useIsInQuietHours } from '@/hooks/use-is-in-quiet-hours'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { quietHoursSchema, type QuietHours } from '@/lib/settings'
import { formatMinuteOfDay } from '@/lib/utils/format-time'
import { valibotResolver } from '@hookform/resolvers/valibot'
import Moon from 'lucide-react-native/icons/moon'
import type { ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { View } from 'react-native'

const FIELDS = [
  { name: 'quietStart', title: 'From', label: 'Quiet hours start' },
  { name: 'quietEnd', title: 'Until', label: 'Quiet hours end' },
] as const

export function QuietHoursCard(): ReactElement {
  const { settings } = useRuntime()
  const [quietStart] = useSetting('quietStart')
  const [quietEnd] = useSetting('quietEnd')
  const isOn = quietStart !== null && quietEnd !== null

  function toggleQuietHours(): void {
    void settings.setQuietHours(isOn ? null : settings.store.getState().preferredQuietHours)
  }

  return (
    <SettingCard
      icon={Moon}
      title="Quiet hours"
      control={<Switch label="Quiet hours" isOn={isOn} onChange={toggleQuietHours} />}>
      {isOn ? <QuietHoursForm quietStart={quietStart} quietEnd={quietEnd} /> : null}
      <Text variant="caption">
        Remarks are logged but not spoken, answers and walking warnings included.
      </Text>
    </SettingCard>
  )
}

/** Stores each valid change at once. An invalid one stays in the form with its message. */
function QuietHoursForm(storedHours: QuietHours): ReactElement {
  const { settings } = useRuntime()
  const { TimePicker } = useDeviceViews()
  const palette = usePalette()
  const isActive = useIsInQuietHours()
  const { control, handleSubmit, formState } = useForm({
    values: storedHours,
    resolver: valibotResolver(quietHoursSchema),
  })
  const submitForm = handleSubmit((hours) => void settings.setQuietHours(hours))
  const errorMessage = formState.errors.quietEnd?.message

  return (
    <>
      {FIELDS.map(({ name, title, label }) => (
        <View key={name} className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text>{title}</Text>
          <Controller
            control={control}
            name={name}
            render={({ field }) => (
              <TimePicker
                label={label}
                minuteOfDay={field.value}
                textColor={palette.foreground}
                accentColor={palette.primary}
                onChange={(minuteOfDay) => {
                  field.onChange(minuteOfDay)
                  void submitForm()
                }}
              />
            )}
          />
        </View>
      ))}
      {errorMessage ? (
        <FieldError
          message={`${errorMessage} For now they stay ${formatQuietHours(storedHours)}.`}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="secondary" className="shrink text-foreground">
            {`Every day, ${formatQuietHours(storedHours)}`}
          </Text>
          {isActive ? <Badge label="Quiet now" tone="success" /> : null}
        </View>
      )}
    </>
  )
}

function formatQuietHours({ quietStart, quietEnd }: QuietHours): string {
  const suffix = quietEnd < quietStart ? ' the next day' : ''
  return `${formatMinuteOfDay(quietStart)} to ${formatMinuteOfDay(quietEnd)}${suffix}`
}
