import { Banner } from '@/components/ui/banner'
import { useRuntime } from '@/hooks/use-runtime'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const MESSAGES = {
  locationDisabled: 'Turn on Location Services in your phone’s Privacy & Security settings.',
  serviceFailed: 'Try again, or allow background battery use in your phone’s settings.',
  unsupported: 'This build can’t run in the background. Keep it on screen.',
}

export function BackgroundNotice(): ReactElement | null {
  const { background } = useRuntime()
  const limitation = useStore(background.store, (state) => state.limitation)
  // The permission notice explains a missing location permission.
  if (limitation === null || limitation === 'locationPermission') return null
  return (
    <Banner
      severity="warning"
      title="Monitoring only while Clamour is open"
      message={MESSAGES[limitation]}
      action={
        limitation === 'serviceFailed'
          ? { label: 'Try again', onPress: background.renewService }
          : undefined
      }
    />
  )
}
