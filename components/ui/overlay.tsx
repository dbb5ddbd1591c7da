import { Portal, PortalHost } from '@rn-primitives/portal'
import { useEffect, useId, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, View } from 'react-native'
import { create } from 'zustand'

const useOverlayCount = create(() => 0)

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string
  role?: 'dialog' | 'alertdialog'
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss(): void
  children: ReactNode
}

/** Covers the whole app, tab bar included, for as long as it is mounted. */
export function Overlay({
  label,
  role = 'dialog',
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const portalName = useId()

  useEffect(() => {
    Keyboard.dismiss()
    useOverlayCount.setState((overlayCount) => overlayCount + 1)
    return () => useOverlayCount.setState((overlayCount) => overlayCount - 1)
  }, [])

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss()
      return true
    })
    return () => subscription.remove()
  }, [onDismiss])

  return (
    <Portal name={portalName}>
      <View
        role={role}
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onDismiss}
        className="absolute inset-0">
        {children}
      </View>
    </Portal>
  )
}

/** Hosts overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayCount((overlayCount) => overlayCount > 0)
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
    </>
  )
}
