import { Screen, ScreenHeader } from '@/components/ui/screen'
import type { ReactElement } from 'react'

export default function WalkRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Walk" />
    </Screen>
  )
}
