import { PermissionRow } from '@/components/permissions/permission-row'
import { SettingsPage } from '@/components/settings/settings-page'
import { Button } from '@/components/ui/button'
import { ListCard } from '@/components/ui/list-row'
import { useRuntime } from '@/hooks/use-runtime'
import { listApplicablePermissions } from '@/lib/permission-effects'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function PermissionsScreen(): ReactElement {
  const { permissions } = useRuntime()
  const statuses = useStore(permissions.store)
  return (
    <SettingsPage
      title="Permissions"
      introduction="Every one is optional. You can take one back in your phone’s settings.">
      <ListCard>
        {listApplicablePermissions(statuses).map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListCard>
      <Button
        variant="outline"
        label="Open system settings"
        onPress={() => void permissions.openSystemSettings()}
      />
    </SettingsPage>
  )
}
