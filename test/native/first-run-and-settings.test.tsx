import { TimePicker } from '@/adapters/time-picker'
import { createNodeDevice } from '@/dev/fakes/node-device'
import { PERMISSION_NAMES } from '@/lib/device/permissions'
import { launchFreshInstall } from '@/test/support/fresh-install'
import { renderApp } from '@/test/support/render-app'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

// On Android the library requires its native module at import.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open() {} } }
)

const platform = Platform.OS as 'ios' | 'android'
const isIos = platform === 'ios'

async function openScreen(app, path?: string) {
  const { advanceTime } = await renderApp(app, path)
  async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }))
    await advanceTime(0)
  }
  return { ...app, advanceTime, pressControl }
}

async function openSettings() {
  return openScreen(await launchRuntime(await createNodeDevice({ platform })), '/settings')
}

test('first run guards a deep link, then leads through every step to Home', async () => {
  const { pressControl } = await openScreen(
    await launchFreshInstall({ platform }),
    '/settings/privacy'
  )
  expect(screen.getByText('Everything stays on this device')).toBeOnTheScreen()
  expect(screen.queryAllByText(/silent switch/)).toHaveLength(isIos ? 1 : 0)
  await pressControl('Get started')
  for (const stepIndex of PERMISSION_NAMES.keys()) {
    expect(screen.getByLabelText(`Step ${stepIndex + 1} of 7`)).toBeOnTheScreen()
    await pressControl('Continue')
  }
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen()
})

test('the notice on Home requests a skipped permission', async () => {
  const app = await launchFreshInstall({ platform })
  await app.runtime.onboarding.completeOnboarding()
  const { pressControl } = await openScreen(app)
  expect(screen.queryAllByLabelText(/only while Clamour is open/)).toHaveLength(isIos ? 1 : 0)
  await pressControl(/features are off/)
  await pressControl('Allow camera')
  expect(app.showPrompt.mock.calls).toEqual([['camera']])
  expect(screen.queryByLabelText('Allow camera')).toBeNull()
})

test('Settings shows the disclaimers, plays a sample and opens its pages', async () => {
  const { pressControl, advanceTime, getSpokenTexts } = await openSettings()
  expect(screen.getAllByText(/guarantees neither safety nor accuracy/)).toHaveLength(5)
  await pressControl('Play a sample')
  await advanceTime(10_000)
  expect(getSpokenTexts()).toEqual([expect.stringContaining('how I sound')])
  expect(screen.queryAllByText('Battery optimisation is on')).toHaveLength(isIos ? 0 : 1)
  expect(screen.getByText(/^\d+ KB$/)).toBeOnTheScreen()
  await pressControl('Quiet hours', 'switch')
  expect(screen.getByText(/22:00 to 7:00/)).toBeOnTheScreen()
  await pressControl('Restore defaults')
  await pressControl('Restore')
  expect(screen.getByRole('switch', { name: 'Quiet hours' })).not.toBeChecked()

  for (const [linkName, expectedText] of [
    [/^Permissions/, /Background location/],
    [/^Privacy/, /IP address.*90 days/],
    [/^Credits/, /CC BY 4\.0/],
  ]) {
    await pressControl(linkName, 'link')
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    await pressControl('Back')
  }
})

test('Delete all data reports a failure, and on success shows progress, then first run', async () => {
  const { device, clock, pressControl, advanceTime } = await openSettings()
  const restoreWrites = failDatabaseWrites(device)
  device.services.system.clearHttpCache = () => clock.waitForDuration(1000)
  for (const expectedText of ['Couldn’t delete everything', 'Hello, dear. I’m Pearl.']) {
    await pressControl('Settings', 'tab')
    await pressControl('Delete all data')
    await pressControl('Delete everything')
    expect(screen.getByText('Deleting everything')).toBeOnTheScreen()
    await advanceTime(1000)
    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    restoreWrites()
  }
})

test('an unknown link leads back to Home', async () => {
  const { pressControl } = await openScreen(await launchRuntime(), '/unknown')
  await pressControl('Back to Clamour')
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen()
})

test('a database that will not open offers a retry, which keeps the data', async () => {
  const { device, killProcess } = await launchRuntime()
  killProcess()
  jest.spyOn(device.services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'))
  const { pressControl } = await openScreen(await launchRuntime(device))
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen()
  await pressControl('Try again')
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('a database from a newer version asks for an update', async () => {
  const device = await createNodeDevice()
  await (await device.database.openConnection()).execAsync('PRAGMA user_version = 999')
  await openScreen(await launchRuntime(device))
  expect(screen.getByText('Clamour needs an update')).toBeOnTheScreen()
})

test('the error boundary catches a render error and recovers', async () => {
  const { runtime, pressControl } = await openSettings()
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  act(() => runtime.settings.store.setState({ voiceRate: null }))
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  consoleError.mockRestore()
  runtime.settings.store.setState({ voiceRate: 1 })
  await pressControl('Try again')
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen()
})

test('the time picker converts between a minute of the day and the library’s date', () => {
  const onChange = jest.fn()
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {})
  const selectedDate = new Date(2027, 2, 28, 1, 30)
  render(
    <TimePicker
      label="Start"
      minuteOfDay={1335}
      textColor="black"
      accentColor="red"
      onChange={onChange}
    />
  )

  let displayedDate: Date
  if (isIos) {
    const picker = screen.getByLabelText('Start')
    displayedDate = new Date(picker.props.date)
    fireEvent(picker, 'change', { nativeEvent: { timestamp: selectedDate.getTime() } })
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Start, 22:15' }))
    const [options] = openDialog.mock.calls[0]
    displayedDate = options.value
    options.onValueChange(null, selectedDate)
  }
  expect([displayedDate.getHours(), displayedDate.getMinutes()]).toEqual([22, 15])
  expect(onChange.mock.calls).toEqual([[90]])
})
