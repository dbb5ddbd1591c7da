import { MessageScreen } from '@/components/errors/message-screen'
import { Button } from '@/components/ui/button'
import { UnsupportedFormatVersionError } from '@/db/migrations'
import { useRuntime } from '@/hooks/use-runtime'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const NEWER_FORMAT_TEXT = {
  title: 'Clamour needs an update',
  message:
    'Your data was saved by a newer version of Clamour and hasn’t been touched. Update the app to open it.',
}
const OPEN_FAILURE_TEXT = {
  title: 'Couldn’t open your data',
  message:
    'Your phone may be short of space. Free some up or restart it, then try again. As a last resort, reinstalling Clamour erases your data and starts afresh.',
}

export function StartupFailureScreen(): ReactElement {
  const { lifecycle, notices } = useRuntime()
  const { status, error } = useStore(lifecycle.store)
  const text =
    error instanceof UnsupportedFormatVersionError ? NEWER_FORMAT_TEXT : OPEN_FAILURE_TEXT

  async function retryStartup(): Promise<void> {
    await lifecycle.startRuntime()
    if (lifecycle.store.getState().status !== 'failed') return
    notices.showNotice({ severity: 'warning', title: 'Your data still won’t open' })
  }

  return (
    <MessageScreen pose="disabled" {...text}>
      <Button
        label="Try again"
        isBusy={status === 'starting'}
        onPress={() => void retryStartup()}
      />
    </MessageScreen>
  )
}
