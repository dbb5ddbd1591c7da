import { shakePhone, walkStraight } from '@/dev/world/sensor-scenarios'
import { DEFAULT_SETTINGS } from '@/lib/settings'
import { createPendingPromise } from '@/test/support/promises'
import { attachWorld, failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

const PLACE_NAME = 'Zanzibar Allotment'
const PLACE_DETAILS = { name: PLACE_NAME, radiusM: 150, reminderText: '' }

/** A place, a remark and a notification that name it, and a walk that is still recording. */
async function launchInMidWalk() {
  const app = await launchRuntime()
  const { runtime, device, clock } = app
  const { world } = attachWorld(device)
  await runtime.settings.updateSettings({ walkIntervalM: 5 })
  await runtime.places.addPlace(PLACE_DETAILS, world.state)
  expect(await clock.advanceUntilSettled(runtime.walk.startWalk())).toBeNull()
  await clock.advanceUntilSettled(walkStraight(world, 20))
  await runtime.remarks.publishRemark({ kind: 'placeExit', text: `Leaving ${PLACE_NAME}?` })
  await device.services.notifications.postNotification({
    title: PLACE_NAME,
    body: '',
    isSilent: true,
  })
  await clock.advanceTime(0)
  expect(device.walk.frameStore.files.size).toBeGreaterThan(0)
  return { ...app, world }
}

function containsPlaceName(device) {
  return Buffer.from(device.database.exportFile()).includes(PLACE_NAME)
}

function expectErased({ runtime, device }) {
  expect(runtime.lifecycle.store.getState().status).toBe('ready')
  expect(runtime.onboarding.store.getState()).toEqual({ step: 'introduction', isComplete: false })
  expect(runtime.settings.store.getState().monitoring).toBe(false)
  expect(runtime.places.store.getState().places).toEqual([])
  expect(runtime.walk.store.getState().activeWalk).toBeNull()
  expect([...device.walk.frameStore.files.keys()]).toEqual([])
  expect(device.system.store.getState().notifications).toEqual([])
  expect(containsPlaceName(device)).toBe(false)
}

test('the place name is in the database file before a deletion', async () => {
  expect(containsPlaceName((await launchInMidWalk()).device)).toBe(true)
})

test('in mid-walk, with a capture in flight, no image and no place name remain', async () => {
  const app = await launchInMidWalk()
  const { runtime, device, clock, world } = app
  device.walk.camera.store.setState({ captureDurationMs: 1500 })
  const walking = walkStraight(world, 40)
  await clock.advanceTime(5200)

  await clock.advanceUntilSettled(runtime.lifecycle.deleteAllData())
  expect(device.speech.store.getState().isSpeaking).toBe(false)
  await clock.advanceUntilSettled(walking)
  expect(await app.readRemarks()).toEqual([])
  expectErased(app)
})

test('monitoring stays off until first run is complete again', async () => {
  const { runtime, clock, world, readRemarks } = await launchInMidWalk()
  await clock.advanceUntilSettled(runtime.lifecycle.deleteAllData())
  await clock.advanceUntilSettled(shakePhone(world))
  expect(await readRemarks()).toEqual([])

  await runtime.onboarding.acceptStep()
  await clock.advanceUntilSettled(shakePhone(world))
  expect(runtime.settings.store.getState()).toEqual(DEFAULT_SETTINGS)
  expect(await readRemarks()).toMatchObject([{ kind: 'shake' }])
})

test.each(['DELETE FROM questions', 'VACUUM'])(
  'after a kill before "%s", the next launch has no data',
  async (statementPrefix) => {
    const { runtime, device, clock, killProcess } = await launchInMidWalk()
    const interruption = new Promise<void>((resolve) =>
      device.database.setStatementInterceptor((source) => {
        if (!source.startsWith(statementPrefix)) return undefined
        resolve(killProcess())
        return createPendingPromise()
      })
    )
    void runtime.lifecycle.deleteAllData()
    await clock.advanceUntilSettled(interruption, 60_000)

    device.database.setStatementInterceptor(null)
    expectErased(await launchRuntime(device, { isFirstRun: true }))
  }
)

test('on a full disk, deleting the images first lets the rows be deleted', async () => {
  const app = await launchInMidWalk()
  const { frameStore } = app.device.services
  const { deletePath } = frameStore
  const restoreWrites = failDatabaseWrites(app.device)
  frameStore.deletePath = (path) => deletePath(path).then(restoreWrites)
  await app.clock.advanceUntilSettled(app.runtime.lifecycle.deleteAllData())
  expectErased(app)
})

test('a service that hangs is reported, and everything else is deleted', async () => {
  const app = await launchInMidWalk()
  app.device.services.system.clearHttpCache = createPendingPromise
  const deletion = app.clock.advanceUntilSettled(app.runtime.lifecycle.deleteAllData())
  await expect(deletion).rejects.toThrow('timeoutMs')
  expectErased(app)
})

test('a deletion reported as failed is not resumed by a later launch', async () => {
  const { runtime, device, clock, killProcess } = await launchInMidWalk()
  device.database.setStatementInterceptor((source) => {
    if (source.startsWith('DELETE FROM questions')) throw new Error('disk I/O error')
  })
  await expect(clock.advanceUntilSettled(runtime.lifecycle.deleteAllData())).rejects.toThrow('I/O')
  expect(runtime.lifecycle.store.getState().status).toBe('ready')

  killProcess()
  device.database.setStatementInterceptor(null)
  const relaunch = await launchRuntime(device)
  expect(relaunch.runtime.places.store.getState().places).toMatchObject([{ name: PLACE_NAME }])
})
