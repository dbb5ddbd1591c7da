import { Text } from '@/components/ui/text'
import { useOpenUrl } from '@/hooks/use-open-url'
import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

const PROVIDER_URL = 'https://open-meteo.com/'

/** The CC BY 4.0 licence of the data requires this link wherever weather is shown. */
export function WeatherAttribution(): ReactElement {
  const openUrl = useOpenUrl()
  return (
    <Pressable
      role="link"
      aria-label="Weather data by Open-Meteo.com"
      hitSlop={{ top: 14, bottom: 14 }}
      onPress={() => openUrl(PROVIDER_URL)}
      className="active:opacity-70">
      <Text variant="caption" className="underline">
        Open-Meteo
      </Text>
    </Pressable>
  )
}
