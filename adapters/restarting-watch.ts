import type { AdapterContext } from '@/adapters/context'
import type { CancelTimer } from '@/lib/device/clock'
import type { Unsubscribe } from '@/lib/utils/emitter'

const RETRY_DELAY_MS = 5000

interface Subscription {
  remove(): void
}

type StartWatch = (onError: () => void) => Promise<Subscription>

/**
 * Keeps a native watch open. The libraries terminate a watch on an error or when the Android
 * activity is destroyed, so it is restarted after an error and on each return to the foreground.
 */
export function openRestartingWatch(context: AdapterContext, startWatch: StartWatch): Unsubscribe {
  function restartWatch(): void {
    if (!context.appState.isForeground()) return
    closeWatch()
    closeWatch = openWatch(context, startWatch, restartWatch)
  }

  let closeWatch = openWatch(context, startWatch, restartWatch)
  const unsubscribeFromAppState = context.appState.subscribe(restartWatch)
  return () => {
    unsubscribeFromAppState()
    closeWatch()
  }
}

function openWatch(
  { clock }: AdapterContext,
  startWatch: StartWatch,
  onRetry: () => void
): Unsubscribe {
  let isClosed = false
  let subscription: Subscription | undefined
  let cancelRetry: CancelTimer | undefined

  function scheduleRetry(): void {
    if (!isClosed) cancelRetry ??= clock.setTimeout(onRetry, RETRY_DELAY_MS)
  }

  startWatch(scheduleRetry).then((startedSubscription) => {
    if (isClosed) startedSubscription.remove()
    else subscription = startedSubscription
  }, scheduleRetry)

  return () => {
    isClosed = true
    cancelRetry?.()
    subscription?.remove()
  }
}
