import { Companion } from '@/components/brand/companion'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { ThemeRoot } from '@/components/ui/theme'
import { usePolledValue, useSimulator } from '@/dev/simulator/use-simulator'
import { describeService } from '@/lib/service-notification'
import { formatClockTime } from '@/lib/utils/format-time'
import { format } from 'date-fns/format'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useStore } from 'zustand'

const WAVES = [
  { fill: '#3F6E6C', path: 'M0 70Q60 54 130 68T260 66T390 60V220H0Z' },
  { fill: '#28524F', path: 'M0 104Q80 126 170 106T390 112V220H0Z' },
  { fill: '#173634', path: 'M0 156Q110 130 220 152T390 146V220H0Z' },
]

/** Covers the phone while the app is in the background. */
export function LockScreen(): ReactElement {
  const { clock, system } = useSimulator().device
  const { isServiceRunning, notifications } = useStore(system.store)
  const timeText = usePolledValue(() => formatClockTime(clock.getEpochMs()))
  const dateText = usePolledValue(() => format(clock.getEpochMs(), 'EEEE d MMMM'))
  return (
    <ThemeRoot
      scheme="dark"
      role="dialog"
      aria-label="Lock screen"
      aria-modal
      className="absolute inset-0">
      <Wallpaper />
      <View className="items-center gap-1 pb-6 pt-12">
        <Icon as={Lock} />
        <Text variant="label" className="mt-3">
          {dateText}
        </Text>
        <Text className="font-serif text-[84px] leading-[92px]">{timeText}</Text>
      </View>
      <ScrollView contentContainerClassName="gap-2 px-3">
        {notifications
          .map(({ title, body, isSilent }, index) => (
            <NotificationCard
              key={index}
              title={title}
              body={body}
              status={isSilent ? 'Silent' : null}
            />
          ))
          .reverse()}
        {isServiceRunning ? <ServiceCard /> : null}
      </ScrollView>
      <Button
        variant="ghost"
        color="foreground"
        icon={LockOpen}
        label="Unlock"
        onPress={() => system.store.setState({ isForeground: true, notifications: [] })}
        className="mb-8 mt-4 self-center rounded-full border border-white/25 bg-black/30 px-7"
      />
    </ThemeRoot>
  )
}

/** The sea at dusk. */
function Wallpaper(): ReactElement {
  return (
    <div className="absolute inset-0 flex items-end bg-[linear-gradient(#16202E,#343048_45%,#9A5550_72%,#E8926E_84%)]">
      <svg aria-hidden viewBox="0 0 390 220" className="w-full">
        <circle cx={280} cy={62} r={38} fill="#F9E3B0" />
        {WAVES.map(({ fill, path }) => (
          <path key={fill} d={path} fill={fill} />
        ))}
      </svg>
    </div>
  )
}

/** The notification of Android's foreground service. */
function ServiceCard(): ReactElement {
  const { device, runtime } = useSimulator()
  const { title, body, actions } = describeService(device.clock, useStore(runtime.settings.store))
  return (
    <NotificationCard title={title} body={body} status="Ongoing">
      <View className="-mb-2 -ml-3 flex-row flex-wrap">
        {actions.map(({ action, label }) => (
          <Button
            key={action}
            variant="link"
            size="compact"
            label={label}
            onPress={() => device.system.emitBackgroundAction(action)}
          />
        ))}
      </View>
    </NotificationCard>
  )
}

interface NotificationCardProps {
  title: string
  body: string
  status: string | null
  children?: ReactNode
}

function NotificationCard({ title, body, status, children }: NotificationCardProps): ReactElement {
  return (
    <View
      testID="notification"
      className="flex-row gap-3 rounded-3xl border border-white/10 bg-black/55 p-3">
      <View className="size-10 items-center justify-center rounded-[10px] bg-foreground">
        <Companion state="idle" width={32} isAnimated={false} />
      </View>
      <View className="flex-1">
        <Text variant="caption">{status ? `Clamour · ${status}` : 'Clamour'}</Text>
        <Text className="font-sans-semibold">{title}</Text>
        <Text className="text-sm">{body}</Text>
        {children}
      </View>
    </View>
  )
}
