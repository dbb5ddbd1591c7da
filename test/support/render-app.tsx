import { AppProviders } from '@/components/app-providers'
import type { launchRuntime } from '@/test/support/runtime'
import { act, render, screen } from '@testing-library/react-native'
import { validateStringsRenderedWithinText } from '@testing-library/react-native/build/helpers/string-validation'
import { ExpoRoot } from 'expo-router'
import { getMockContext } from 'expo-router/build/testing-library/mock-config'

const deviceViews = { CameraPreview: () => null, TimePicker: () => null }

// Loaded at import, so that compiling the routes does not count against a test's timeout.
const routeContext = getMockContext('app')
for (const path of routeContext.keys()) routeContext(path)

/** Renders the real routes at `path` on a runtime from `launchRuntime`. */
export async function renderApp(app: Awaited<ReturnType<typeof launchRuntime>>, path = '/') {
  render(
    <AppProviders runtime={app.runtime} deviceViews={deviceViews}>
      <ExpoRoot context={routeContext} location={path} />
    </AppProviders>
  )

  /** Advances virtual time, lets React Query deliver, and fails on a string outside `Text`. */
  async function advanceTime(durationMs: number) {
    await act(() => app.clock.advanceTime(durationMs))
    await act(() => new Promise((resolve) => setTimeout(resolve, 5)))
    validateStringsRenderedWithinText(screen.toJSON())
  }

  await advanceTime(0)
  return { advanceTime }
}
