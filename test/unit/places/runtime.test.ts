import { listPlaces, type PlaceDetails } from '@/db/places'
import type { NodeDevice } from '@/dev/fakes/node-device'
import { rideVehicle, travelTo } from '@/dev/world/location-scenarios'
import { walkStraight } from '@/dev/world/sensor-scenarios'
import type { LocationFix } from '@/lib/device/location'
import { createRuntime } from '@/lib/runtime'
import { MINUTE_MS } from '@/lib/utils/time'
import { createAppProcess } from '@/test/support/app-process'
import { createFix, ORIGIN } from '@/test/support/fixes'
import { createPendingPromise } from '@/test/support/promises'
import { attachWorld, failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

const HOME: PlaceDetails = { name: 'Home', radiusM: 150, reminderText: 'keys' }

async function launchAtHome() {
  const app = await launchRuntime()
  return { ...app, home: await app.runtime.places.addPlace(HOME, ORIGIN) }
}

/** One fix every 20 m at walking pace. */
async function walkBetween({ clock, location }: NodeDevice, fromM: number, toM: number) {
  const stepM = 20 * Math.sign(toM - fromM)
  for (let northM = fromM; northM !== toM + stepM; northM += stepM) {
    location.emitFix(createFix(clock.getEpochMs(), northM, { speedMps: 1.4 }))
    await clock.advanceTime(14_000)
  }
}

/** Runs the location task in a new process, and destroys the process as soon as it resolves. */
async function runHeadlessTask(device: NodeDevice, northM: number, fields?: Partial<LocationFix>) {
  device.system.store.setState({ isForeground: false })
  await device.clock.advanceTime(15_000)
  const { services, killProcess } = createAppProcess(device.services)
  const fixes = [createFix(device.clock.getEpochMs(), northM, fields)]
  await device.clock.advanceUntilSettled(
    createRuntime(services).handleBackgroundFixes(fixes).then(killProcess)
  )
}

test('the location rate rises only during movement near a place', async () => {
  const { device, clock, runtime, readRemarks } = await launchAtHome()
  const { world, gpsReceiver } = attachWorld(device)
  const runScenario = async (scenario: Promise<void>) => {
    await clock.advanceUntilSettled(scenario)
    return device.location.store.getState().profile
  }
  expect(await runScenario(clock.waitForDuration(2000))).toBe('balanced')
  expect(await runScenario(walkStraight(world, 30))).toBe('nearPlace')
  gpsReceiver.injectOutlier()
  expect(await runScenario(clock.waitForDuration(80_000))).toBe('balanced')
  expect(await readRemarks('placeExit')).toEqual([])
  expect(await runScenario(walkStraight(world, 170))).toBe('nearPlace')
  expect(await runScenario(rideVehicle(world, 500))).toBe('balanced')
  expect(runtime.location.store.getState().isTravelling).toBe(true)
  await runScenario(travelTo(world, ORIGIN))
  expect(runtime.places.findPlaceNames(world.state)).toEqual(['Home'])
  expect(await readRemarks('placeExit')).toMatchObject([{ spoken: true }])
  expect(device.system.store.getState().notifications).toEqual([])
})

test('steps raise the location rate of a locked phone before its next fix', async () => {
  const { device, clock } = await launchAtHome()
  const { world } = attachWorld(device)
  device.system.store.setState({ isForeground: false })
  await clock.advanceTime(2000)
  await clock.advanceUntilSettled(walkStraight(world, 30))
  expect(device.location.store.getState().profile).toBe('nearPlace')
})

test('each place’s cooldown survives a restart', async () => {
  const { device, runtime, killProcess } = await launchAtHome()
  await runtime.places.addPlace({ ...HOME, name: 'Park', radiusM: 200 }, ORIGIN)
  await walkBetween(device, 140, 200)
  killProcess()
  const { readRemarks } = await launchRuntime(device)
  await walkBetween(device, 200, 140)
  await walkBetween(device, 140, 260)
  const remarks = await readRemarks('placeExit')
  expect(remarks.map(({ text }) => text.match(/Home|Park/g))).toEqual([['Home'], ['Park']])
})

describe('a headless launch', () => {
  test('logs, notifies and speaks before the task resolves', async () => {
    const { device, killProcess, getSpokenTexts } = await launchAtHome()
    killProcess()
    await runHeadlessTask(device, 200, { speedMps: 1.4 })
    await runHeadlessTask(device, 220, { speedMps: 1.4 })
    const text = 'Leaving Home, are we? Not forgotten anything? Remember: keys.'
    expect(getSpokenTexts()).toEqual([text])
    expect(device.system.store.getState().notifications).toEqual([
      { title: 'Leaving Home', body: text, isSilent: false },
    ])
    const { readRemarks } = await launchRuntime(device)
    expect(await readRemarks()).toMatchObject([{ kind: 'placeExit', text, spoken: true }])
  })

  test('rejects an outlier and confirms an exit with one fix per process', async () => {
    const { device, killProcess, getSpokenTexts } = await launchAtHome()
    killProcess()
    for (const northM of [600, 0, 200, 220]) await runHeadlessTask(device, northM)
    expect(getSpokenTexts()).toEqual([])
    await runHeadlessTask(device, 240)
    expect(getSpokenTexts()).toHaveLength(1)
  })

  test('ignores an old cached fix', async () => {
    const { device, killProcess, getSpokenTexts, clock } = await launchAtHome()
    killProcess()
    await runHeadlessTask(device, 400, {
      speedMps: 1.4,
      epochMs: clock.getEpochMs() - 20 * MINUTE_MS,
    })
    expect(getSpokenTexts()).toEqual([])
  })

  test('notifies silently in quiet hours', async () => {
    const { device, runtime, killProcess, getSpokenTexts } = await launchAtHome()
    await runtime.settings.updateSettings({ quietStart: 11 * 60, quietEnd: 13 * 60 })
    killProcess()
    await runHeadlessTask(device, 200, { speedMps: 1.4 })
    expect(device.system.store.getState().notifications).toMatchObject([{ isSilent: true }])
    expect(getSpokenTexts()).toEqual([])
  })

  test.each(['blocked', 'hanging'])('still speaks when notifications are %s', async (fault) => {
    const { device, killProcess, getSpokenTexts } = await launchAtHome()
    killProcess()
    if (fault === 'blocked') device.permissions.store.setState({ notifications: 'blocked' })
    else device.services.notifications.postNotification = createPendingPromise
    await runHeadlessTask(device, 200, { speedMps: 1.4 })
    expect(device.system.store.getState().notifications).toEqual([])
    expect(getSpokenTexts()).toHaveLength(1)
  })
})

test('monitoring off leaves no location subscription', async () => {
  const { device, runtime, clock, listOpenResources } = await launchAtHome()
  await walkBetween(device, 0, 40)
  await runtime.settings.updateSettings({ monitoring: false })
  await clock.advanceTime(0)
  expect(listOpenResources()).not.toContain('location.subscribe')
  expect(device.location.store.getState().profile).toBeNull()
})

test.each(['monitoring', 'placeExitOn'])(
  'an exit made while %s was off stays silent',
  async (name) => {
    const { device, runtime, readRemarks } = await launchAtHome()
    await runtime.settings.updateSettings({ [name]: false })
    await walkBetween(device, 140, 240)
    await runtime.settings.updateSettings({ [name]: true })
    await walkBetween(device, 240, 320)
    expect(await readRemarks()).toEqual([])
    expect(await runtime.database.read(listPlaces)).toMatchObject([{ insideState: 'outside' }])
  }
)

test('editing a place recomputes its state silently', async () => {
  const { device, runtime, home, readRemarks } = await launchAtHome()
  await walkBetween(device, 80, 120)
  await runtime.places.editPlace(home.id, { ...HOME, radiusM: 50 })
  await walkBetween(device, 120, 200)
  expect(await readRemarks()).toEqual([])
  await runtime.places.editPlace(home.id, { ...HOME, radiusM: 300 })
  expect(await runtime.database.read(listPlaces)).toMatchObject([
    { radiusM: 300, insideState: 'inside' },
  ])
})

test('a deleted place gives no exit', async () => {
  const { device, runtime, home, readRemarks } = await launchAtHome()
  await runtime.places.removePlace(home.id)
  await walkBetween(device, 140, 240)
  expect(await readRemarks()).toEqual([])
  expect(await runtime.database.read(listPlaces)).toEqual([])
})

test('a full disk stops no detection, and the state is stored once there is space', async () => {
  const { device, runtime, getSpokenTexts } = await launchAtHome()
  const freeSpace = failDatabaseWrites(device)
  await expect(runtime.places.addPlace(HOME, ORIGIN)).rejects.toThrow('disk is full')
  await walkBetween(device, 140, 240)
  expect(getSpokenTexts()).toHaveLength(1)
  freeSpace()
  await walkBetween(device, 240, 340)
  expect(await runtime.database.read(listPlaces)).toEqual(runtime.places.store.getState().places)
})

test('15 min of fixes at 1 Hz inside a place write three times', async () => {
  const { device, runtime, clock } = await launchAtHome()
  let writeCount = 0
  runtime.database.subscribe((tables) => (writeCount += Number(tables.includes('places'))))
  for (let index = 0; index <= 900; index++) {
    device.location.emitFix(createFix(clock.getEpochMs(), 0))
    await clock.advanceTime(1000)
  }
  expect(writeCount).toBe(3)
})

test('200 places left on the same fix share one remark', async () => {
  const { device, runtime, readRemarks } = await launchAtHome()
  for (let index = 1; index < 200; index++) {
    await runtime.places.addPlace({ ...HOME, name: `Shop ${index}` }, ORIGIN)
  }
  await walkBetween(device, 140, 240)
  expect(await readRemarks()).toMatchObject([
    { text: expect.stringMatching(/^Leaving Home, Shop 1, .* and 190 other places, .*: keys\.$/) },
  ])
  const places = await runtime.database.read(listPlaces)
  expect(places.filter(({ lastExitAt }) => lastExitAt !== null)).toHaveLength(200)
})

test('deleting all data during an exit leaves no place, remark or notification', async () => {
  const { device, runtime, clock, readRemarks } = await launchAtHome()
  device.system.store.setState({ isForeground: false })
  device.location.emitFix(createFix(clock.getEpochMs(), 200, { speedMps: 1.4 }))
  const addition = runtime.places.addPlace(HOME, ORIGIN)
  await clock.advanceUntilSettled(Promise.all([addition, runtime.lifecycle.deleteAllData()]))
  expect(runtime.places.store.getState().places).toEqual([])
  expect(await readRemarks()).toEqual([])
  expect(device.system.store.getState().notifications).toEqual([])
})

test('leaving a small place just after detection has resumed is announced', async () => {
  const { device, clock, runtime, readRemarks } = await launchRuntime()
  const { world } = attachWorld(device)
  await runtime.places.addPlace({ ...HOME, radiusM: 50 }, world.state)
  await clock.advanceTime(1000)
  await runtime.settings.updateSettings({ placeExitOn: false })
  await runtime.settings.updateSettings({ placeExitOn: true })
  await clock.advanceUntilSettled(walkStraight(world, 200))
  expect(await readRemarks('placeExit')).toHaveLength(1)
})
