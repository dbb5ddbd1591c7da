import { createUniformPixels } from '@/dev/fakes/camera'
import { createNodeDevice, type NodeDevice } from '@/dev/fakes/node-device'
import { walkStraight } from '@/dev/world/sensor-scenarios'
import { DAY_MS } from '@/lib/utils/time'
import { renderApp } from '@/test/support/render-app'
import { attachWorld, failDatabaseWrites, launchRuntime } from '@/test/support/runtime'
import { createRemarksStatement, createWalkStatement } from '@/test/support/seed-statements'
import { act, fireEvent, screen, within } from '@testing-library/react-native'

let device: NodeDevice

beforeEach(async () => {
  device = await createNodeDevice()
})

async function openScreen(path: string, seedStatements = '') {
  const app = await launchRuntime(device)
  await app.runtime.database.write([], (sql) => sql.execAsync(seedStatements))
  // A toast animates on real timers, outside `act`, so notices are collected instead of shown.
  app.runtime.notices.showNotice = (notice) => void app.notices.push(notice)
  const { advanceTime } = await renderApp(app, path)

  /** Three rounds: a command or navigation, the screen's query, then the image URI queries. */
  async function waitForQueries() {
    for (let roundIndex = 0; roundIndex < 3; roundIndex++) await advanceTime(50)
  }

  async function pressControl(name: string | RegExp, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }))
    await waitForQueries()
  }

  await waitForQueries()
  return { ...app, advanceTime, pressControl }
}

