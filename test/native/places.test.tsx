import { createNodeDevice } from '@/dev/fakes/node-device'
import { createFix, ORIGIN } from '@/test/support/fixes'
import { renderApp } from '@/test/support/render-app'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'
import { act, fireEvent, screen } from '@testing-library/react-native'

const pressButton = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }))

test('adds a place after a failed search and a failed save, keeping what was typed', async () => {
  const app = await launchRuntime()
  const { advanceTime } = await renderApp(app, '/places')
  expect(screen.getByText('No places yet — add where you are')).toBeTruthy()
  pressButton('Add where I am')
  await advanceTime(0)
  expect(screen.getByText('Finding where you are…')).toBeTruthy()
  fireEvent.changeText(screen.getByLabelText('Name'), 'Home')
  await advanceTime(20_000)
  expect(screen.getByText('Couldn’t find where you are')).toBeTruthy()
  expect(screen.getByRole('button', { name: 'Save', disabled: true })).toBeTruthy()

  pressButton('Try again')
  await act(async () => app.device.location.emitFix(createFix(app.clock.getEpochMs(), 0)))
  expect(screen.getByText('Accurate to about 5 m.')).toBeTruthy()
  const freeSpace = failDatabaseWrites(app.device)
  pressButton('Save')
  await advanceTime(0)
  expect(screen.getByText(/^Couldn’t save that/)).toBeTruthy()

  freeSpace()
  pressButton('Save')
  await advanceTime(0)
  expect(screen.getByTestId('place-row')).toHaveTextContent('Home150 mHere')
})

test('the list says why exits are off, and leads to Place edit', async () => {
  const device = await createNodeDevice()
  device.permissions.store.setState({ locationWhenInUse: 'approximate' })
  const app = await launchRuntime(device)
  await app.runtime.places.addPlace({ name: 'Office', radiusM: 100, reminderText: 'badge' }, ORIGIN)
  await app.runtime.settings.updateSettings({ placeExitOn: false })
  const { advanceTime } = await renderApp(app, '/places')
  pressButton('Switch place exits on')
  await advanceTime(0)
  expect(screen.getByText('Places need your precise location')).toBeTruthy()
  expect(screen.queryByText('Here')).toBeNull()

  pressButton(/Office/)
  await advanceTime(0)
  expect(screen.getByLabelText('Reminder (optional)')).toHaveDisplayValue('badge')
})

test('a list of 200 places mounts only the rows near the screen', async () => {
  const app = await launchRuntime()
  for (let index = 0; index < 200; index++) {
    await app.runtime.places.addPlace(
      { name: `Shop ${index}`, radiusM: 50, reminderText: '' },
      ORIGIN
    )
  }
  await renderApp(app, '/places')
  expect(screen.getAllByTestId('place-row').length).toBeLessThan(40)
})
