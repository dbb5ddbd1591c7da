import '@/global.css'

import { AppProviders, type AppProps } from '@/components/app-providers'
import { routeContext } from '@/components/navigation/route-context'
import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  )
}
