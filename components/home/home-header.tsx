import { IconButton } from '@/components/ui/button'
import { ScreenHeader } from '@/components/ui/screen'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { useSnoozeEnd } from '@/hooks/use-snooze-end'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'

const MIN_WIDTH_FOR_LABEL = 340

export function HomeHeader(): ReactElement {
  const { remarks } = useRuntime()
  const [isMonitoring, setIsMonitoring] = useSetting('monitoring')
  const isSnoozed = useSnoozeEnd() !== null
  const { textScaledWidth } = useViewport()
  return (
    <ScreenHeader title="Clamour">
      <IconButton
        icon={isSnoozed ? BellOff : Bell}
        label={isSnoozed ? 'Stop hushing' : 'Hush for an hour'}
        color={isSnoozed ? 'primary' : 'muted-foreground'}
        onPress={() => void remarks.setSnoozed(!isSnoozed)}
      />
      {textScaledWidth >= MIN_WIDTH_FOR_LABEL ? (
        <Text
          aria-hidden
          className={`mr-1.5 font-sans-medium text-sm ${isMonitoring ? 'text-success' : 'text-muted-foreground'}`}>
          Monitoring
        </Text>
      ) : null}
      <Switch label="Monitoring" isOn={isMonitoring} onChange={setIsMonitoring} />
    </ScreenHeader>
  )
}
