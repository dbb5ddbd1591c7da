import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { START_FAILURE_TEXTS } from '@/components/walk/start-failures'
import { useRuntime } from '@/hooks/use-runtime'
import type { PermissionName } from '@/lib/device/permissions'
import { shouldOpenSettings } from '@/lib/permissions'
import type { WalkStartFailure } from '@/lib/walk/types'
import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const ACTION_PROPS = { variant: 'outline', size: 'compact', className: 'mx-3 mb-3' } as const

/** Says what prevents a walk, and offers the action that removes it. */
export function StartPrompt({ blocker }: { blocker: WalkStartFailure }): ReactElement {
  const { title, message } = START_FAILURE_TEXTS[blocker]
  return (
    <View className="rounded-2xl bg-warning">
      <Banner severity="warning" title={title} message={message} />
      {blocker === 'cameraDenied' ? <PermissionButton name="camera" label="Allow camera" /> : null}
      {blocker === 'locationDenied' || blocker === 'locationApproximate' ? (
        <PermissionButton name="locationWhenInUse" label="Allow location" />
      ) : null}
      {blocker === 'storageLow' ? (
        <Button
          label="See your walks"
          onPress={() => router.navigate('/log?segment=walks')}
          {...ACTION_PROPS}
        />
      ) : null}
    </View>
  )
}

function PermissionButton({ name, label }: { name: PermissionName; label: string }): ReactElement {
  const { permissions } = useRuntime()
  const opensSettings = useStore(permissions.store, (statuses) =>
    shouldOpenSettings(statuses, name)
  )
  const request = useMutation({ mutationFn: () => permissions.requestOrOpenSettings(name) })
  return (
    <Button
      label={opensSettings ? 'Open settings' : label}
      onPress={() => request.mutate()}
      {...ACTION_PROPS}
    />
  )
}
