import * as textModule from '@/components/ui/text'
import { renderApp } from '@/test/support/render-app'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'
import { act, fireEvent, screen } from '@testing-library/react-native'

afterEach(() => jest.restoreAllMocks())

test('a sample re-renders only its own tile, at most 4 times a second', async () => {
  const app = await launchRuntime()
  const { advanceTime } = await renderApp(app)
  // The other tiles go stale, after which they have no reason to change.
  await advanceTime(10_000)

  const renderText = jest.spyOn(textModule, 'Text')
  for (let headingDeg = 1; headingDeg <= 20; headingDeg++) {
    app.device.sensors.emitSample('heading', { headingDeg })
    await advanceTime(50)
  }

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat()[0].trim())
  expect(renderedTexts.filter((text) => !/^(Heading|\d+°|N|north)$/.test(text))).toEqual([])
  const renderCount = renderedTexts.filter((text) => text === 'Heading').length
  expect(renderCount).toBeGreaterThan(1)
  expect(renderCount).toBeLessThanOrEqual(4)
})

test('Pearl starts at a shake, speaks, stops when tapped, and shuts with monitoring', async () => {
  const app = await launchRuntime()
  const { advanceTime } = await renderApp(app)
  const text = 'That was quite a shake. Have a look around you.'
  await act(() => app.runtime.remarks.publishRemark({ kind: 'shake', text }))
  const getCompanionState = () =>
    screen.getByTestId(/^companion-/, { includeHiddenElements: true }).props.testID
  expect(getCompanionState()).toBe('companion-alert')

  await advanceTime(1300)
  expect(getCompanionState()).toBe('companion-speaking')

  fireEvent.press(screen.getByRole('button', { name: 'Stop Pearl speaking' }))
  await advanceTime(0)
  expect(getCompanionState()).toBe('companion-idle')

  fireEvent.press(screen.getByRole('switch', { name: 'Monitoring' }))
  await advanceTime(0)
  expect(getCompanionState()).toBe('companion-disabled')
  expect(screen.getAllByText('Monitoring is off')).toHaveLength(6)
})

test('Home says when remarks cannot be saved', async () => {
  const app = await launchRuntime()
  failDatabaseWrites(app.device)
  await app.runtime.remarks.publishRemark({ kind: 'magnet', text: 'An unsaved remark.' })
  await renderApp(app)
  expect(screen.getByText('Remarks aren’t being saved')).toBeOnTheScreen()
  expect(screen.getByText('An unsaved remark.')).toBeOnTheScreen()
})

test('without permissions, Pearl does not claim to be monitoring', async () => {
  const app = await launchRuntime()
  app.device.permissions.store.setState({ motion: 'blocked', locationWhenInUse: 'blocked' })
  app.device.system.cycleForeground()
  await app.clock.advanceTime(0)
  await renderApp(app)
  expect(screen.getByTestId('speech-bubble')).toHaveTextContent(/can’t notice a thing/)
})

test('Home keeps one timer however many remarks it lists, and none in the background', async () => {
  const app = await launchRuntime()
  await app.runtime.settings.updateSettings({ monitoring: false })
  for (let index = 0; index < 20; index++) {
    await app.runtime.remarks.logRemark({ kind: 'answer', text: `Answer ${index}.` })
  }
  await app.clock.advanceTime(10_000)
  const runtimeTimerCount = app.clock.getTimerCount()
  const { advanceTime } = await renderApp(app)
  expect(screen.getAllByTestId('remark-row')).toHaveLength(20)
  expect(app.clock.getTimerCount()).toBe(runtimeTimerCount + 1)

  await act(async () => app.device.system.store.setState({ isForeground: false }))
  await advanceTime(120_000)
  expect(app.clock.getTimerCount()).toBe(runtimeTimerCount)

  await act(async () => app.device.system.store.setState({ isForeground: true }))
  expect(screen.getByTestId('speech-bubble')).toHaveTextContent(/2 min ago/)
})
