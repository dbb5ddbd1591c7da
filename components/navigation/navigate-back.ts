import { router, type Href } from 'expo-router'

/** Opens `fallbackPath` when there is no previous screen, as after a deep link. */
export function navigateBack(fallbackPath: Href): void {
  if (router.canGoBack()) router.back()
  else router.replace(fallbackPath)
}
