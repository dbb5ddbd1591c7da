import { LastShake } from '@/components/home/last-shake'
import { Card } from '@/components/ui/card'
import { Measurement } from '@/components/ui/measurement'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { useVisibleStore } from '@/hooks/use-visible-store'
import type { Reading, ReadingName, ReadingStatus } from '@/lib/monitoring/types'
import type { ComponentType, ReactElement } from 'react'

const STATUS_TEXTS: Record<Exclude<ReadingStatus, 'live'>, string> = {
  waiting: 'Waiting for a reading…',
  stale: 'No recent reading',
  off: 'Monitoring is off',
  unavailable: 'Not available on this device',
  noPermission: 'Needs motion access',
}

export interface TileValueProps extends Pick<Reading, 'history'> {
  value: number
}

export interface TileDefinition {
  name: ReadingName
  label: string
  TileValue: ComponentType<TileValueProps>
}

export function SensorTile({ name, label, TileValue }: TileDefinition): ReactElement {
  const { store } = useRuntime().monitor
  const { status, value, history } = useVisibleStore(store, (state) => state[name])
  const needsLocation = status === 'noPermission' && name === 'headingDeg'
  return (
    <Card accessible testID={`tile-${name}`} className="min-h-[88px] flex-1 gap-0.5 p-2.5 pr-2">
      <Text variant="caption">{label}</Text>
      {value === null ? null : <TileValue value={value} history={history} />}
      {/* Only the last shake is live without a value. */}
      {value === null && status === 'live' ? <LastShake /> : null}
      {value === null && status !== 'live' ? (
        <>
          <Measurement value="–" />
          <Text variant="caption">
            {needsLocation ? 'Needs location access' : STATUS_TEXTS[status]}
          </Text>
        </>
      ) : null}
    </Card>
  )
}
