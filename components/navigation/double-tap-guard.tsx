import { useRuntime } from '@/hooks/use-runtime'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

const GUARD_DURATION_MS = 500

interface DoubleTapGuardProps {
  contentKey: string
  children: ReactNode
}

/**
 * Ignores touches just after `contentKey` changes, when the second tap of a double tap would press
 * the button that has replaced the first one.
 */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactElement {
  const { clock } = useRuntime().services
  const [enabledKey, setEnabledKey] = useState(contentKey)
  useEffect(
    () => clock.setTimeout(() => setEnabledKey(contentKey), GUARD_DURATION_MS),
    [clock, contentKey]
  )
  return (
    // Flattening this view would move its native children, the camera included, at each change.
    <View
      collapsable={false}
      className={enabledKey === contentKey ? 'flex-1' : 'pointer-events-none flex-1'}>
      {children}
    </View>
  )
}
