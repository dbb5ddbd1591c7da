import { Banner } from '@/components/ui/banner'
import type { ButtonProps } from '@/components/ui/button'
import { usePermissionAction } from '@/hooks/use-permission-action'
import type { PlaceBlocker } from '@/hooks/use-place-blockers'
import { useSetting } from '@/hooks/use-setting'
import type { ReactElement } from 'react'

const NOTICE_TEXTS = {
  monitoringOff: {
    title: 'Monitoring is off',
    message: 'Pearl won’t notice when you leave a place.',
  },
  detectorOff: {
    title: 'Place exits are off in Settings',
    message: 'Pearl won’t speak up when you leave a place.',
  },
  locationDenied: {
    title: 'Places need your location',
    message: 'Without it Pearl can’t tell where you are or when you leave.',
  },
  locationApproximate: {
    title: 'Places need your precise location',
    message: 'An approximate one can be kilometres out, so Pearl can’t tell when you leave.',
  },
  locationDisabled: {
    title: 'Location is switched off',
    message: 'Switch it on in your phone’s settings, so that Pearl can tell where you are.',
  },
  alwaysDenied: {
    title: 'Only while Clamour is running',
    message: 'Allow location all the time, and Pearl keeps watch after your phone closes the app.',
  },
}

type NoticeKind = PlaceBlocker | 'alwaysDenied'

/** Says what stops or limits places, and offers the action that changes it. */
export function PlaceBlockerNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const [, setIsMonitoring] = useSetting('monitoring')
  const [, setIsDetectorOn] = useSetting('placeExitOn')
  const locationAction = usePermissionAction('locationWhenInUse', 'Allow location')
  const actions: Partial<Record<NoticeKind, ButtonProps>> = {
    monitoringOff: { label: 'Switch monitoring on', onPress: () => setIsMonitoring(true) },
    detectorOff: { label: 'Switch place exits on', onPress: () => setIsDetectorOn(true) },
    locationDenied: locationAction,
    locationApproximate: locationAction,
    alwaysDenied: usePermissionAction('locationAlways', 'Allow all the time'),
  }
  return (
    <Banner
      severity={kind === 'alwaysDenied' ? 'info' : 'warning'}
      action={actions[kind]}
      {...NOTICE_TEXTS[kind]}
    />
  )
}
