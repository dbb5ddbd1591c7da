import { ConfirmDialog } from '@/components/ui/dialog'
import type { Place } from '@/db/places'
import { useRuntime } from '@/hooks/use-runtime'
import { WRITE_FAILURE_NOTICE } from '@/lib/notices'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'

interface DeletePlaceDialogProps {
  place: Place
  onClose(): void
}

export function DeletePlaceDialog({ place, onClose }: DeletePlaceDialogProps): ReactElement {
  const { places, notices } = useRuntime()
  const deletion = useMutation({
    mutationFn: () => places.removePlace(place.id),
    onError: () =>
      notices.showNotice({ ...WRITE_FAILURE_NOTICE, title: 'Couldn’t delete that place' }),
    onSettled: onClose,
  })
  return (
    <ConfirmDialog
      title={`Delete ${place.name}?`}
      message="Pearl will no longer speak up when you leave it. Her past remarks stay in the log."
      confirmLabel="Delete place"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    />
  )
}
