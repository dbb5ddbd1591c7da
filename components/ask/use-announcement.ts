import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** The screen readers of both platforms do not announce a view that has only the `alert` role. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
