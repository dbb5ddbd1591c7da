import { START_FAILURE_TEXTS } from '@/components/walk/start-failures'
import { useRuntime } from '@/hooks/use-runtime'
import { useMutation } from '@tanstack/react-query'

/** The props of a button that starts a new walk, or resumes `interruptedSessionId`. */
export function useStartAction(
  interruptedSessionId?: string,
  onStarted?: () => void
): { isBusy: boolean; onPress(): void } {
  const { walk, notices } = useRuntime()
  const mutation = useMutation({
    mutationFn: () =>
      interruptedSessionId ? walk.resumeInterruptedWalk(interruptedSessionId) : walk.startWalk(),
    onSuccess(failure) {
      // A double tap finds the walk that its first tap started.
      const activeSessionId = walk.store.getState().activeWalk?.sessionId
      const isSameWalk = !interruptedSessionId || interruptedSessionId === activeSessionId
      if (failure === 'alreadyRecording' && isSameWalk) return
      if (failure) notices.showNotice({ severity: 'warning', ...START_FAILURE_TEXTS[failure] })
      else onStarted?.()
    },
  })
  return { isBusy: mutation.isPending, onPress: () => mutation.mutate() }
}
