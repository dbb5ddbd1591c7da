import { Card } from '@/components/ui/card'
import { SliderField } from '@/components/ui/slider-field'
import { Text } from '@/components/ui/text'
import { TextField, type TextFieldProps } from '@/components/ui/text-field'
import type { PlaceDetails } from '@/db/places'
import { EXIT_MARGIN_M } from '@/lib/detectors/place-exit'
import { MAX_NAME_LENGTH, MAX_REMINDER_LENGTH, RADIUS_RANGE_M } from '@/lib/places/schema'
import { countCharacters } from '@/lib/utils/characters'
import type { ReactElement } from 'react'
import { useController, type Control, type UseFormReturn } from 'react-hook-form'

const MAX_LENGTHS = { name: MAX_NAME_LENGTH, reminderText: MAX_REMINDER_LENGTH }

export function PlaceFields({ form }: { form: UseFormReturn<PlaceDetails> }): ReactElement {
  const { control, setFocus } = form
  const { field: radiusField } = useController({ control, name: 'radiusM' })
  return (
    <>
      <CountedTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Home, Office, Allotment…"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('reminderText')}
      />
      <CountedTextField
        control={control}
        name="reminderText"
        label="Reminder (optional)"
        placeholder="keys, wallet, umbrella…"
        hint="Pearl reads this out as you leave."
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <Card>
        <SliderField
          label="Radius"
          value={radiusField.value}
          range={RADIUS_RANGE_M}
          formatValue={(radiusM) => `${radiusM} m`}
          onChange={radiusField.onChange}
        />
        <Text variant="caption">{`Pearl speaks up about ${EXIT_MARGIN_M} m beyond the circle.`}</Text>
      </Card>
    </>
  )
}

interface CountedTextFieldProps extends TextFieldProps {
  control: Control<PlaceDetails>
  name: keyof typeof MAX_LENGTHS
}

/** Sets no `maxLength`, which would cut pasted text and count an emoji twice. */
function CountedTextField({ control, name, ...props }: CountedTextFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoComplete="off"
      annotation={`${countCharacters(value)}/${MAX_LENGTHS[name]}`}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  )
}
