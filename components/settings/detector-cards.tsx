import { PERMISSION_DISPLAY } from '@/components/permissions/permission-display'
import { REMARK_KIND_DISPLAY } from '@/components/remarks/remark-kinds'
import { SettingCard } from '@/components/settings/setting-card'
import { SettingSlider } from '@/components/settings/setting-slider'
import { Badge } from '@/components/ui/badge'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { useSetting } from '@/hooks/use-setting'
import { isPermitted } from '@/lib/permissions'
import Footprints from 'lucide-react-native/icons/footprints'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

const DISCLAIMER = 'An aid only. It guarantees neither safety nor accuracy.'

const DETECTORS = {
  floor: { title: 'Floor changes', permission: 'motion', readingName: 'pressureHpa' },
  shake: { title: 'Shakes', permission: 'motion', readingName: 'accelPeakG' },
  magnet: { title: 'Magnets', permission: 'motion', readingName: 'fieldUT' },
  placeExit: { title: 'Place exits', permission: 'locationWhenInUse', readingName: null },
} as const

type DetectorKind = keyof typeof DETECTORS

export function DetectorCards(): ReactElement {
  return (
    <>
      <DetectorCard kind="floor">
        <SettingSlider
          name="floorThresholdM"
          label="Speak up after"
          formatValue={(value) => `${value} m`}
        />
      </DetectorCard>
      <DetectorCard kind="shake">
        <SettingSlider
          name="shakeThresholdG"
          label="Harder than"
          formatValue={(value) => `${value.toFixed(1)} g`}
        />
      </DetectorCard>
      <DetectorCard kind="magnet">
        <SettingSlider
          name="magnetDeltaUT"
          label="Change of more than"
          formatValue={(value) => `${value} µT`}
        />
      </DetectorCard>
      <DetectorCard kind="placeExit">
        <Text>Speaks up just outside a place’s radius, which you set in Places.</Text>
      </DetectorCard>
      <SettingCard icon={Footprints} title="Walking assist">
        <Text>
          Approximate warnings of people, large objects and darkness. It doesn’t measure distance,
          and doesn’t recognise walls, poles, kerbs or steps.
        </Text>
        <Text variant="caption">{DISCLAIMER}</Text>
      </SettingCard>
    </>
  )
}

function DetectorCard({
  kind,
  children,
}: {
  kind: DetectorKind
  children: ReactNode
}): ReactElement {
  const { title } = DETECTORS[kind]
  const [isOn, setIsOn] = useSetting(`${kind}On`)
  const inactiveReason = useInactiveReason(kind)
  return (
    <SettingCard
      icon={REMARK_KIND_DISPLAY[kind].icon}
      title={title}
      control={<Switch label={title} isOn={isOn} onChange={setIsOn} />}>
      {isOn && inactiveReason ? (
        <View className="items-start">
          <Badge label={inactiveReason} tone="warning" />
        </View>
      ) : null}
      {children}
      <Text variant="caption">{DISCLAIMER}</Text>
    </SettingCard>
  )
}

/** Why the detector cannot fire even while its switch is on, or null when it can. */
function useInactiveReason(kind: DetectorKind): string | null {
  const { monitor, permissions } = useRuntime()
  const { permission, readingName } = DETECTORS[kind]
  const [isMonitoring] = useSetting('monitoring')
  const permissionStatus = useStore(permissions.store, (statuses) => statuses[permission])
  const isUnavailable = useStore(
    monitor.store,
    (state) => readingName !== null && state[readingName].status === 'unavailable'
  )
  if (isUnavailable) return 'Not available on this device'
  if (permissionStatus === 'approximate') return 'Needs precise location'
  if (!isPermitted(permissionStatus)) {
    return `Needs ${PERMISSION_DISPLAY[permission].label.toLowerCase()} permission`
  }
  return isMonitoring ? null : 'Monitoring is off'
}
