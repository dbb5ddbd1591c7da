import { PlaceBlockerNotice } from '@/components/places/blocker-notice'
import { PlaceForm } from '@/components/places/place-form'
import { PositionCard } from '@/components/places/position-card'
import { Button, IconButton } from '@/components/ui/button'
import { usePalette } from '@/components/ui/theme'
import { usePlaceCenter, type PlaceCenterSearch } from '@/hooks/use-place-center'
import { useRuntime } from '@/hooks/use-runtime'
import { DEFAULT_PLACE_DETAILS } from '@/lib/places/schema'
import { formatInteger } from '@/lib/utils/format'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

export function NewPlaceScreen(): ReactElement {
  const { places } = useRuntime()
  const search = usePlaceCenter()
  const { center, blocker } = search
  return (
    <PlaceForm
      title="New place"
      defaultValues={DEFAULT_PLACE_DETAILS}
      onSave={center ? (details) => places.addPlace(details, center) : null}
      renderPosition={(radiusM) =>
        blocker && !center ? (
          <PlaceBlockerNotice kind={blocker} />
        ) : (
          <PositionCard center={center} fix={center} radiusM={radiusM} {...describeSearch(search)}>
            <SearchControl search={search} />
          </PositionCard>
        )
      }
    />
  )
}

function SearchControl({ search }: { search: PlaceCenterSearch }): ReactElement {
  const { isSearching, center, restartSearch } = search
  const palette = usePalette()
  if (isSearching) {
    return <ActivityIndicator aria-label="Locating" color={palette.success} className="size-11" />
  }
  return center ? (
    <IconButton
      variant="muted"
      icon={LocateFixed}
      label="Locate me again"
      onPress={restartSearch}
    />
  ) : (
    <Button variant="muted" size="compact" label="Try again" onPress={restartSearch} />
  )
}

function describeSearch({ bestFix, center, isSearching }: PlaceCenterSearch): {
  title: string
  message: string
} {
  const accuracyText = bestFix && `Accurate to about ${formatInteger(bestFix.accuracyM)} m`
  if (center) {
    const progressText = isSearching ? ' so far. You can save now.' : '.'
    return { title: 'Found you', message: `${accuracyText}${progressText}` }
  }
  if (isSearching) {
    const message = accuracyText ? `${accuracyText} so far.` : 'This can take a few seconds.'
    return { title: 'Finding where you are…', message }
  }
  return {
    title: bestFix ? 'The signal is too weak here' : 'Couldn’t find where you are',
    message: 'Move outside or near a window, then try again.',
  }
}
