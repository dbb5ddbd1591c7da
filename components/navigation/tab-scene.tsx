import { useIsFocused } from 'expo-router'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

/** A phone detaches an unfocused tab. A browser keeps it, so it is hidden from the keyboard here. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>
}
