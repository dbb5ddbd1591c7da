import { SettingCard } from '@/components/settings/setting-card'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { useVisibleQuery } from '@/hooks/use-visible-query'
import BatteryWarning from 'lucide-react-native/icons/battery-warning'
import type { ReactElement } from 'react'

export function BatteryHint(): ReactElement | null {
  const { services, permissions } = useRuntime()
  const { data: isOptimizationEnabled } = useVisibleQuery(['isBatteryOptimizationEnabled'], () =>
    services.battery.isOptimizationEnabled()
  )
  if (!isOptimizationEnabled) return null
  return (
    <SettingCard icon={BatteryWarning} title="Battery optimisation is on">
      <Text variant="secondary">
        Some phones stop Pearl to save power. If she goes quiet in your pocket, set Clamour’s
        battery use to Unrestricted.
      </Text>
      <Button
        variant="muted"
        size="compact"
        label="Open system settings"
        onPress={() => void permissions.openSystemSettings()}
      />
    </SettingCard>
  )
}
