import { createNodeDevice } from '@/dev/fakes/node-device'
import { ORIGIN } from '@/test/support/fixes'
import { renderApp } from '@/test/support/render-app'
import { attachWorld, launchRuntime } from '@/test/support/runtime'
import { createWalkStatement } from '@/test/support/seed-statements'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { readdirSync } from 'node:fs'
import { BackHandler, Platform } from 'react-native'

const platform = Platform.OS as 'ios' | 'android'

/** Each row is a file in app/, a path that opens it, and a text that it must show. */
const ROUTES = [
  ['(tabs)/index', '/', 'Latest remarks'],
  ['(tabs)/log', '/log', /3 frames/],
  ['(tabs)/places', '/places', 'Office'],
  ['(tabs)/settings', '/settings', 'Floor changes'],
  ['(tabs)/walk', '/walk', 'Frame interval'],
  ['+not-found', '/unknown', 'Nothing here, dear.'],
  ['place/[id]', '/place/:placeId', 'Edit place'],
  ['settings/credits', '/settings/credits', 'Fraunces'],
  ['settings/permissions', '/settings/permissions', 'Background location'],
  ['settings/privacy', '/settings/privacy', 'The one thing that leaves'],
  ['walks/[id]', '/walks/walk-3', 'Frames every 20 m'],
  ['welcome', '/welcome', 'Get started'],
] as const

test('ROUTES lists every route file', () => {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''))
  expect(ROUTES.map(([name]) => name)).toEqual(routeNames.sort())
})

test.each(ROUTES)('%s renders at %s', async (name, path, expectedText) => {
  const device = await createNodeDevice({ platform })
  attachWorld(device)
  const app = await launchRuntime(device, { isFirstRun: name === 'welcome' })
  const { places, database } = app.runtime
  const place = await places.addPlace({ name: 'Office', radiusM: 100, reminderText: '' }, ORIGIN)
  await database.write([], (sql) => sql.execAsync(createWalkStatement(3, 0)))
  const { advanceTime } = await renderApp(app, path.replace(':placeId', place.id))
  await advanceTime(1000)
  await advanceTime(1000)
  expect(screen.getByText(expectedText)).toBeOnTheScreen()
  expect(screen.queryAllByRole('tab')).toHaveLength(name.startsWith('(tabs)') ? 5 : 0)
})

test('after a relaunch, Home shows the latest remark and the last shake from the log', async () => {
  const { runtime, device, killProcess } = await launchRuntime()
  await runtime.remarks.logRemark({ kind: 'shake', text: 'Quite a shake.', peakG: 3.1 })
  killProcess()
  await device.clock.advanceTime(120_000)
  const { advanceTime } = await renderApp(await launchRuntime(device))
  attachWorld(device)
  await advanceTime(2000)
  await advanceTime(0)
  expect(screen.getByTestId('speech-bubble')).toHaveTextContent('Quite a shake.2 min ago')
  expect(screen.getByTestId('tile-accelPeakG')).toHaveTextContent(/3\.1\sg2 min ago/)
})

if (platform === 'android') {
  test('the back button dismisses a dialog', async () => {
    const { advanceTime } = await renderApp(await launchRuntime(), '/settings')
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    fireEvent.press(screen.getByLabelText('Delete all data'))
    await advanceTime(0)
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen()
    const handleBackPress = addEventListener.mock.lastCall![1] as () => boolean
    act(() => expect(handleBackPress()).toBe(true))
    expect(screen.queryByText('Delete all data?')).toBeNull()
  })
}
