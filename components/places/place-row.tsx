import { RadarGlyph } from '@/components/places/radar-glyph'
import { Badge } from '@/components/ui/badge'
import { Icon } from '@/components/ui/icon'
import { SwipeableRow } from '@/components/ui/swipeable-row'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import type { Place } from '@/db/places'
import type { Coordinates } from '@/lib/device/location'
import { computeDisplacement } from '@/lib/location/geodesy'
import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const BADGES = {
  inside: <Badge label="Here" tone="success" />,
  outside: <Badge label="Away" />,
  unknown: null,
}

interface PlaceRowProps {
  place: Place
  position: Coordinates | null
  /** False while detection is off and `place.insideState` is therefore out of date. */
  isMonitored: boolean
  onDelete(): void
}

export function PlaceRow({ place, position, isMonitored, onDelete }: PlaceRowProps): ReactElement {
  const { id, name, radiusM, reminderText } = place
  const insideState = isMonitored ? place.insideState : 'unknown'
  const { hasLargeText } = useViewport()
  return (
    <SwipeableRow
      itemId={id}
      testID="place-row"
      onPress={() => router.navigate(`/place/${id}`)}
      onDelete={onDelete}>
      {hasLargeText ? null : (
        <View className="-m-1">
          <RadarGlyph
            radiusM={radiusM}
            offset={position && isMonitored ? computeDisplacement(place, position) : null}
            isInside={insideState === 'inside'}
          />
        </View>
      )}
      <View className={`flex-1 gap-2 ${hasLargeText ? 'items-start' : 'flex-row items-center'}`}>
        <View className={hasLargeText ? 'self-stretch' : 'flex-1'}>
          <Text variant="label">{name}</Text>
          <Text variant="secondary" numberOfLines={2}>
            {reminderText === '' ? `${radiusM} m` : `${radiusM} m · ${reminderText}`}
          </Text>
        </View>
        {BADGES[insideState]}
      </View>
      <Icon as={ChevronRight} color="muted-foreground" size={18} />
    </SwipeableRow>
  )
}
