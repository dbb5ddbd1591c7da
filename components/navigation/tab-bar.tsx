import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import type { BottomTabBarProps } from 'expo-router/js-tabs'
import Footprints from 'lucide-react-native/icons/footprints'
import MapPin from 'lucide-react-native/icons/map-pin'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Settings from 'lucide-react-native/icons/settings'
import Shell from 'lucide-react-native/icons/shell'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'

export const TABS = [
  { routeName: 'index', title: 'Home', icon: Shell },
  { routeName: 'walk', title: 'Walk', icon: Footprints },
  { routeName: 'places', title: 'Places', icon: MapPin },
  { routeName: 'log', title: 'Log', icon: ScrollText },
  { routeName: 'settings', title: 'Settings', icon: Settings },
]

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const isWalkActive = useStore(useRuntime().walk.store, ({ activeWalk }) => activeWalk !== null)
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 10) }}>
      {TABS.map(({ routeName, title, icon }) => {
        const isSelected = state.routes[state.index].name === routeName
        const hasIndicator = routeName === 'walk' && isWalkActive
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={hasIndicator ? `${title}, in progress` : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="min-h-12 flex-1 items-center gap-0.5 pt-2 active:opacity-70">
            <View>
              <Icon as={icon} color={isSelected ? 'primary' : 'muted-foreground'} size={23} />
              {hasIndicator ? (
                <View className="absolute -right-2 top-0 size-2 rounded-full bg-primary" />
              ) : null}
            </View>
            <Text
              variant="caption"
              maxFontSizeMultiplier={1.2}
              className={isSelected ? 'font-sans-semibold text-primary' : 'font-sans-medium'}>
              {title}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
