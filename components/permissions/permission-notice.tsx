import { FOREGROUND_ONLY_MESSAGE } from '@/components/permissions/permission-display'
import { PermissionRow } from '@/components/permissions/permission-row'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { ListCard } from '@/components/ui/list-row'
import { useViewport } from '@/components/ui/viewport'
import { useRuntime } from '@/hooks/use-runtime'
import {
  isMonitoringForegroundOnly,
  listDisabledFeatures,
  listMissingPermissions,
} from '@/lib/permission-effects'
import type { PermissionStatuses } from '@/lib/permissions'
import { capitalizeFirstLetter, formatCount, formatList } from '@/lib/utils/format'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactElement } from 'react'
import { Pressable } from 'react-native'
import { useStore } from 'zustand'

export function PermissionNotice(): ReactElement | null {
  const statuses = useStore(useRuntime().permissions.store)
  return listMissingPermissions(statuses).length > 0 ? <Notice statuses={statuses} /> : null
}

function Notice({ statuses }: { statuses: PermissionStatuses }): ReactElement {
  const { platform } = useRuntime().services.system
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const { hasLargeText } = useViewport()
  const features = listDisabledFeatures(statuses)
  const title = `${formatCount(features.length, 'feature')} ${features.length === 1 ? 'is' : 'are'} off`
  const featureList = `${capitalizeFirstLetter(formatList(features))}.`
  const message = isMonitoringForegroundOnly(statuses, platform)
    ? `${featureList} ${FOREGROUND_ONLY_MESSAGE}`
    : featureList

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}. ${message} Review permissions`}
        onPress={() => setIsDialogOpen(true)}
        className="active:opacity-70">
        <Banner
          severity="warning"
          title={title}
          // With large text the list would fill the screen, so only the dialog gives it.
          message={hasLargeText ? undefined : message}
          className="min-h-11 pr-1.5">
          <Icon as={ChevronRight} color="warning-foreground" />
        </Banner>
      </Pressable>
      {isDialogOpen ? (
        <Dialog
          title="Pearl needs permission"
          onDismiss={() => setIsDialogOpen(false)}
          actions={
            <Button variant="outline" label="Done" onPress={() => setIsDialogOpen(false)} />
          }>
          <ListCard className="border-0 p-0">
            {listMissingPermissions(statuses).map((name) => (
              <PermissionRow key={name} name={name} />
            ))}
          </ListCard>
        </Dialog>
      ) : null}
    </>
  )
}
