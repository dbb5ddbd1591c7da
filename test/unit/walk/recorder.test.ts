import { getTotalFrameByteCount, listLatestWalkFrames } from '@/db/walk-frames'
import { climbStairs, turnPhone } from '@/dev/world/sensor-scenarios'
import { walkMeasuredDistance } from '@/dev/world/walk-scenarios'
import { computeDistanceM } from '@/lib/location/geodesy'
import { createPendingPromise } from '@/test/support/promises'
import { attachWorld, failDatabaseWrites } from '@/test/support/runtime'
import { launchActiveWalk, launchWalkApp, ORIGIN } from '@/test/unit/walk/walk-harness'

describe('frames', () => {
  test.each([
    [20, 5],
    [5, 20],
    [100, 1],
  ])('100 m at %i m gives %i frames', async (intervalM, frameCount) => {
    const app = await launchActiveWalk(intervalM)
    await app.walkDistance(100)
    expect(await app.walk.stopWalk()).toBe(app.sessionId)

    const frames = await app.readFrames()
    expect(frames.map(({ idx }) => idx)).toEqual([...Array(frameCount).keys()])
    expect(frames.at(-1)).toMatchObject({ headingDeg: 90, altM: 30, hazards: [] })
    expect(computeDistanceM(ORIGIN, frames[0])).toBeGreaterThan(intervalM - 1.5)
    expect(computeDistanceM(ORIGIN, frames.at(-1))).toBeGreaterThan(98)
    expect(await app.readSessions()).toMatchObject([
      {
        state: 'saved',
        frameCount,
        durationMs: 80_000,
        distanceM: expect.closeTo(100, 0),
        thumbnailPath: frames[0].imagePath,
      },
    ])
    const { read } = app.runtime.database
    expect(await read(getTotalFrameByteCount)).toBe(1000 * frameCount)
    expect(await read((sql) => listLatestWalkFrames(sql, app.sessionId, 1))).toEqual(
      frames.slice(-1)
    )
  })

  test('fixes worse than 50 m add no distance and no frame', async () => {
    const app = await launchActiveWalk()
    await app.walkDistance(50, { accuracyM: 51 })
    expect(app.getState().activeWalk).toMatchObject({ distanceM: 0, frameCount: 0 })
  })

  test('one fix that covers three intervals saves one frame', async () => {
    const app = await launchActiveWalk(5)
    await app.walkDistance(20)
    await app.clock.advanceTime(13_000)
    app.emitFix(16.25, { speedMps: 1.25 })
    await app.clock.advanceTime(3000)
    expect(app.getState().activeWalk.distanceM).toBeGreaterThan(30)
    expect(app.getState().activeWalk.frameCount).toBe(5)
  })

  test('the frame count holds when intervals end during a capture', async () => {
    const app = await launchActiveWalk(5)
    app.device.walk.camera.store.setState({ captureDurationMs: 4200 })
    await app.walkDistance(100)
    await app.clock.advanceTime(15_000)
    expect(app.getState().activeWalk.frameCount).toBe(20)
  })

  test.each([
    [
      'the preview is unmounted',
      (device, isReady) => device.walk.camera.store.setState({ isReady }),
    ],
    [
      'the screen is locked',
      (device, isForeground) => device.system.store.setState({ isForeground }),
    ],
  ])('while %s, only frames and hints stop', async (_condition, setAvailable) => {
    const app = await launchActiveWalk()
    await app.walkDistance(25)
    setAvailable(app.device, false)
    await app.walkDistance(50)
    expect(app.getState()).toMatchObject({
      isCameraAvailable: false,
      latestAnalysis: null,
      activeWalk: { frameCount: 1, distanceM: expect.closeTo(75, 0) },
    })
    setAvailable(app.device, true)
    await app.walkDistance(10)
    expect(app.getState()).toMatchObject({ isCameraAvailable: true, activeWalk: { frameCount: 2 } })
  })

  test('altitude follows the barometer and heading the compass, also with monitoring off', async () => {
    const app = await launchWalkApp()
    const { world, gpsReceiver } = attachWorld(app.device)
    await app.runtime.settings.updateSettings({ monitoring: false })
    await app.walk.startWalk()
    await app.clock.advanceUntilSettled(walkMeasuredDistance(world, 25))
    gpsReceiver.store.setState({ condition: 'noSignal' })
    const startAltitudeM = app.getState().activeWalk.altitudeM
    expect(Math.abs(startAltitudeM - world.state.heightM)).toBeLessThan(2)

    await app.clock.advanceUntilSettled(climbStairs(world, 2))
    await app.clock.advanceUntilSettled(app.runtime.monitor.setReference())
    await app.clock.advanceUntilSettled(turnPhone(world, 90))
    await app.clock.advanceTime(2000)
    const { altitudeM, headingDeg } = app.getState().activeWalk
    expect(Math.abs(altitudeM - startAltitudeM - 6)).toBeLessThan(1)
    expect(headingDeg).toBeCloseTo(world.state.headingDeg, 0)
  })
})

