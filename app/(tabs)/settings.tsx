import { Screen, ScreenHeader } from '@/components/ui/screen'
import type { ReactElement } from 'react'

export default function SettingsRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  )
}
