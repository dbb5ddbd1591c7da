import { PERMISSION_DISPLAY } from '@/components/permissions/permission-display'
import { ListCard, ListRow } from '@/components/ui/list-row'
import { ScreenHeader } from '@/components/ui/screen'
import { Switch } from '@/components/ui/switch'
import { setSettingsOpen, setStatus } from '@/dev/simulator/permissions'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { listApplicablePermissions } from '@/lib/permission-effects'
import { isPermitted } from '@/lib/permissions'
import type { ComponentProps, ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

/** Stands in for the app's page in the system settings. The app is in the background meanwhile. */
export function SystemSettings(): ReactElement {
  const { device } = useSimulator()
  const statuses = useStore(device.permissions.store)
  return (
    <View
      role="dialog"
      aria-label="System settings"
      aria-modal
      className="absolute inset-0 bg-muted pt-8">
      <ScreenHeader
        title="System settings"
        subtitle="Simulated. Go back to return to Clamour."
        onBack={() => setSettingsOpen(device, false)}
      />
      <ScrollView contentContainerClassName="p-4">
        <ListCard>
          {listApplicablePermissions(statuses).map((name) => (
            <SettingRow
              key={name}
              label={PERMISSION_DISPLAY[name].label}
              isOn={isPermitted(statuses[name])}
              onChange={(isOn) => setStatus(device, name, isOn ? 'granted' : 'blocked')}
            />
          ))}
          {isPermitted(statuses.locationWhenInUse) ? (
            <SettingRow
              label="Precise location"
              isOn={statuses.locationWhenInUse === 'granted'}
              onChange={(isOn) =>
                setStatus(device, 'locationWhenInUse', isOn ? 'granted' : 'approximate')
              }
            />
          ) : null}
        </ListCard>
      </ScrollView>
    </View>
  )
}

function SettingRow(props: ComponentProps<typeof Switch>): ReactElement {
  return (
    <ListRow title={props.label}>
      <Switch {...props} />
    </ListRow>
  )
}
