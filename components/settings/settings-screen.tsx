import { BatteryHint } from '@/components/settings/battery-hint'
import { DeleteDataButton } from '@/components/settings/delete-data-button'
import { DetectorCards } from '@/components/settings/detector-cards'
import { LinkRow } from '@/components/settings/link-row'
import { PermissionsLink } from '@/components/settings/permissions-link'
import { QuietHoursCard } from '@/components/settings/quiet-hours-card'
import { ReplyEngineCard } from '@/components/settings/reply-engine-card'
import { RestoreDefaultsButton } from '@/components/settings/restore-defaults-button'
import { StorageRow } from '@/components/settings/storage-row'
import { VoiceCard } from '@/components/settings/voice-card'
import { ListCard } from '@/components/ui/list-row'
import { Screen, ScreenHeader } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { WatchStatusCard } from '@/components/watch/watch-status-card'
import { useRuntime } from '@/hooks/use-runtime'
import { router } from 'expo-router'
import Heart from 'lucide-react-native/icons/heart'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

export function SettingsScreen(): ReactElement {
  const { appVersion } = useRuntime().services.system
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
        <Section title="Detectors">
          <DetectorCards />
        </Section>
        <Section title="Voice">
          <VoiceCard />
          <QuietHoursCard />
          <ReplyEngineCard />
        </Section>
        <Section title="Watch">
          <WatchStatusCard />
        </Section>
        <Section title="On this phone">
          <BatteryHint />
          <ListCard>
            <PermissionsLink />
            <StorageRow />
            <LinkRow
              icon={Lock}
              title="Privacy"
              description="What stays here, and what doesn’t"
              onPress={() => router.navigate('/settings/privacy')}
            />
            <LinkRow
              icon={Heart}
              title="Credits"
              description="Weather, model, fonts and icons"
              onPress={() => router.navigate('/settings/credits')}
            />
          </ListCard>
        </Section>
        <Section title="Start afresh">
          <RestoreDefaultsButton />
          <DeleteDataButton />
        </Section>
        <Text variant="caption" className="text-center font-mono">
          {`Clamour version ${appVersion}`}
        </Text>
      </ScrollView>
    </Screen>
  )
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-3">
      <Text variant="section">{title}</Text>
      {children}
    </View>
  )
}
