import { Banner } from '@/components/ui/banner'
import { useRuntime } from '@/hooks/use-runtime'
import type { Notice } from '@/lib/notices'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

const VISIBILITY_DURATIONS_MS = { info: 2500, warning: 6000 }

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) =>
    isVisible ? (
      <View className="w-full px-4">
        <Banner role="alert" className="border-border shadow-md shadow-black/20" {...props} />
      </View>
    ) : null,
}

/** Shows the runtime's notices as toasts. */
export function ToastHost(): ReactElement {
  const { notices } = useRuntime()
  const insets = useSafeAreaInsets()
  useEffect(() => notices.subscribe(showToast), [notices])
  return <Toast config={TOAST_CONFIG} type="notice" topOffset={insets.top + 8} />
}

function showToast(notice: Notice): void {
  const visibilityTime = VISIBILITY_DURATIONS_MS[notice.severity]
  Toast.show({ type: 'notice', props: notice, visibilityTime })
  AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.message ?? ''}`)
}
