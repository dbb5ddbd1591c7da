import { ThemeRoot } from '@/components/ui/theme'
import { ViewportProvider } from '@/components/ui/viewport'
import { DeviceViewsContext, type DeviceViews } from '@/hooks/use-device-views'
import { useDatabaseQueryClient } from '@/hooks/use-database-query'
import { RuntimeContext } from '@/hooks/use-runtime'
import type { Runtime } from '@/lib/runtime'
import { QueryClientProvider } from '@tanstack/react-query'
import type { PropsWithChildren, ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

export interface AppProps {
  runtime: Runtime
  deviceViews: DeviceViews
}

export function AppProviders({
  runtime,
  deviceViews,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  const queryClient = useDatabaseQueryClient(runtime.database)
  return (
    <RuntimeContext value={runtime}>
      <DeviceViewsContext value={deviceViews}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <ThemeRoot className="flex-1 bg-background">
              <ViewportProvider>{children}</ViewportProvider>
            </ThemeRoot>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DeviceViewsContext>
    </RuntimeContext>
  )
}
