import { Card, Separator } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCurrentTime } from '@/hooks/use-current-time'
import { useRuntime } from '@/hooks/use-runtime'
import { capitalizeFirstLetter } from '@/lib/utils/format'
import { formatAge } from '@/lib/utils/format-time'
import { summarizeLink } from '@/lib/watch/link-summary'
import Watch from 'lucide-react-native/icons/watch'
import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

export function WatchStatusCard(): ReactElement {
  const { watch, services } = useRuntime()
  const link = useStore(watch.store)
  const { isSupported } = services.watchBridge
  const { title, message } = summarizeLink(link, isSupported)

  useEffect(() => watch.refreshConnection(), [watch])

  return (
    <Card testID="watch-status" className="gap-3">
      <View className="flex-row gap-3">
        <IconTile as={Watch} color={link.watchDetectors.length > 0 ? 'success' : 'foreground'} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      {isSupported ? (
        <>
          <Separator />
          <View className="flex-row flex-wrap justify-between gap-x-4 gap-y-2">
            <BooleanField label="Paired" value={link.isPaired} />
            <BooleanField label="Reachable" value={link.isReachable} />
            <BooleanField label="Worn" value={link.isPaired ? link.isWorn : false} />
            {link.lastSeenAt === null ? (
              <StatusField label="Last seen" text="Never" />
            ) : (
              <LastSeenField lastSeenAt={link.lastSeenAt} />
            )}
          </View>
        </>
      ) : null}
    </Card>
  )
}

function BooleanField({ label, value }: { label: string; value: boolean | null }): ReactElement {
  if (value === null) return <StatusField label={label} text="Unknown" />
  return <StatusField label={label} text={value ? 'Yes' : 'No'} isHighlighted={value} />
}

function LastSeenField({ lastSeenAt }: { lastSeenAt: number }): ReactElement {
  const ageText = useCurrentTime((epochMs) => formatAge(epochMs - lastSeenAt))
  return <StatusField label="Last seen" text={capitalizeFirstLetter(ageText)} />
}

interface StatusFieldProps {
  label: string
  text: string
  isHighlighted?: boolean
}

function StatusField({ label, text, isHighlighted = false }: StatusFieldProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} className="gap-0.5">
      <Text variant="caption">{label}</Text>
      <Text className={`font-sans-medium text-sm ${isHighlighted ? 'text-success' : ''}`}>
        {text}
      </Text>
    </View>
  )
}
