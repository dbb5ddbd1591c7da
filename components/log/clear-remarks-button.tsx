import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/dialog'
import { useLatestRemarks } from '@/hooks/use-latest-remarks'
import { useRuntime } from '@/hooks/use-runtime'
import type { Notice } from '@/lib/notices'
import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'

const FAILURE_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t clear the remarks',
  message: 'They’re all still here. Try again in a moment.',
}

export function ClearRemarksButton(): ReactElement | null {
  const { remarks, notices } = useRuntime()
  const [isConfirming, setIsConfirming] = useState(false)
  const hasRemarks = Boolean(useLatestRemarks(1).data?.length)
  const mutation = useMutation({
    mutationFn: () => remarks.clearRemarks(),
    onError: () => notices.showNotice(FAILURE_NOTICE),
    onSettled: () => setIsConfirming(false),
  })
  if (!hasRemarks) return null
  return (
    <>
      <Button
        variant="link"
        size="compact"
        label="Clear"
        onPress={() => setIsConfirming(true)}
        className="-mr-3"
      />
      {isConfirming ? (
        <ConfirmDialog
          title="Clear all remarks?"
          message="Remarks of every kind are deleted from this phone, along with the questions you asked. This can’t be undone."
          confirmLabel="Clear all remarks"
          isBusy={mutation.isPending}
          onConfirm={() => mutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  )
}
