import { EditPlaceScreen } from '@/components/places/edit-place-screen'
import { NewPlaceScreen } from '@/components/places/new-place-screen'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

export default function PlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return id === 'new' ? <NewPlaceScreen /> : <EditPlaceScreen key={id} placeId={id} />
}
