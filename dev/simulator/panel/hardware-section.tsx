import { PanelSection, SelectRow, SwitchRow } from '@/dev/simulator/panel/controls'
import { textSizeStore } from '@/dev/simulator/text-size'
import { useSimulator } from '@/dev/simulator/use-simulator'
import Cpu from 'lucide-react-native/icons/cpu'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

const PLATFORMS = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
] as const

const FONT_SCALES = [1, 1.5, 2].map((value) => ({ value, label: `${value * 100}%` }))

const SENSORS = [
  { name: 'pressure', label: 'Barometer' },
  { name: 'acceleration', label: 'Accelerometer' },
  { name: 'magneticField', label: 'Magnetometer' },
  { name: 'heading', label: 'Compass' },
  { name: 'steps', label: 'Step counter' },
] as const

const SENSOR_CONDITIONS = [
  { value: 'working', label: 'Working' },
  { value: 'stalled', label: 'Stalled' },
  { value: 'unavailable', label: 'Unavailable' },
] as const

const SPEECH_CONDITIONS = [
  { value: 'working', label: 'Working' },
  { value: 'silent', label: 'Silent' },
  { value: 'failing', label: 'Unavailable' },
] as const

export function HardwareSection(): ReactElement {
  const { device, camera } = useSimulator()
  const { sensors, speech, system } = device
  const sensorConditions = useStore(sensors.store)
  const speechCondition = useStore(speech.store, (state) => state.condition)
  const isBatteryLow = useStore(system.store, (state) => state.isBatteryLow)
  const isStorageLow = useStore(camera.fileStore, (state) => state.isStorageLow)
  const { fontScale } = useStore(textSizeStore)
  return (
    <PanelSection title="Hardware" icon={Cpu}>
      <SelectRow
        label="Kind of phone"
        options={PLATFORMS}
        value={system.services.system.platform}
        onChange={(platform) => location.assign(`/?os=${platform}`)}
      />
      <SelectRow
        label="Text size"
        options={FONT_SCALES}
        value={fontScale}
        onChange={(value) => textSizeStore.setState({ fontScale: value })}
      />
      {SENSORS.map(({ name, label }) => (
        <SelectRow
          key={name}
          label={label}
          options={SENSOR_CONDITIONS}
          value={sensorConditions[name]}
          onChange={(condition) => {
            sensors.store.setState({ [name]: condition })
            system.cycleForeground()
          }}
        />
      ))}
      <SelectRow
        label="Speech engine"
        options={SPEECH_CONDITIONS}
        value={speechCondition}
        onChange={(condition) => speech.store.setState({ condition })}
      />
      <SwitchRow
        label="Low battery"
        isOn={isBatteryLow}
        onChange={(isOn) => system.store.setState({ isBatteryLow: isOn })}
      />
      <SwitchRow
        label="Low storage"
        isOn={isStorageLow}
        onChange={(value) => camera.fileStore.setState({ isStorageLow: value })}
      />
    </PanelSection>
  )
}
