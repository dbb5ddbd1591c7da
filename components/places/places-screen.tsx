import { PlaceBlockerNotice } from '@/components/places/blocker-notice'
import { PlaceList } from '@/components/places/place-list'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { useLocationBlocker } from '@/hooks/use-place-blockers'
import { useRuntime } from '@/hooks/use-runtime'
import { router } from 'expo-router'
import MapPin from 'lucide-react-native/icons/map-pin'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function PlacesScreen(): ReactElement {
  const places = useStore(useRuntime().places.store, (state) => state.places)
  return (
    <Screen>
      <ScreenHeader title="Places" />
      {places.length > 0 ? <PlaceList places={places} /> : <EmptyPlaceList />}
      <Button
        icon={Plus}
        label="Add where I am"
        onPress={() => router.navigate('/place/new')}
        className="mx-4 mb-3 mt-2"
      />
    </Screen>
  )
}

function EmptyPlaceList(): ReactElement {
  const blocker = useLocationBlocker()
  return (
    <EmptyState
      header={blocker ? <PlaceBlockerNotice kind={blocker} /> : null}
      icon={MapPin}
      title="No places yet — add where you are"
      message="Pearl speaks up when you leave a place, and can remind you what to take. Places stay on this phone."
    />
  )
}
