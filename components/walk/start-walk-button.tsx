import { Button } from '@/components/ui/button'
import { START_FAILURE_TEXTS } from '@/components/walk/start-failures'
import { useRuntime } from '@/hooks/use-runtime'
import { useMutation } from '@tanstack/react-query'
import type { ComponentProps, ReactElement } from 'react'

interface StartWalkButtonProps extends ComponentProps<typeof Button> {
  /** Resumes this walk instead of starting a new one. */
  interruptedSessionId?: string
  onStarted?(): void
}

export function StartWalkButton({
  interruptedSessionId,
  onStarted,
  ...props
}: StartWalkButtonProps): ReactElement {
  const { walk, notices } = useRuntime()
  const mutation = useMutation({
    mutationFn: () =>
      interruptedSessionId ? walk.resumeInterruptedWalk(interruptedSessionId) : walk.startWalk(),
    onSuccess(failure) {
      if (failure) notices.showNotice({ severity: 'warning', ...START_FAILURE_TEXTS[failure] })
      else onStarted?.()
    },
  })
  return <Button isBusy={mutation.isPending} onPress={() => mutation.mutate()} {...props} />
}
