import { Screen, ScreenHeader } from '@/components/ui/screen'
import type { ReactElement } from 'react'

export default function LogRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Log" />
    </Screen>
  )
}
