import { PERMISSION_NAMES } from '@/lib/device/permissions'
import { launchFreshInstall } from '@/test/support/fresh-install'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

/** Returns the steps that were shown. */
async function runToCompletion(onboarding, command: 'acceptStep' | 'skipStep') {
  const steps = []
  while (!onboarding.store.getState().isComplete && steps.length < 20) {
    steps.push(onboarding.store.getState().step)
    await onboarding[command]()
  }
  return steps
}

test('requests each permission in its own step, and stays complete after a relaunch', async () => {
  const { runtime, device, showPrompt, killProcess } = await launchFreshInstall()
  const steps = await runToCompletion(runtime.onboarding, 'acceptStep')
  expect(steps).toEqual(['introduction', ...PERMISSION_NAMES])
  expect(showPrompt.mock.calls.flat()).toEqual(PERMISSION_NAMES)

  killProcess()
  const relaunch = await launchRuntime(device, { isFirstRun: true })
  expect(relaunch.runtime.onboarding.store.getState().isComplete).toBe(true)
})

test.each(['acceptStep', 'skipStep'] as const)(
  '%s skips the steps whose prerequisite is missing',
  async (command) => {
    const { runtime, showPrompt } = await launchFreshInstall()
    showPrompt.mockResolvedValue('denied')
    expect(await runToCompletion(runtime.onboarding, command)).toEqual([
      'introduction',
      'motion',
      'locationWhenInUse',
      'microphone',
      'camera',
      'notifications',
    ])
  }
)

test('skips permissions that are granted, blocked or not applicable', async () => {
  const { runtime } = await launchFreshInstall({
    statuses: { motion: 'granted', camera: 'blocked', speechRecognition: 'notApplicable' },
  })
  expect(await runToCompletion(runtime.onboarding, 'acceptStep')).toEqual([
    'introduction',
    'locationWhenInUse',
    'locationAlways',
    'microphone',
    'notifications',
  ])
})

test.each([
  ['undetermined', 'locationWhenInUse'],
  ['granted', 'locationAlways'],
  ['blocked', 'microphone'],
] as const)(
  'killed at the location step, with status %s, resumes at %s',
  async (status, expectedStep) => {
    const { runtime, device, killProcess } = await launchFreshInstall()
    await runtime.onboarding.acceptStep()
    await runtime.onboarding.skipStep()
    killProcess()
    device.permissions.store.setState({ locationWhenInUse: status })

    const relaunch = await launchRuntime(device, { isFirstRun: true })
    expect(relaunch.runtime.onboarding.store.getState()).toEqual({
      step: expectedStep,
      isComplete: false,
    })
  }
)

test('a prompt answered after its step was skipped does not skip another', async () => {
  const { runtime, clock, showPrompt } = await launchFreshInstall()
  showPrompt.mockImplementation(() => clock.waitForDuration(1000).then(() => 'granted'))
  await runtime.onboarding.acceptStep()
  const request = runtime.onboarding.acceptStep()
  await runtime.onboarding.skipStep()
  await clock.advanceUntilSettled(request)
  expect(runtime.onboarding.store.getState().step).toBe('locationWhenInUse')
})

test('completes when every request and every write fails', async () => {
  const { runtime, device, showPrompt, notices } = await launchFreshInstall()
  showPrompt.mockRejectedValue(new Error('No activity'))
  failDatabaseWrites(device)
  await runToCompletion(runtime.onboarding, 'acceptStep')
  expect(runtime.onboarding.store.getState().isComplete).toBe(true)
  expect(notices[0]).toMatchObject({ severity: 'warning' })
})

test('completing a second time leaves monitoring as the user set it', async () => {
  const { runtime } = await launchRuntime()
  await runtime.settings.updateSettings({ monitoring: false })
  await runtime.onboarding.completeOnboarding()
  expect(runtime.settings.store.getState().monitoring).toBe(false)
})

test('a skipped permission is neither requested nor subscribed to as a side effect', async () => {
  const { runtime, device, clock, showPrompt, listOpenResources } = await launchFreshInstall()
  await runtime.onboarding.completeOnboarding()
  device.system.cycleForeground()
  await clock.advanceUntilSettled(runtime.monitor.takeSnapshot())
  expect(await clock.advanceUntilSettled(runtime.walk.startWalk())).toBe('cameraDenied')
  await clock.advanceTime(60_000)

  expect(showPrompt).not.toHaveBeenCalled()
  // On iOS, subscribing to the barometer shows the motion prompt.
  expect(listOpenResources().filter((path) => path.startsWith('sensors.'))).toEqual([])
})
