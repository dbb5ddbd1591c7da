import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import type { PlaceBlocker } from '@/hooks/use-place-blockers'
import { useRuntime } from '@/hooks/use-runtime'
import type { Runtime } from '@/lib/runtime'
import type { ReactElement } from 'react'
import { View } from 'react-native'

type NoticeKind = PlaceBlocker | 'alwaysDenied'

interface NoticeContent {
  title: string
  message: string
  action?: { label: string; run(runtime: Runtime): Promise<void> }
}

const requestLocation = ({ permissions }: Runtime): Promise<void> =>
  permissions.requestOrOpenSettings('locationWhenInUse')

const NOTICES: Record<NoticeKind, NoticeContent> = {
  monitoringOff: {
    title: 'Monitoring is off',
    message: 'Pearl won’t notice when you leave a place.',
    action: {
      label: 'Switch monitoring on',
      run: ({ settings }) => settings.updateSettings({ monitoring: true }),
    },
  },
  detectorOff: {
    title: 'Place exits are off in Settings',
    message: 'Pearl won’t speak up when you leave a place.',
    action: {
      label: 'Switch place exits on',
      run: ({ settings }) => settings.updateSettings({ placeExitOn: true }),
    },
  },
  locationDenied: {
    title: 'Places need your location',
    message: 'Without it Pearl can’t tell where you are or when you leave.',
    action: { label: 'Allow location', run: requestLocation },
  },
  locationApproximate: {
    title: 'Places need your precise location',
    message: 'An approximate one can be kilometres out, so Pearl can’t tell when you leave.',
    action: { label: 'Open settings', run: requestLocation },
  },
  locationDisabled: {
    title: 'Location is switched off',
    message: 'Switch it on in your phone’s settings, so that Pearl can tell where you are.',
  },
  alwaysDenied: {
    title: 'Only while Clamour is running',
    message: 'Allow location all the time, and Pearl keeps watch after your phone closes the app.',
    action: {
      label: 'Allow all the time',
      run: ({ permissions }) => permissions.requestOrOpenSettings('locationAlways'),
    },
  },
}

/** Says what stops or limits places, and offers the action that changes it. */
export function BlockerNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const runtime = useRuntime()
  const { title, message, action } = NOTICES[kind]
  const isWarning = kind !== 'alwaysDenied'
  return (
    <View
      className={`rounded-2xl border ${isWarning ? 'border-warning bg-warning' : 'border-border bg-card'}`}>
      <Banner
        severity={isWarning ? 'warning' : 'info'}
        title={title}
        message={message}
        className="border-0"
      />
      {action ? (
        <Button
          variant="outline"
          size="compact"
          label={action.label}
          onPress={() => void action.run(runtime)}
          className="mx-3 mb-3"
        />
      ) : null}
    </View>
  )
}
