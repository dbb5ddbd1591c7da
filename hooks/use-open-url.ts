import { useRuntime } from '@/hooks/use-runtime'
import { Linking } from 'react-native'

/** Returns a function that opens `url` in the browser, or shows it in a notice when that fails. */
export function useOpenUrl(): (url: string) => void {
  const { notices } = useRuntime()
  return (url) =>
    void Linking.openURL(url).catch(() =>
      notices.showNotice({ severity: 'warning', title: 'Couldn’t open your browser', message: url })
    )
}
