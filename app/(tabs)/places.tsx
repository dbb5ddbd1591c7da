import { Screen, ScreenHeader } from '@/components/ui/screen'
import type { ReactElement } from 'react'

export default function PlacesRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Places" />
    </Screen>
  )
}
