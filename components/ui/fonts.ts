import { FONT_FAMILIES } from '@/components/ui/tokens'
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium'
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold'
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular'
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium'
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold'
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium'
import { useFonts } from 'expo-font'

const FONT_ASSETS = {
  [FONT_FAMILIES.sans]: Geist_400Regular,
  [FONT_FAMILIES['sans-medium']]: Geist_500Medium,
  [FONT_FAMILIES['sans-semibold']]: Geist_600SemiBold,
  [FONT_FAMILIES.serif]: Fraunces_500Medium,
  [FONT_FAMILIES['serif-semibold']]: Fraunces_600SemiBold,
  [FONT_FAMILIES.mono]: JetBrainsMono_500Medium,
}

/** True once loading has ended. After a failure the system font stands in. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS)
  return isLoaded || error !== null
}
