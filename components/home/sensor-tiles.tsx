import { LastShake } from '@/components/home/last-shake'
import { SensorTile, type TileDefinition, type TileValueProps } from '@/components/home/sensor-tile'
import { CompassTape, Sparkline } from '@/components/home/sparkline'
import { Measurement } from '@/components/ui/measurement'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import {
  formatHeading,
  formatInteger,
  formatSignedNumber,
  getCompassPoint,
} from '@/lib/utils/format'
import { formatAge, formatClockTime } from '@/lib/utils/format-time'
import { clampValue } from '@/lib/utils/numbers'
import { DAY_MS } from '@/lib/utils/time'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const MIN_COLUMN_WIDTH = 120
const MAX_COLUMN_COUNT = 3

const TILES: TileDefinition[] = [
  { name: 'relAltM', label: 'Altitude', TileValue: AltitudeValue },
  { name: 'pressureHpa', label: 'Pressure', TileValue: PressureValue },
  { name: 'headingDeg', label: 'Heading', TileValue: HeadingValue },
  { name: 'fieldUT', label: 'Magnetic field', TileValue: FieldValue },
  { name: 'stepsToday', label: 'Steps today', TileValue: StepsValue },
  { name: 'accelPeakG', label: 'Last shake', TileValue: LastShake },
]

export function SensorTiles(): ReactElement {
  const fittingCount = Math.floor(useViewport().textScaledWidth / MIN_COLUMN_WIDTH)
  const columnCount = clampValue(fittingCount, 1, MAX_COLUMN_COUNT)
  return (
    <View className="gap-2">
      {Array.from({ length: TILES.length / columnCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {TILES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map((tile) => (
            <SensorTile key={tile.name} {...tile} />
          ))}
        </View>
      ))}
    </View>
  )
}

function AltitudeValue({ value, history }: TileValueProps): ReactElement {
  const setAt = useStore(useRuntime().monitor.store, (state) => state.referenceSetAt)
  const referenceText = useCurrentTime((epochMs) => {
    if (setAt === null) return null
    const ageMs = epochMs - setAt
    return ageMs < DAY_MS ? `set at ${formatClockTime(setAt)}` : `set ${formatAge(ageMs)}`
  })
  return (
    <>
      <Measurement value={formatSignedNumber(value, 1)} unit="m" />
      <Sparkline values={history} minRange={5} />
      <Text variant="caption">{referenceText}</Text>
    </>
  )
}

function PressureValue({ value, history }: TileValueProps): ReactElement {
  return (
    <>
      <Measurement value={value.toFixed(1)} unit="hPa" />
      <Sparkline values={history} minRange={0.6} />
      <Text variant="caption">{describePressureTrend(value - (history.at(0) ?? value))}</Text>
    </>
  )
}

function HeadingValue({ value }: TileValueProps): ReactElement {
  const { abbreviation, name } = getCompassPoint(value)
  return (
    <>
      <Measurement value={formatHeading(value)} unit={abbreviation} />
      <CompassTape headingDeg={value} />
      <Text variant="caption">{name}</Text>
    </>
  )
}

function FieldValue({ value, history }: TileValueProps): ReactElement {
  return (
    <>
      <Measurement value={formatInteger(value)} unit="µT" />
      <Sparkline values={history} minRange={30} />
    </>
  )
}

function StepsValue({ value }: TileValueProps): ReactElement {
  const countedSince = useStore(useRuntime().monitor.store, (state) => state.stepsCountedSince)
  return (
    <>
      <Measurement value={formatInteger(value)} />
      <Text variant="caption">
        {`since ${countedSince === null ? 'midnight' : formatClockTime(countedSince)}`}
      </Text>
    </>
  )
}

function describePressureTrend(changeHpa: number): string {
  if (Math.abs(changeHpa) < 0.2) return 'steady'
  return changeHpa > 0 ? 'rising' : 'falling'
}