describe('Walk before a recording', () => {
  test.each([
    ['Walks need the camera', () => device.permissions.store.setState({ camera: 'blocked' })],
    [
      'Walks need your location',
      () => device.permissions.store.setState({ locationWhenInUse: 'denied' }),
    ],
    [
      'Walks need your precise location',
      () => device.permissions.store.setState({ locationWhenInUse: 'approximate' }),
    ],
    ['Location is switched off', () => device.location.store.setState({ isEnabled: false })],
    ['Storage is low', () => device.walk.frameStore.store.setState({ freeByteCount: 1e8 })],
  ])('shows "%s" and disables Start, without a system prompt', async (title, configureDevice) => {
    configureDevice()
    const requestPermission = jest.spyOn(device.services.permissions, 'requestPermission')
    await openScreen('/walk')
    expect(screen.getByText(title)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled()
    expect(requestPermission).not.toHaveBeenCalled()
  })

  test('enables Start once the camera is allowed', async () => {
    device.permissions.store.setState({ camera: 'undetermined' })
    const { pressControl } = await openScreen('/walk')
    await pressControl('Allow camera')
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled()
  })

  test('follows the GPS quality only while it is visible', async () => {
    const { gpsReceiver } = attachWorld(device)
    const { advanceTime, pressControl } = await openScreen('/walk')
    await advanceTime(2000)
    expect(screen.getByText('Good GPS signal')).toBeOnTheScreen()
    gpsReceiver.store.setState({ condition: 'noSignal' })
    await advanceTime(21_000)
    expect(screen.getByText('Looking for GPS')).toBeOnTheScreen()
    expect(device.location.store.getState().profile).toBe('walk')
    await pressControl('Log', 'tab')
    expect(device.location.store.getState().profile).not.toBe('walk')
  })

  test('reports quiet hours and a failure to start', async () => {
    const { runtime, notices, pressControl } = await openScreen('/walk')
    await act(() => runtime.settings.updateSettings({ quietStart: 0, quietEnd: 1439 }))
    expect(screen.getByText('Quiet hours are on')).toBeOnTheScreen()
    failDatabaseWrites(device)
    await pressControl('Start')
    expect(notices).toMatchObject([{ title: 'Couldn’t start the walk' }])
  })
})

describe('Walk during a recording', () => {
  test('shows progress and hazards, pauses, and opens the saved walk on Stop', async () => {
    const { world } = attachWorld(device)
    const { clock, advanceTime, pressControl } = await openScreen('/walk')
    await pressControl('Start')
    await act(() => clock.advanceUntilSettled(walkStraight(world, 50)))
    await advanceTime(1000)
    expect(screen.getByTestId('statistic-Frames')).toHaveTextContent('Frames2')

    device.walk.camera.store.setState({ pixels: createUniformPixels(5) })
    await advanceTime(3000)
    expect(screen.getByTestId('hazard-banner')).toHaveTextContent(/dark ahead.*Approximate/)

    await pressControl('Pause')
    expect(screen.getByText('Walk paused')).toBeOnTheScreen()
    expect(screen.queryByTestId('hazard-banner')).toBeNull()

    await pressControl('Stop')
    expect(screen.getAllByTestId('frame-card')).toHaveLength(3)
  })

  test('starts once on a double tap, and says when location is switched off', async () => {
    const { notices, advanceTime, pressControl } = await openScreen('/walk')
    fireEvent.press(screen.getByLabelText('Start'))
    await pressControl('Start')
    expect(notices).toEqual([])

    device.location.store.setState({ isEnabled: false })
    act(device.system.cycleForeground)
    await advanceTime(1000)
    expect(screen.getByText('Location is switched off')).toBeOnTheScreen()
    expect(screen.getByLabelText('Stop')).toBeOnTheScreen()
  })

  test('says when the camera, the model or the battery limits the hints', async () => {
    device.walk.camera.store.setState({ isReady: false })
    device.system.store.setState({ isBatteryLow: true })
    device.services.modelRunner.loadModel = () => Promise.reject(new Error('Invalid model file'))
    const { advanceTime, pressControl } = await openScreen('/walk')
    await pressControl('Start')
    await advanceTime(5000)
    expect(screen.getByText('Waiting for the camera')).toBeOnTheScreen()
    expect(screen.getByText(/Object warnings are off/)).toBeOnTheScreen()
    expect(screen.getByText(/Low battery/)).toBeOnTheScreen()
  })
})

describe('Walk detail', () => {
  test('mounts few of 2,000 frames, and pages through the filtered ones', async () => {
    const { pressControl } = await openScreen('/walks/walk-2000', createWalkStatement(2000, 0))
    const frameCards = screen.getAllByTestId('frame-card')
    expect(frameCards.length).toBeLessThan(50)
    expect(within(frameCards[2]).getByText('Image missing')).toBeOnTheScreen()
    expect(frameCards[2]).toHaveTextContent(/0:00.*49 m · 48° NE.*51.50284, -0.15960.*Person/)

    await pressControl('Dark 40', 'radio')
    await pressControl(/51.50276, -0.15940/)
    expect(screen.getByRole('button', { name: 'Previous frame' })).toBeDisabled()
    await pressControl('Next frame')
    expect(screen.getByText('Frame 54')).toBeOnTheScreen()
    expect(screen.getByText('2 of 40')).toBeOnTheScreen()
  })

  test('resumes an interrupted walk that has no frames', async () => {
    const { pressControl } = await openScreen(
      '/walks/walk-0',
      createWalkStatement(0, 0, 'interrupted')
    )
    expect(screen.getByText('No frames in this walk')).toBeOnTheScreen()
    await pressControl('Resume')
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen()
  })

  test('goes back to the log from a deep link to an unknown walk', async () => {
    const { pressControl } = await openScreen('/walks/unknown')
    expect(screen.getByText('Walk not found')).toBeOnTheScreen()
    await pressControl('Back')
    expect(screen.getByText('No walks recorded')).toBeOnTheScreen()
  })
})

describe('Log', () => {
  test('deletes a walk by its screen reader action, and reports a failed deletion', async () => {
    const { notices, pressControl } = await openScreen('/log', createWalkStatement(71, 0))
    const walkRow = screen.getByTestId('walk-row')
    expect(walkRow).toHaveTextContent(/1.4 km · 18 min · 71 frames.*1 Jan/)

    async function deleteWalk() {
      fireEvent(walkRow, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
      await pressControl('Delete walk')
    }

    const restoreWrites = failDatabaseWrites(device)
    await deleteWalk()
    expect(notices).toMatchObject([{ title: 'Couldn’t delete the walk' }])
    restoreWrites()
    await deleteWalk()
    expect(screen.getByText('No walks recorded')).toBeOnTheScreen()
  })

  test('lists each day once when a remark from yesterday arrives late', async () => {
    const { runtime, clock, pressControl } = await openScreen('/log')
    for (const [index, ageMs] of [0, DAY_MS, 0].entries()) {
      const createdAt = clock.getEpochMs() - ageMs
      await act(() =>
        runtime.remarks.logRemark({ kind: 'shake', text: `Remark ${index}`, createdAt })
      )
    }
    await pressControl('Remarks', 'radio')
    const texts = screen
      .getAllByText(/^(Today|Yesterday|Remark \d)$/)
      .map(({ props }) => props.children)
    expect(texts).toEqual(['Today', 'Remark 2', 'Remark 0', 'Yesterday', 'Remark 1'])
  })

  test('says why a remark was not spoken, and plays it on request', async () => {
    const { runtime, getSpokenTexts, pressControl } = await openScreen(
      '/log?segment=remarks',
      createRemarksStatement(1, device.clock.getEpochMs())
    )
    await act(() =>
      runtime.remarks.logRemark({
        kind: 'shake',
        text: 'Quite a shake.',
        source: 'watch',
        unspokenReason: 'quietHours',
      })
    )
    await pressControl('Shake', 'radio')
    expect(screen.getByTestId('remark-row')).toHaveTextContent(/Watch.*Rules.*Quiet hours/)
    expect(screen.getByText('Today')).toBeOnTheScreen()
    await pressControl('Play again')
    expect(getSpokenTexts()).toEqual(['Quite a shake.'])

    await pressControl('Hazard', 'radio')
    expect(screen.getByText('No hazard remarks')).toBeOnTheScreen()
  })
})
