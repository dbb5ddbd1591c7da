import { navigateBack } from '@/components/navigation/navigate-back'
import { DeletePlaceDialog } from '@/components/places/delete-place-dialog'
import { PlaceForm } from '@/components/places/place-form'
import { PositionCard } from '@/components/places/position-card'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import type { Place } from '@/db/places'
import { useCurrentFix } from '@/hooks/use-current-fix'
import { useRuntime } from '@/hooks/use-runtime'
import type { Coordinates } from '@/lib/device/location'
import { computeDistanceM } from '@/lib/location/geodesy'
import { formatCoordinates, formatDistance } from '@/lib/walk-display/format'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'

export function EditPlaceScreen({ placeId }: { placeId: string }): ReactElement {
  const { places } = useRuntime()
  const storedPlace = useStore(places.store, (state) =>
    state.places.find(({ id }) => id === placeId)
  )
  // The place as it was opened stays on screen while a deletion closes it.
  const [place] = useState(storedPlace)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  if (!place) return <MissingPlaceScreen />
  const { name, radiusM, reminderText } = place
  return (
    <>
      <PlaceForm
        title="Edit place"
        defaultValues={{ name, radiusM, reminderText }}
        isDeleted={!storedPlace}
        onSave={(details) => places.editPlace(placeId, details)}
        renderPosition={(draftRadiusM) => (
          <PlacePosition place={{ ...place, radiusM: draftRadiusM }} />
        )}
        headerAction={
          <IconButton
            icon={Trash}
            label="Delete place"
            onPress={() => setIsConfirmingDeletion(true)}
            className="-mr-2.5"
          />
        }
      />
      {isConfirmingDeletion ? (
        <DeletePlaceDialog place={place} onClose={() => setIsConfirmingDeletion(false)} />
      ) : null}
    </>
  )
}

function PlacePosition({ place }: { place: Place }): ReactElement {
  const fix = useCurrentFix()
  return (
    <PositionCard
      center={place}
      radiusM={place.radiusM}
      fix={fix}
      title={describePosition(place, fix)}
      message={`Centred on ${formatCoordinates(place)}`}
    />
  )
}

function describePosition(place: Place, position: Coordinates | null): string {
  if (!position) return 'Your position isn’t known just now'
  const distanceM = computeDistanceM(place, position)
  if (distanceM <= place.radiusM) return 'You’re here'
  const { value, unit } = formatDistance(distanceM)
  return `You’re ${value} ${unit} from the centre`
}

function MissingPlaceScreen(): ReactElement {
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={MapPinOff}
        title="This place isn’t here"
        message="It may have been deleted.">
        <Button variant="outline" label="Back to Places" onPress={() => navigateBack('/places')} />
      </EmptyState>
    </Screen>
  )
}
