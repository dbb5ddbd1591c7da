import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import type { Reading, ReadingName, ReadingStatus } from '@/lib/monitoring/types'
import { useSyncExternalStore, type ComponentType, type ReactElement } from 'react'

const STATUS_TEXTS: Record<ReadingStatus, string> = {
  // Only the last shake is live without a value.
  live: 'None so far',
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

/** Subscribes to its own reading alone, and only while `isVisible`. */
export function SensorTile({
  name,
  label,
  TileValue,
  isVisible,
}: TileDefinition & { isVisible: boolean }): ReactElement {
  const { store } = useRuntime().monitor
  const { status, value, history } = useSyncExternalStore(
    isVisible ? store.subscribe : skipSubscription,
    () => store.getState()[name]
  )
  const needsLocation = status === 'noPermission' && name === 'headingDeg'
  return (
    <Card accessible testID={`tile-${name}`} className="min-h-[88px] flex-1 gap-0.5 p-2.5 pr-2">
      <Text variant="caption">{label}</Text>
      {value === null ? (
        <Text className="mt-1 font-sans-medium text-xs">
          {needsLocation ? 'Needs location access' : STATUS_TEXTS[status]}
        </Text>
      ) : (
        <TileValue value={value} history={history} />
      )}
    </Card>
  )
}

function skipSubscription(): () => void {
  return () => undefined
}
