import { createNodeDevice } from '@/dev/fakes/node-device'
import { fillStatuses } from '@/dev/fakes/permissions'
import { HOUR_MS } from '@/lib/utils/time'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'

const addHome = (runtime) =>
  runtime.places.addPlace(
    { name: 'Home', reminderText: '', radiusM: 150 },
    { lat: 51.5, lon: -0.1 }
  )

async function launchPhone(platform, prepareDevice = (_device) => {}) {
  const device = await createNodeDevice({ platform })
  const startService = jest.spyOn(device.services.background, 'startService')
  prepareDevice(device)
  const app = await launchRuntime(device)

  /** The state after pending work has finished. */
  async function readState() {
    await app.clock.advanceTime(0)
    const { isServiceRunning } = device.system.store.getState()
    return { isServiceRunning, ...app.runtime.background.store.getState() }
  }
  await readState()
  return { ...app, startService, readState, getNotification: () => startService.mock.lastCall[0] }
}

describe('Android', () => {
  test("the notification's Stop switches monitoring off, also for the next launch", async () => {
    const { device, readState, killProcess } = await launchPhone('android')
    expect(await readState()).toEqual({ isServiceRunning: true, limitation: null })
    device.system.store.setState({ isForeground: false })
    device.system.emitBackgroundAction('stop')
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: null })
    expect(device.sensors.getSubscriptionCount()).toBe(0)
    killProcess()
    expect((await launchRuntime(device)).runtime.settings.store.getState().monitoring).toBe(false)
  })

  test('the notification shows a snooze until it ends', async () => {
    const { device, clock, getNotification } = await launchPhone('android')
    device.system.store.setState({ isForeground: false })
    device.system.emitBackgroundAction('snooze')
    expect(getNotification()).toMatchObject({
      body: 'Hushed until 13:00.',
      actions: [{ action: 'stop' }],
    })
    clock.setEpochMs(clock.getEpochMs() + HOUR_MS)
    await clock.advanceTime(15_000)
    expect(getNotification().actions).toMatchObject([{ action: 'snooze' }, { action: 'stop' }])
  })

  test('the service waits for a permission and never prompts for one', async () => {
    const { device, readState } = await launchPhone('android', ({ permissions }) => {
      permissions.store.setState(fillStatuses('undetermined'))
    })
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: null })
    expect(device.permissions.store.getState()).toMatchObject(fillStatuses('undetermined'))
    device.permissions.store.setState({ motion: 'granted' })
    device.system.cycleForeground()
    expect(await readState()).toEqual({ isServiceRunning: true, limitation: null })
  })

  test('the service stops when every detector is off', async () => {
    const { runtime, readState, startService } = await launchPhone('android')
    await addHome(runtime)
    startService.mockClear()
    await runtime.settings.updateSettings({ floorOn: false, shakeOn: false, magnetOn: false })
    expect(await readState()).toMatchObject({ isServiceRunning: true })
    await runtime.settings.updateSettings({ placeExitOn: false })
    expect(await readState()).toMatchObject({ isServiceRunning: false })
    expect(startService).not.toHaveBeenCalled()
  })

  test('with only location permitted, the service runs only while there is a place', async () => {
    const { runtime, readState } = await launchPhone('android', ({ permissions }) => {
      permissions.store.setState({ motion: 'blocked' })
    })
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: null })
    const home = await addHome(runtime)
    expect(await readState()).toMatchObject({ isServiceRunning: true })
    await runtime.places.removePlace(home.id)
    expect(await readState()).toMatchObject({ isServiceRunning: false })
  })

  test('a background launch starts the service only once the app is opened', async () => {
    const { device, readState } = await launchPhone('android', ({ system }) => {
      system.store.setState({ isForeground: false })
    })
    expect(await readState()).toMatchObject({ isServiceRunning: false })
    device.system.store.setState({ isForeground: true })
    expect(await readState()).toMatchObject({ isServiceRunning: true })
  })

  test.each([
    ['is refused', () => Promise.reject(new Error('ERR_SERVICE_REFUSED'))],
    ['hangs', createPendingPromise],
  ])(
    'a start that %s is reported, and retried on the next foreground',
    async (_description, failStart) => {
      const { device, clock, readState, startService } = await launchPhone(
        'android',
        ({ services }) => {
          services.background.startService.mockImplementation(failStart)
        }
      )
      await clock.advanceTime(5000)
      expect(await readState()).toEqual({ isServiceRunning: false, limitation: 'serviceFailed' })
      startService.mockRestore()
      device.system.cycleForeground()
      expect(await readState()).toEqual({ isServiceRunning: true, limitation: null })
    }
  )

  test('a walk runs the service while monitoring is off, except in a pause', async () => {
    const { runtime, clock, readState, getNotification } = await launchPhone('android')
    await runtime.settings.updateSettings({ monitoring: false })
    expect(await clock.advanceUntilSettled(runtime.walk.startWalk())).toBeNull()
    expect(await readState()).toMatchObject({ isServiceRunning: true })
    expect(getNotification()).toMatchObject({ title: 'Recording your walk', actions: [] })
    runtime.walk.pauseWalk()
    expect(await readState()).toMatchObject({ isServiceRunning: false })
    runtime.walk.resumeWalk()
    expect(await readState()).toMatchObject({ isServiceRunning: true })
    await clock.advanceUntilSettled(runtime.walk.stopWalk())
    expect(await readState()).toMatchObject({ isServiceRunning: false })
  })

  test('stopping the runtime during a snooze leaves no service, timer or subscription', async () => {
    const { runtime, clock, readState, listOpenResources } = await launchPhone('android')
    await runtime.remarks.setSnoozed(true)
    await clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: null })
    expect(listOpenResources()).toEqual([])
  })

  test('a build without the local module reports the limitation', async () => {
    const { readState } = await launchPhone('android', ({ services }) => {
      services.background.mechanism = 'none'
    })
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: 'unsupported' })
  })
})

describe('iOS', () => {
  test('location updates run exactly while monitoring is on, also without places', async () => {
    const { device, runtime, readState } = await launchPhone('ios')
    await runtime.settings.updateSettings({ placeExitOn: false })
    expect(await readState()).toEqual({ isServiceRunning: false, limitation: null })
    expect(device.location.store.getState().profile).toBe('balanced')
    await runtime.settings.updateSettings({ monitoring: false })
    await readState()
    expect(device.location.store.getState().profile).toBeNull()
  })

  test.each([
    [
      'locationPermission',
      ({ permissions }) => permissions.store.setState({ locationWhenInUse: 'blocked' }),
    ],
    ['locationDisabled', ({ location }) => location.store.setState({ isEnabled: false })],
  ])('the limitation %s is reported while monitoring is on', async (limitation, prepareDevice) => {
    const { runtime, readState } = await launchPhone('ios', prepareDevice)
    expect(await readState()).toMatchObject({ limitation })
    await runtime.settings.updateSettings({ monitoring: false })
    expect(await readState()).toMatchObject({ limitation: null })
  })
})

test('stopping while a service call hangs leaves no timer', async () => {
  const { runtime, clock, listOpenResources } = await launchPhone('android', (device) => {
    device.services.background.startService = createPendingPromise
  })
  await clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
  expect(listOpenResources()).toEqual([])
})
