import { Screen, ScreenHeader } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { router } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'

interface SettingsPageProps {
  title: string
  introduction: string
  children: ReactNode
}

/** A screen pushed from Settings. Its back button also works when a deep link opened it. */
export function SettingsPage({ title, introduction, children }: SettingsPageProps): ReactElement {
  return (
    <Screen hasBottomInset>
      <ScreenHeader title={title} onBack={() => router.dismissTo('/settings')} />
      <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-4 pb-6">
        <Text className="text-muted-foreground">{introduction}</Text>
        {children}
      </ScrollView>
    </Screen>
  )
}
