import { navigateBack } from '@/components/navigation/navigate-back'
import { DiscardGuard } from '@/components/places/discard-guard'
import { FormScrollView } from '@/components/places/form-scroll-view'
import { PlaceFields } from '@/components/places/place-fields'
import { Button } from '@/components/ui/button'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { FieldError } from '@/components/ui/text-field'
import type { PlaceDetails } from '@/db/places'
import { WRITE_FAILURE_NOTICE } from '@/lib/notices'
import { placeDetailsSchema } from '@/lib/places/schema'
import { valibotResolver } from '@hookform/resolvers/valibot'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { KeyboardAvoidingView, View } from 'react-native'

const SAVE_FAILURE_MESSAGE = `${WRITE_FAILURE_NOTICE.title}. ${WRITE_FAILURE_NOTICE.message}`

interface PlaceFormProps {
  title: string
  defaultValues: PlaceDetails
  /** Null while the place cannot be saved. The screen closes when it resolves. */
  onSave: ((details: PlaceDetails) => Promise<unknown>) | null
  renderPosition(radiusM: number): ReactNode
  headerAction?: ReactNode
  /** Closes the screen without asking about unsaved changes. */
  isDeleted?: boolean
}

export function PlaceForm({
  title,
  defaultValues,
  onSave,
  renderPosition,
  headerAction,
  isDeleted = false,
}: PlaceFormProps): ReactElement {
  const form = useForm<PlaceDetails>({
    defaultValues,
    mode: 'onChange',
    resolver: valibotResolver(placeDetailsSchema),
  })
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState
  const radiusM = useWatch({ control: form.control, name: 'radiusM' })
  const isFinished = isSubmitSuccessful || isDeleted
  const hasChanges = isDirty && !isFinished

  // An effect, because the guard must be released before the screen can close.
  useEffect(() => {
    if (isFinished) navigateBack('/places')
  }, [isFinished])

  const submitForm = form.handleSubmit((details) =>
    onSave?.(details).catch(() => form.setError('root', { message: SAVE_FAILURE_MESSAGE }))
  )

  return (
    <Screen hasBottomInset>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader title={title} onBack={() => navigateBack('/places')}>
          {headerAction}
        </ScreenHeader>
        <FormScrollView>
          {renderPosition(radiusM)}
          <PlaceFields form={form} />
        </FormScrollView>
        <View className="gap-2 px-4 pb-3 pt-2">
          {errors.root?.message ? <FieldError message={errors.root.message} /> : null}
          <Button
            label="Save"
            disabled={onSave === null}
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={() => void submitForm()}
          />
        </View>
      </KeyboardAvoidingView>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  )
}
