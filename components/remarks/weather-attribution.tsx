import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { Linking, Pressable } from 'react-native'

const PROVIDER_URL = 'https://open-meteo.com/'

/** The CC BY 4.0 licence of the data requires this link wherever weather is shown. */
export function WeatherAttribution(): ReactElement {
  return (
    <Pressable
      role="link"
      aria-label="Weather data by Open-Meteo.com"
      hitSlop={{ top: 14, bottom: 14 }}
      // Rejects only when no browser is installed.
      onPress={() => void Linking.openURL(PROVIDER_URL).catch(() => undefined)}
      className="active:opacity-70">
      <Text variant="caption" className="underline">
        Open-Meteo
      </Text>
    </Pressable>
  )
}
