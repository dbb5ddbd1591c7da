import { RadarDiagram } from '@/components/places/radar-diagram'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { Coordinates, LocationFix } from '@/lib/device/location'
import { computeDisplacement } from '@/lib/location/geodesy'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

interface PositionCardProps {
  center: Coordinates | null
  radiusM: number
  fix: LocationFix | null
  title: string
  message: string
  /** A control or indicator at the trailing edge. */
  children?: ReactNode
}

export function PositionCard({
  center,
  radiusM,
  fix,
  title,
  message,
  children,
}: PositionCardProps): ReactElement {
  const position = center &&
    fix && { ...computeDisplacement(center, fix), accuracyM: fix.accuracyM }
  return (
    <Card className="gap-3">
      <View className="overflow-hidden rounded-[10px] bg-background">
        <RadarDiagram radiusM={radiusM} position={position} />
      </View>
      <View className="min-h-11 flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View aria-live="polite" className="grow basis-36">
          <Text variant="label">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  )
}