describe('session', () => {
  test('a pause adds neither distance nor duration, and lets the screen sleep', async () => {
    const app = await launchActiveWalk()
    const isScreenAwake = () => app.device.system.store.getState().isScreenWakeLockEnabled
    await app.walkDistance(25)
    app.walk.pauseWalk()
    await app.walkDistance(50)
    expect(app.getState()).toMatchObject({ latestAnalysis: null, activeWalk: { isPaused: true } })
    expect(isScreenAwake()).toBe(false)
    app.walk.resumeWalk()
    await app.walkDistance(25)
    expect(isScreenAwake()).toBe(true)
    await app.walk.stopWalk()
    expect(isScreenAwake()).toBe(false)
    expect(await app.readSessions()).toMatchObject([
      { durationMs: 40_000, distanceM: expect.closeTo(49, -0.5), frameCount: 2 },
    ])
  })

  test('a kill loses at most 3 s, and the interrupted walk resumes at its own interval', async () => {
    const killedApp = await launchActiveWalk()
    await killedApp.walkDistance(55)
    killedApp.killProcess()
    await killedApp.clock.advanceTime(600_000)

    const app = await launchWalkApp(killedApp.device)
    const [session] = await app.readSessions()
    expect(session).toMatchObject({ state: 'interrupted', frameCount: 2, durationMs: 42_000 })
    expect(session.distanceM).toBeGreaterThan(50)
    await app.runtime.settings.updateSettings({ walkIntervalM: 5 })
    expect(await app.walk.resumeInterruptedWalk(session.id)).toBeNull()
    await app.walkDistance(20)
    await app.walk.stopWalk()
    expect(await app.readSessions()).toMatchObject([
      { state: 'saved', frameCount: 3, durationMs: 58_000 },
    ])
    expect(await app.walk.resumeInterruptedWalk(session.id)).not.toBeNull()
  })

  test('Start pressed twice makes one walk, and Stop pressed twice saves it once', async () => {
    const { walk, readSessions } = await launchWalkApp()
    expect(await Promise.all([walk.startWalk(), walk.startWalk()])).toEqual([
      null,
      'alreadyRecording',
    ])
    const [id, secondId] = await Promise.all([walk.stopWalk(), walk.stopWalk()])
    expect(secondId).toBeNull()
    expect(await readSessions()).toMatchObject([{ id, state: 'saved' }])
  })

  test.each([
    ['cameraDenied', { camera: 'denied' }],
    ['locationDenied', { locationWhenInUse: 'blocked' }],
    ['locationApproximate', { locationWhenInUse: 'approximate' }],
  ])('%s blocks Start', async (expectedFailure, statuses) => {
    const app = await launchWalkApp()
    app.device.services.permissions.getStatus = async (name) => statuses[name] ?? 'granted'
    app.device.system.cycleForeground()
    await app.clock.advanceTime(0)
    expect(await app.walk.startWalk()).toBe(expectedFailure)
    expect(await app.readSessions()).toEqual([])
  })

  test('under 200 MB the walk stops with one notice, and Start is blocked', async () => {
    const app = await launchActiveWalk()
    app.device.walk.frameStore.store.setState({ freeByteCount: 200e6 })
    await app.walkDistance(25)
    app.device.walk.frameStore.store.setState({ freeByteCount: 200e6 - 1 })
    await app.walkDistance(25)
    expect(app.notices).toMatchObject([{ title: 'Walk stopped: storage is low' }])
    expect(await app.readSessions()).toMatchObject([{ state: 'saved', frameCount: 1 }])
    expect(await app.walk.startWalk()).toBe('storageLow')
  })

  test('on a full disk Stop ends the walk and saves it once there is space', async () => {
    const app = await launchActiveWalk()
    await app.walkDistance(25)
    const freeSpace = failDatabaseWrites(app.device)
    await app.walkDistance(40)
    await app.walk.stopWalk()
    expect(app.notices.map(({ title }) => title)).toEqual([
      'Couldn’t save a frame',
      'Couldn’t finish saving the walk',
    ])
    expect(await app.walk.startWalk()).toBe('writeFailed')
    freeSpace()
    await app.clock.advanceTime(10_000)
    expect(await app.readSessions()).toMatchObject([{ state: 'saved', durationMs: 52_000 }])
    expect(app.listFiles()).toHaveLength(1)
  })

  test('stopping the runtime leaves nothing open while every walk service hangs', async () => {
    const app = await launchWalkApp()
    const { camera, modelRunner, frameStore } = app.device.services
    camera.captureImage = modelRunner.loadModel = frameStore.getFreeByteCount = createPendingPromise
    await app.startWalk()
    await app.walkDistance(5)
    await app.runtime.lifecycle.stopRuntime()
    expect(app.listOpenResources()).toEqual([])
  })

  test('deleting an unknown walk deletes no image', async () => {
    const app = await launchActiveWalk()
    await app.walkDistance(25)
    await app.walk.deleteWalk('')
    expect(app.listFiles()).toHaveLength(1)
  })
})
