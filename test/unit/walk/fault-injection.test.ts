import { createPendingPromise } from '@/test/support/promises'
import { launchActiveWalk, launchWalkApp, rejectCall } from '@/test/unit/walk/walk-harness'

const SAVE_STEPS = [
  'camera.captureImage',
  'modelRunner.runModel',
  'frameStore.writeImage',
  'BEGIN',
  'INSERT',
  'UPDATE',
  'COMMIT',
]
const DELETE_STEPS = [
  'BEGIN',
  'DELETE',
  'COMMIT',
  'PRAGMA',
  'frameStore.deletePath',
  'frameStore.clearCaches',
]

/** Runs `command` while the step is delayed, then lets the step take effect. */
const createRace = (command) => (app) => {
  command(app).catch(() => undefined)
  return app.clock.waitForDuration(500)
}

/** Each runs just before its step. A kill before a step is also a kill after the previous one. */
const FAULTS = {
  kill(app) {
    app.killProcess()
    return createPendingPromise()
  },
  failure: rejectCall,
  'late completion': (app) => app.clock.waitForDuration(31_000),
  Stop: createRace((app) => app.walk.stopWalk()),
  'Stop and Start': createRace((app) => app.walk.stopWalk().then(app.walk.startWalk)),
  'Pause and Resume': createRace(async ({ walk }) => [walk.pauseWalk(), walk.resumeWalk()]),
  Delete: createRace((app) => app.walk.deleteWalk(app.sessionId)),
  'Delete all data': createRace((app) => app.runtime.lifecycle.deleteAllData()),
}

/** Records the steps from now on, and runs `injectFault` before the first one named `faultStep`. */
function interceptSteps(app, faultStep?: string, injectFault?) {
  const steps: string[] = []
  function handleStep(step: string) {
    const isFirstMatch = step === faultStep && !steps.includes(step)
    steps.push(step)
    return isFirstMatch ? injectFault(app) : undefined
  }
  app.device.database.setStatementInterceptor((source) => handleStep(source.trim().split(' ')[0]))
  for (const step of [...SAVE_STEPS, ...DELETE_STEPS].filter((name) => name.includes('.'))) {
    const [serviceName, methodName] = step.split('.')
    const service = app.device.services[serviceName]
    const method = service[methodName]
    service[methodName] = async (...parameters) => {
      await handleStep(step)
      return method(...parameters)
    }
  }
  return steps
}

/** Two frames are stored, and the next fix makes the third one due. */
async function launchBeforeThirdFrame() {
  const app = await launchActiveWalk(5)
  await app.walkDistance(13.75)
  await app.clock.advanceTime(1000)
  const earlierFrames = await app.readFrames()
  expect(earlierFrames).toHaveLength(2)
  return { ...app, earlierFrames }
}

async function expectConsistentStorage(app) {
  const frames = await app.readFrames()
  expect(app.listFiles()).toEqual(frames.map(({ imagePath }) => imagePath).sort())
  const sessions = await app.readSessions()
  expect(sessions.reduce((sum, { frameCount }) => sum + frameCount, 0)).toBe(frames.length)
  return frames
}

async function relaunchApp(app) {
  app.killProcess()
  const relaunchedApp = await launchWalkApp(app.device)
  await app.clock.advanceTime(0)
  return relaunchedApp
}

test('the fault lists cover every step of saving and deleting', async () => {
  const app = await launchBeforeThirdFrame()
  const steps = interceptSteps(app)
  app.emitFix(1.25)
  await app.clock.advanceTime(0)
  expect(steps).toEqual(SAVE_STEPS)
  await app.walk.stopWalk()
  steps.length = 0
  await app.walk.deleteWalk(app.sessionId)
  expect(steps).toEqual(DELETE_STEPS)
  expect(app.listFiles()).toEqual([])
})

