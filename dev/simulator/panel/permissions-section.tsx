import { PERMISSION_DISPLAY } from '@/components/permissions/permission-display'
import { ButtonGrid, PanelButton, PanelSection, SelectRow } from '@/dev/simulator/panel/controls'
import { setAllStatuses, setStatus } from '@/dev/simulator/permissions'
import { useSimulator } from '@/dev/simulator/use-simulator'
import { listApplicablePermissions } from '@/lib/permission-effects'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const STATUSES = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
  { value: 'blocked', label: 'Blocked' },
] as const
const LOCATION_STATUSES = [...STATUSES, { value: 'approximate', label: 'Approximate' }] as const

const PRESETS = [
  { label: 'Allow all', status: 'granted' },
  { label: 'Forget all', status: 'undetermined' },
] as const

export function PermissionsSection(): ReactElement {
  const { device } = useSimulator()
  const statuses = useStore(device.permissions.store)

  /** The app rereads its permissions when it returns to the foreground. */
  function notifyApp(): void {
    if (device.system.store.getState().isForeground) device.system.cycleForeground()
  }

  return (
    <PanelSection title="Permissions" icon={ShieldCheck}>
      {listApplicablePermissions(statuses).map((name) => (
        <SelectRow
          key={name}
          label={`${PERMISSION_DISPLAY[name].label} permission`}
          options={name === 'locationWhenInUse' ? LOCATION_STATUSES : STATUSES}
          value={statuses[name]}
          onChange={(status) => {
            setStatus(device, name, status)
            notifyApp()
          }}
        />
      ))}
      <ButtonGrid>
        {PRESETS.map(({ label, status }) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => {
              setAllStatuses(device, status)
              notifyApp()
            }}
          />
        ))}
      </ButtonGrid>
    </PanelSection>
  )
}
