import { SliderField } from '@/components/ui/slider-field'
import { useSetting } from '@/hooks/use-setting'
import { SETTING_RANGES } from '@/lib/settings'
import type { ReactElement } from 'react'
import { View } from 'react-native'

interface SettingSliderProps {
  name: keyof typeof SETTING_RANGES
  label: string
  formatValue(value: number): string
}

export function SettingSlider({ name, ...props }: SettingSliderProps): ReactElement {
  const [value, setValue] = useSetting(name)
  return (
    <View className="-mb-2">
      <SliderField range={SETTING_RANGES[name]} value={value} onChange={setValue} {...props} />
    </View>
  )
}