describe.each(Object.keys(FAULTS))('%s while saving a frame', (faultName) => {
  test.each(SAVE_STEPS)('at %s', async (step) => {
    const app = await launchBeforeThirdFrame()
    const steps = interceptSteps(app, step, FAULTS[faultName])
    app.emitFix(1.25)
    await app.clock.advanceTime(faultName === 'late completion' ? 33_000 : 3000)
    // After a pause, a frame needs a new position.
    app.emitFix(0)
    await app.clock.advanceTime(0)
    expect(steps).toContain(step)
    if (faultName !== 'kill') await expectConsistentStorage(app)

    const frames = await expectConsistentStorage(await relaunchApp(app))
    expect(frames.slice(0, 2)).toEqual(faultName.startsWith('Delete') ? [] : app.earlierFrames)
    if (/failure|late|Pause/.test(faultName)) expect(frames).toHaveLength(3)
  })
})

describe.each(['kill', 'failure', 'late completion', 'Delete'])(
  '%s while deleting a walk',
  (faultName) => {
    test.each(DELETE_STEPS)('at %s', async (step) => {
      const app = await launchBeforeThirdFrame()
      await app.walk.stopWalk()
      const otherSessionId = await app.startWalk(5)
      await app.walkDistance(12.5)
      await app.walk.stopWalk()
      interceptSteps(app, step, FAULTS[faultName])
      let isReportedDeleted = false
      app.walk.deleteWalk(app.sessionId).then(
        () => (isReportedDeleted = true),
        () => undefined
      )
      await app.clock.advanceTime(33_000)
      if (isReportedDeleted) expect(app.listFiles()).toHaveLength(2)

      const frames = await expectConsistentStorage(await relaunchApp(app))
      const isRolledBack = /kill|failure/.test(faultName) && /BEGIN|DELETE|COMMIT/.test(step)
      expect(frames.filter(({ sessionId }) => sessionId === otherSessionId)).toHaveLength(2)
      expect(frames).toHaveLength(isRolledBack ? 4 : 2)
    })
  }
)

test('a disk that fills during the image write leaves no partial file', async () => {
  const app = await launchBeforeThirdFrame()
  app.device.walk.frameStore.store.setState({ freeByteCount: 10 })
  app.emitFix(1.25)
  await app.clock.advanceTime(4000)
  expect(await expectConsistentStorage(app)).toEqual(app.earlierFrames)
  expect(app.getState().activeWalk).toBeNull()
})

test('a slow cleanup at launch keeps the frames of a walk that is resumed meanwhile', async () => {
  const killedApp = await launchBeforeThirdFrame()
  const { frameStore } = killedApp.device.services
  const { listDirectory, writeImage } = frameStore
  const imageWritten = new Promise<void>((resolve) => {
    frameStore.writeImage = (...parameters) =>
      writeImage(...parameters)
        .then(resolve)
        .then(() => killedApp.clock.waitForDuration(500))
  })
  frameStore.listDirectory = (path) => imageWritten.then(() => listDirectory(path))
  const app = await relaunchApp(killedApp)
  await app.walk.resumeInterruptedWalk(killedApp.sessionId)
  await app.walkDistance(10)
  await app.clock.advanceTime(2000)
  expect((await expectConsistentStorage(app)).length).toBeGreaterThan(2)
})

test.each(['retry timer', 'second call'])(
  'a %s completes a failed image deletion',
  async (trigger) => {
    const app = await launchBeforeThirdFrame()
    interceptSteps(app, 'frameStore.deletePath', rejectCall)
    await expect(app.walk.deleteWalk(app.sessionId)).rejects.toThrow('injected failure')
    expect(app.listFiles()).toHaveLength(2)

    await (trigger === 'retry timer'
      ? app.clock.advanceTime(60_000)
      : app.walk.deleteWalk(app.sessionId))
    expect(app.listFiles()).toEqual([])
  }
)

test('images that "Delete all data" could not delete are deleted without a relaunch', async () => {
  const app = await launchBeforeThirdFrame()
  const { frameStore } = app.device.services
  const { deletePath } = frameStore
  frameStore.deletePath = rejectCall
  await expect(app.runtime.lifecycle.deleteAllData()).rejects.toThrow('injected failure')
  await app.clock.advanceTime(90_000)
  expect(app.listFiles()).toHaveLength(2)

  frameStore.deletePath = deletePath
  await app.clock.advanceTime(60_000)
  expect(app.listFiles()).toEqual([])
})
