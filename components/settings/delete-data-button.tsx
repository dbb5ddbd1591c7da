import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/dialog'
import { useRuntime } from '@/hooks/use-runtime'
import type { Notice } from '@/lib/notices'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'

const CONFIRMATION_MESSAGE =
  'Every place, walk, picture, remark and setting will be removed from this phone. There is no backup, so this can’t be undone.'

const SUCCESS_NOTICE: Notice = { severity: 'info', title: 'All data deleted' }
const FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t delete everything',
  message: 'Free up some space, then try “Delete all data” in Settings again.',
}

export function DeleteDataButton(): ReactElement {
  const { lifecycle, notices, walk } = useRuntime()
  const isWalkActive = useStore(walk.store, (state) => state.activeWalk !== null)
  const [isConfirming, setIsConfirming] = useState(false)

  function deleteAllData(): void {
    setIsConfirming(false)
    lifecycle.deleteAllData().then(
      () => notices.showNotice(SUCCESS_NOTICE),
      () => notices.showNotice(FAILURE_NOTICE)
    )
  }

  return (
    <>
      <Button
        variant="outline"
        color="destructive"
        icon={Trash}
        label="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Delete all data?"
          message={`${isWalkActive ? 'Your walk in progress will stop. ' : ''}${CONFIRMATION_MESSAGE}`}
          confirmLabel="Delete everything"
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  )
}
