import { renderApp } from '@/test/support/render-app'
import { launchRuntime } from '@/test/support/runtime'
import { screen } from '@testing-library/react-native'

test('renders the five tabs', async () => {
  await renderApp(await launchRuntime())
  expect(screen.getAllByRole('tab')).toHaveLength(5)
})
