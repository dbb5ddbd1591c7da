import { Banner } from '@/components/ui/banner'
import { IconButton, type ButtonProps } from '@/components/ui/button'
import { usePermissionAction } from '@/hooks/use-permission-action'
import { useRuntime } from '@/hooks/use-runtime'
import type { Notice } from '@/lib/notices'
import { isPermitted } from '@/lib/permissions'
import MicOff from 'lucide-react-native/icons/mic-off'
import X from 'lucide-react-native/icons/x'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, ScrollView } from 'react-native'
import { useStore } from 'zustand'

const EXPLANATIONS = {
  microphone: {
    title: 'The microphone isn’t allowed',
    message: 'Allow it to ask out loud, or type your question. Your voice stays on this phone.',
  },
  speechRecognition: {
    title: 'Speech recognition isn’t allowed',
    message: 'Allow it to ask out loud, or type your question. It runs only on this phone.',
  },
  unsupported: {
    title: 'Voice questions aren’t available',
    message:
      'This phone can’t recognise English without sending your voice away. Type your question instead.',
  },
  modelMissing: {
    title: 'Voice questions need a download',
    message:
      'Your phone needs its English speech pack to understand you without sending your voice away.',
  },
  empty: {
    title: 'Pearl didn’t hear anything',
    message: 'Tap the mic and try again, or type your question.',
  },
  failed: {
    title: 'Pearl couldn’t listen',
    message: 'Another app may be using the microphone. Try again, or type your question.',
  },
}

const DOWNLOAD_REQUESTED_NOTICE: Notice = {
  severity: 'info',
  title: 'Download requested',
  message: 'Try the mic again once your phone has the speech pack.',
}
const DOWNLOAD_FAILED_NOTICE: Notice = {
  severity: 'warning',
  title: 'Couldn’t download the speech pack',
  message: 'Check your connection, then tap the mic to try again.',
}

export type VoiceNoticeKind = keyof typeof EXPLANATIONS

interface VoiceNoticeProps {
  kind: VoiceNoticeKind
  onDismiss(): void
}

export function VoiceNotice({ kind, onDismiss }: VoiceNoticeProps): ReactElement {
  const { title, message } = EXPLANATIONS[kind]
  const action = useNoticeAction({ kind, onDismiss })
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="max-h-60 grow-0"
      contentContainerClassName="px-4">
      <Banner
        role="alert"
        severity="warning"
        icon={MicOff}
        title={title}
        message={message}
        action={action}>
        <IconButton
          icon={X}
          label="Dismiss"
          color="warning-foreground"
          onPress={onDismiss}
          className="-m-2.5 self-start"
        />
      </Banner>
    </ScrollView>
  )
}

/** Also calls `onDismiss` once the permission that `kind` names is granted. */
function useNoticeAction({ kind, onDismiss }: VoiceNoticeProps): ButtonProps | undefined {
  const { permissions, services, notices } = useRuntime()
  const permissionName = kind === 'speechRecognition' ? kind : 'microphone'
  const permissionAction = usePermissionAction(permissionName, 'Allow access')
  const isResolved = useStore(
    permissions.store,
    (statuses) => kind === permissionName && isPermitted(statuses[permissionName])
  )

  useEffect(() => {
    if (isResolved) onDismiss()
  }, [isResolved, onDismiss])

  function requestDownload(): void {
    onDismiss()
    notices.showNotice(DOWNLOAD_REQUESTED_NOTICE)
    services.speechRecognizer
      .requestModelDownload()
      .catch(() => notices.showNotice(DOWNLOAD_FAILED_NOTICE))
  }

  if (kind === 'modelMissing') return { label: 'Download speech pack', onPress: requestDownload }
  return kind === permissionName ? permissionAction : undefined
}
