import { Banner } from '@/components/ui/banner'
import type { ButtonProps } from '@/components/ui/button'
import { START_FAILURE_TEXTS } from '@/components/walk/start-failures'
import { usePermissionAction } from '@/hooks/use-permission-action'
import type { WalkStartFailure } from '@/lib/walk/types'
import { router } from 'expo-router'
import type { ReactElement } from 'react'

/** Says what prevents a walk, and offers the action that removes it. */
export function WalkBlockerNotice({ blocker }: { blocker: WalkStartFailure }): ReactElement {
  const locationAction = usePermissionAction('locationWhenInUse', 'Allow location')
  const actions: Partial<Record<WalkStartFailure, ButtonProps>> = {
    cameraDenied: usePermissionAction('camera', 'Allow camera'),
    locationDenied: locationAction,
    locationApproximate: locationAction,
    storageLow: { label: 'See your walks', onPress: () => router.navigate('/log?segment=walks') },
  }
  return <Banner severity="warning" action={actions[blocker]} {...START_FAILURE_TEXTS[blocker]} />
}
