import { renderApp } from '@/test/support/render-app'
import { launchWithReadings } from '@/test/support/replies'
import { act, fireEvent, screen, within } from '@testing-library/react-native'

const getField = () => screen.getByLabelText('Ask Pearl')

async function renderHome(configureDevice?: Parameters<typeof launchWithReadings>[0]) {
  const app = await launchWithReadings(configureDevice)
  const { advanceTime } = await renderApp(app)
  async function pressButton(name: string) {
    fireEvent.press(screen.getByLabelText(name))
    await advanceTime(0)
  }
  return { ...app, advanceTime, pressButton, recognizer: app.device.replies.recognizer }
}

test('refuses empty and overlong text with a hint, keeps it, and answers once it is valid', async () => {
  const app = await renderHome()
  await app.pressButton('Send question')
  expect(screen.getByText('Type a question first, or tap the mic.')).toBeOnTheScreen()

  fireEvent.changeText(getField(), '🙂'.repeat(301))
  await app.pressButton('Send question')
  expect(screen.getByText('Too long. Keep it to 300 characters.')).toBeOnTheScreen()
  expect(screen.getByText('301/300')).toBeOnTheScreen()
  expect(getField()).toHaveDisplayValue('🙂'.repeat(301))
  expect(await app.readRemarks()).toEqual([])

  fireEvent.changeText(getField(), 'is it raining')
  await app.pressButton('Send question')
  const bubble = within(screen.getByTestId('speech-bubble'))
  expect(bubble.getByText('Let me see…')).toBeOnTheScreen()
  await app.advanceTime(400)
  expect(bubble.getByText(/12 degrees with rain/)).toBeOnTheScreen()
  expect(getField()).toHaveDisplayValue('')
})

test('offers the speech pack download, then the settings for a blocked microphone', async () => {
  const app = await renderHome(({ replies, permissions }) => {
    replies.recognizer.store.setState({ condition: 'modelMissing' })
    permissions.store.setState({ microphone: 'blocked' })
  })
  const showNotice = jest.spyOn(app.runtime.notices, 'showNotice').mockImplementation()
  await app.pressButton('Ask by voice')
  await app.pressButton('Download speech pack')
  expect(showNotice).toHaveBeenCalledWith(expect.objectContaining({ title: 'Download requested' }))
  await app.pressButton('Ask by voice')
  expect(screen.getByText('The microphone isn’t allowed')).toBeOnTheScreen()

  app.device.permissions.store.setState({ microphone: 'granted' })
  act(app.device.system.cycleForeground)
  await app.advanceTime(0)
  expect(screen.queryByText('The microphone isn’t allowed')).toBeNull()
})

test('moves an overlong transcript to the field, and closes the microphone on leaving Home', async () => {
  const app = await renderHome()
  await app.pressButton('Ask by voice')
  act(() => app.recognizer.dictatePhrase('a'.repeat(301)))
  await app.pressButton('Finish and send')
  expect(getField()).toHaveDisplayValue('a'.repeat(301))

  await app.pressButton('Ask by voice')
  expect(app.recognizer.store.getState().isListening).toBe(true)
  await app.pressButton('Places')
  expect(app.recognizer.store.getState().isListening).toBe(false)
})
