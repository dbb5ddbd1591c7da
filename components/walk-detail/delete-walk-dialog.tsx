import { ConfirmDialog } from '@/components/ui/dialog'
import type { WalkSummary } from '@/db/walk-sessions'
import { useRuntime } from '@/hooks/use-runtime'
import type { Notice } from '@/lib/notices'
import { formatCount } from '@/lib/utils/format'
import { formatWalkTitle } from '@/lib/walk-display/format'
import type { ReactElement } from 'react'

const FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t delete the walk',
  message: 'Try again in a moment.',
}

interface DeleteWalkDialogProps {
  summary: WalkSummary
  /** Called as the deletion starts, so that a screen showing the walk can close first. */
  onConfirm(): void
  onCancel(): void
}

export function DeleteWalkDialog({
  summary,
  onConfirm,
  onCancel,
}: DeleteWalkDialogProps): ReactElement {
  const { walk, notices } = useRuntime()
  const imagesText =
    summary.frameCount > 0 ? ` and its ${formatCount(summary.frameCount, 'image')}` : ''

  function deleteWalk(): void {
    onConfirm()
    walk.deleteWalk(summary.id).catch(() => notices.showNotice(FAILURE_NOTICE))
  }

  return (
    <ConfirmDialog
      title="Delete this walk?"
      message={`“${formatWalkTitle(summary.startedAt)}”${imagesText} will be deleted from this phone. This can’t be undone.`}
      confirmLabel="Delete walk"
      onConfirm={deleteWalk}
      onCancel={onCancel}
    />
  )
}
