import { fillStatuses } from '@/dev/fakes/permissions'
import { listDisabledFeatures } from '@/lib/permission-effects'
import { launchFreshInstall } from '@/test/support/fresh-install'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'

test.each([
  [{ speechRecognition: 'notApplicable' }, []],
  [{ motion: 'undetermined' }, ['floor changes', 'shakes', 'magnets', 'steps']],
  [
    { locationWhenInUse: 'blocked', locationAlways: 'blocked', camera: 'denied' },
    ['heading', 'weather', 'place exits', 'walks'],
  ],
  [{ locationWhenInUse: 'approximate' }, ['place exits', 'walks']],
  [{ locationAlways: 'denied' }, ['place exits while Clamour is closed']],
  [{ microphone: 'denied', speechRecognition: 'blocked' }, ['voice questions']],
  [{ camera: 'blocked', notifications: 'blocked' }, ['walks', 'notifications']],
] as const)('statuses %j disable %j', (statuses, expectedFeatures) => {
  expect(listDisabledFeatures({ ...fillStatuses('granted'), ...statuses })).toEqual(
    expectedFeatures
  )
})

test.each([
  ['granted', ['locationWhenInUse', 'locationAlways']],
  ['blocked', ['locationWhenInUse']],
] as const)(
  'a request for locationAlways answered %s prompts for %j',
  async (answer, expectedNames) => {
    const { runtime, showPrompt } = await launchFreshInstall()
    showPrompt.mockResolvedValue(answer)
    await runtime.permissions.requestOrOpenSettings('locationAlways')
    expect(showPrompt.mock.calls.flat()).toEqual(expectedNames)
  }
)

test.each([
  ['camera', { camera: 'blocked' }],
  ['locationWhenInUse', { locationWhenInUse: 'approximate' }],
  ['locationAlways', { locationWhenInUse: 'blocked' }],
] as const)('a request for %s with %j opens the system settings', async (name, statuses) => {
  const { runtime, showPrompt, showSettings } = await launchFreshInstall({ statuses })
  await runtime.permissions.requestOrOpenSettings(name)
  expect(showSettings).toHaveBeenCalledTimes(1)
  expect(showPrompt).not.toHaveBeenCalled()
})

test('a change in the system settings applies on return, even after a slower earlier read', async () => {
  const { runtime, device, clock } = await launchRuntime()
  jest
    .spyOn(device.services.permissions, 'getStatus')
    .mockImplementationOnce(() => clock.waitForDuration(2000).then(() => 'granted'))
  device.system.cycleForeground()
  await clock.advanceTime(100)
  device.permissions.store.setState({ motion: 'blocked' })
  device.system.cycleForeground()
  await clock.advanceTime(5000)
  expect(runtime.permissions.hasPermission('motion')).toBe(false)
})

test('a status read that hangs keeps the last status and leaves no timer after stop', async () => {
  const { runtime, device, clock, listOpenResources } = await launchRuntime()
  device.services.permissions.getStatus = createPendingPromise
  device.system.cycleForeground()
  await clock.advanceUntilSettled(runtime.lifecycle.stopRuntime())
  expect(runtime.permissions.store.getState()).toEqual(fillStatuses('granted'))
  expect(listOpenResources()).toEqual([])
})

test('a prompt that is answered after the runtime has stopped starts no timer', async () => {
  const { runtime, device, clock, listOpenResources } = await launchRuntime()
  device.services.permissions.requestPermission = () =>
    clock.waitForDuration(1000).then(() => 'granted')
  device.services.permissions.getStatus = createPendingPromise
  void runtime.permissions.requestPermission('camera')
  await runtime.lifecycle.stopRuntime()
  await clock.advanceTime(1000)
  expect(listOpenResources()).toEqual([])
})
