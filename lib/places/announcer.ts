import type { Place } from '@/db/places'
import type { FeatureContext } from '@/lib/feature-context'
import { EXIT_PHRASINGS, formatExitRemark, formatPlaceNames } from '@/lib/places/phrases'
import { getSilenceReason } from '@/lib/remarks/silence'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const NOTIFICATION_TIMEOUT_MS = 3000

/** Logs and speaks one remark, and posts a notification outside the foreground. Never rejects. */
export async function announceExit(
  context: FeatureContext,
  places: readonly Place[]
): Promise<void> {
  const text = formatExitRemark(context.phrases.selectPhrasing('placeExit', EXIT_PHRASINGS), places)
  await Promise.allSettled([
    context.remarks.publishRemark({ kind: 'placeExit', text }),
    postExitNotification(context, `Leaving ${formatPlaceNames(places)}`, text),
  ])
}

async function postExitNotification(
  { services, permissions, settings, location }: FeatureContext,
  title: string,
  body: string
): Promise<void> {
  const { appState, clock, notifications } = services
  if (appState.isForeground() || !permissions.hasPermission('notifications')) return
  const conditions = { ...settings.store.getState(), ...location.store.getState() }
  const isSilent = getSilenceReason(clock, conditions, 'placeExit') !== null
  const posting = notifications.postNotification({ title, body, isSilent })
  await awaitWithTimeout(clock, posting, NOTIFICATION_TIMEOUT_MS)
}
