import {
  FOREGROUND_ONLY_MESSAGE,
  PERMISSION_DISPLAY,
} from '@/components/permissions/permission-display'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { ListRow } from '@/components/ui/list-row'
import { useViewport } from '@/components/ui/viewport'
import { useRuntime } from '@/hooks/use-runtime'
import type { PermissionName } from '@/lib/device/permissions'
import type { SystemService } from '@/lib/device/system'
import { isMonitoringForegroundOnly } from '@/lib/permission-effects'
import { shouldOpenSettings, type PermissionStatuses } from '@/lib/permissions'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const MIN_WIDTH_FOR_ICON = 350

export function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const { permissions, services } = useRuntime()
  const statuses = useStore(permissions.store)
  const { textScaledWidth, hasLargeText } = useViewport()
  const request = useMutation({ mutationFn: () => permissions.requestOrOpenSettings(name) })
  const { label, icon } = PERMISSION_DISPLAY[name]
  const opensSettings = shouldOpenSettings(statuses, name)

  const control =
    statuses[name] === 'granted' ? (
      <Badge label="Allowed" tone="success" />
    ) : (
      <Button
        variant="muted"
        size="compact"
        label={opensSettings ? 'Settings' : 'Allow'}
        aria-label={`${opensSettings ? 'Open settings for' : 'Allow'} ${label.toLowerCase()}`}
        disabled={request.isPending}
        onPress={() => request.mutate()}
      />
    )
  return (
    <View>
      <ListRow
        icon={textScaledWidth < MIN_WIDTH_FOR_ICON ? undefined : icon}
        title={label}
        description={describePermission(name, statuses, services.system.platform)}>
        {hasLargeText ? null : control}
      </ListRow>
      {hasLargeText ? <View className="items-start pb-3">{control}</View> : null}
    </View>
  )
}

function describePermission(
  name: PermissionName,
  statuses: PermissionStatuses,
  platform: SystemService['platform']
): string {
  const { purpose, consequence } = PERMISSION_DISPLAY[name]
  if (statuses[name] === 'granted') return purpose
  if (statuses[name] === 'approximate') return 'Place exits and walks need precise location.'
  return name === 'locationWhenInUse' && isMonitoringForegroundOnly(statuses, platform)
    ? `${consequence} ${FOREGROUND_ONLY_MESSAGE}`
    : consequence
}
