import { TabBar, TABS } from '@/components/navigation/tab-bar'
import { TabScene } from '@/components/navigation/tab-scene'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  )
}
