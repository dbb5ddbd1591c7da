import { PlaceBlockerNotice } from '@/components/places/blocker-notice'
import { DeletePlaceDialog } from '@/components/places/delete-place-dialog'
import { PlaceRow } from '@/components/places/place-row'
import { Text } from '@/components/ui/text'
import type { Place } from '@/db/places'
import { useCurrentFix } from '@/hooks/use-current-fix'
import { useExitBlocker } from '@/hooks/use-place-blockers'
import { useRuntime } from '@/hooks/use-runtime'
import { isPermitted } from '@/lib/permissions'
import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function PlaceList({ places }: { places: readonly Place[] }): ReactElement {
  const { permissions } = useRuntime()
  const blocker = useExitBlocker()
  const hasAlways = useStore(permissions.store, (statuses) => isPermitted(statuses.locationAlways))
  const noticeKind = blocker ?? (hasAlways ? null : 'alwaysDenied')
  const position = useCurrentFix()
  const [placeToDelete, setPlaceToDelete] = useState<Place | null>(null)
  return (
    <>
      <FlashList
        data={places}
        keyExtractor={(place) => place.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            <Text className="text-muted-foreground">
              Pearl speaks up when you leave one of these.
            </Text>
            {noticeKind ? <PlaceBlockerNotice kind={noticeKind} /> : null}
          </View>
        }
        renderItem={({ item: place }) => (
          <View className="px-4 pb-3">
            <PlaceRow
              place={place}
              position={position}
              isMonitored={blocker === null}
              onDelete={() => setPlaceToDelete(place)}
            />
          </View>
        )}
      />
      {placeToDelete ? (
        <DeletePlaceDialog place={placeToDelete} onClose={() => setPlaceToDelete(null)} />
      ) : null}
    </>
  )
}
