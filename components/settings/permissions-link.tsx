import { LinkRow } from '@/components/settings/link-row'
import { useRuntime } from '@/hooks/use-runtime'
import { listApplicablePermissions, listMissingPermissions } from '@/lib/permission-effects'
import { router } from 'expo-router'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function PermissionsLink(): ReactElement {
  const statuses = useStore(useRuntime().permissions.store)
  const totalCount = listApplicablePermissions(statuses).length
  const grantedCount = totalCount - listMissingPermissions(statuses).length
  return (
    <LinkRow
      icon={ShieldCheck}
      title="Permissions"
      description={
        grantedCount === totalCount ? 'All allowed' : `${grantedCount} of ${totalCount} allowed`
      }
      onPress={() => router.navigate('/settings/permissions')}
    />
  )
}
