import { Portal, PortalHost } from '@rn-primitives/portal'
import { useEffect, useId, type ReactElement, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, View } from 'react-native'
import { create } from 'zustand'

/** The `onDismiss` of each open overlay by portal name, in the order of opening. */
const dismissHandlers = new Map<string, () => void>()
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

  useEffect(() => void dismissHandlers.set(portalName, onDismiss), [portalName, onDismiss])

  useEffect(() => {
    Keyboard.dismiss()
    useOverlayCount.setState(dismissHandlers.size)
    return () => {
      dismissHandlers.delete(portalName)
      useOverlayCount.setState(dismissHandlers.size)
    }
  }, [portalName])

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

  useEffect(() => {
    if (!isCovered || Platform.OS !== 'android') return undefined
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissTopOverlay()
      return true
    })
    return () => subscription.remove()
  }, [isCovered])

  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
    </>
  )
}

export function dismissTopOverlay(): void {
  Array.from(dismissHandlers.values()).at(-1)?.()
}
