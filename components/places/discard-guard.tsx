import { ConfirmDialog } from '@/components/ui/dialog'
import { useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useState, type ReactElement } from 'react'

/** Asks before the back button or the back gesture closes a screen with unsaved changes. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you’ve entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null)
        navigation.dispatch(blockedAction)
      }}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
