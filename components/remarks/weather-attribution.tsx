import { Text } from '@/components/ui/text'
import type { ReactElement } from 'react'
import { Linking, Pressable } from 'react-native'

const PROVIDER_URL = 'https://open-meteo.com/'

/** The CC BY 4.0 licence of the data requires this link wherever weather is shown. */
export function WeatherAttribution(): ReactElement {
  return (
    <Pressable
      role="link"
      hitSlop={{ top: 14, bottom: 14 }}
      // Rejects only when no browser is installed, and the label already gives the address.
      onPress={() => void Linking.openURL(PROVIDER_URL).catch(() => undefined)}
      className="self-start active:opacity-70">
      <Text variant="caption" className="underline">
        Weather data by Open-Meteo.com
      </Text>
    </Pressable>
  )
}
