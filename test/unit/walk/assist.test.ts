import { formatHazardRemark, HAZARD_PHRASINGS } from '@/lib/walk/hazard-phrases'
import { createPendingPromise } from '@/test/support/promises'
import {
  BUS,
  launchActiveWalk,
  launchWalkApp,
  PERSON,
  rejectCall,
} from '@/test/unit/walk/walk-harness'

describe('darkness', () => {
  test('covering the lens while standing warns and takes the interval’s frame early', async () => {
    const app = await launchActiveWalk()
    app.setLensCovered(true)
    await app.clock.advanceTime(2000)
    expect(app.getSpokenTexts()).toEqual([expect.stringMatching(/^Darkness .*approximate/)])
    expect(await app.readFrames()).toMatchObject([{ hazards: ['dark'] }])

    for (const isCovered of [false, true, false]) {
      app.setLensCovered(isCovered)
      await app.clock.advanceTime(3000)
    }
    app.emitFix(0)
    await app.walkDistance(102)
    const frames = await app.readFrames()
    expect(frames.map(({ hazards }) => hazards)).toEqual([['dark'], [], [], [], []])
    expect(await app.readSessions()).toMatchObject([{ thumbnailPath: frames[1].imagePath }])
  })

  test('the black images of a camera that is starting give no warning', async () => {
    const app = await launchActiveWalk()
    app.device.walk.camera.store.setState({ isReady: false })
    await app.walkDistance(18.75)
    await app.clock.advanceTime(1000)
    app.setLensCovered(true)
    app.device.walk.camera.store.setState({ isReady: true })
    app.emitFix(1.25)
    await app.clock.advanceTime(900)
    app.setLensCovered(false)
    await app.clock.advanceTime(1000)
    expect(await app.readFrames()).toMatchObject([{ hazards: [] }])
    expect(app.getSpokenTexts()).toEqual([])
  })

  test('a dark frame waits for the first fix', async () => {
    const app = await launchWalkApp()
    await app.walk.startWalk()
    app.setLensCovered(true)
    await app.clock.advanceTime(5000)
    expect(app.listFiles()).toEqual([])
    app.emitFix(0)
    await app.clock.advanceTime(0)
    expect(await app.readFrames()).toMatchObject([{ hazards: ['dark'] }])
  })

  test('a frame is tagged from its own pixels when the scene changes at every capture', async () => {
    const app = await launchActiveWalk(5)
    const { camera, frameStore } = app.device.walk
    camera.store.subscribe((state, previousState) => {
      if (state.captureCount > previousState.captureCount)
        app.setLensCovered(state.captureCount % 5 < 3 !== (state.captureCount % 7 === 0))
    })
    await app.walkDistance(60)
    const frames = await app.readFrames()
    const darkFlags = frames.map(({ imagePath }) => frameStore.files.get(imagePath)[0] < 38)
    expect(new Set(darkFlags).size).toBe(2)
    expect(frames.map(({ hazards }) => hazards.includes('dark'))).toEqual(darkFlags)
  })
})

describe('warnings', () => {
  async function listWarningTimesS(app) {
    const remarks = await app.readRemarks('hazard')
    return remarks.map(({ createdAt }) => (createdAt - remarks[0].createdAt) / 1000)
  }

  test.each(HAZARD_PHRASINGS)('“%s” is one approximate sentence with every hazard', (phrasing) => {
    expect(formatHazardRemark(phrasing, ['person', 'largeObject', 'dark'])).toMatch(
      /^Someone, something large and darkness [^.]*approximate[^.]*\.$/
    )
  })

  test('a new hazard gives a haptic at once and is spoken when the cooldown ends', async () => {
    const app = await launchActiveWalk()
    app.setDetections(PERSON)
    await app.clock.advanceTime(3000)
    app.setDetections(PERSON, BUS)
    await app.clock.advanceTime(1000)
    expect(app.device.system.store.getState().hapticCount).toBe(2)
    expect(app.getState().latestAnalysis.hazards).toEqual(['person', 'largeObject'])
    await app.clock.advanceTime(8000)
    expect(await listWarningTimesS(app)).toEqual([0, 10])
    expect(app.getSpokenTexts()[1]).toMatch(/^Someone and something large/)
    expect(app.listFiles()).toEqual([])
  })

  test('after three identical warnings it repeats once a minute until something changes', async () => {
    const app = await launchActiveWalk()
    // The 1 s gap is a missed detection; the 5 s gap is a change.
    for (const [durationS, ...detections] of [
      [40, PERSON],
      [1],
      [109, PERSON],
      [5],
      [12, PERSON],
    ]) {
      app.setDetections(...detections)
      await app.clock.advanceTime(1000 * durationS)
    }
    expect(await listWarningTimesS(app)).toEqual([0, 10, 20, 80, 140, 155, 165])
    expect(app.device.system.store.getState().hapticCount).toBe(2)
  })
})

describe('slow and failing hardware', () => {
  test.each([3000, 12_000])('a model that takes %i ms skips analyses', async (durationMs) => {
    const app = await launchActiveWalk()
    const { store } = app.device.walk.model
    store.setState({ inferenceDurationMs: durationMs })
    await app.walkDistance(75)
    const { inferenceCount } = store.getState()
    expect(inferenceCount).toBeLessThanOrEqual(60_000 / durationMs)

    store.setState({ inferenceDurationMs: 0 })
    await app.clock.advanceTime(15_000)
    expect(store.getState().inferenceCount - inferenceCount).toBeLessThanOrEqual(15)
    expect(app.getState()).toMatchObject({ modelStatus: 'ready', activeWalk: { frameCount: 3 } })
  })

  test('low battery slows the assist to one analysis in 3 s', async () => {
    const app = await launchWalkApp()
    app.device.system.store.setState({ isBatteryLow: true })
    await app.startWalk()
    await app.clock.advanceTime(30_000)
    expect(app.getState().isBatteryLow).toBe(true)
    expect(app.device.walk.camera.store.getState().captureCount).toBe(10)
  })

  test.each([
    ['loadModel', rejectCall],
    ['loadModel', createPendingPromise],
    ['runModel', rejectCall],
    ['runModel', createPendingPromise],
  ])(
    'with %s replaced by %p, frames and the darkness check continue',
    async (methodName, method) => {
      const app = await launchWalkApp()
      const spy = jest.spyOn(app.device.services.modelRunner, methodName).mockImplementation(method)
      await app.startWalk()
      await app.walkDistance(50)
      app.setLensCovered(true)
      await app.clock.advanceTime(2000)
      expect(app.getState().modelStatus).toBe('failed')
      expect((await app.readFrames()).map(({ hazards }) => hazards)).toEqual([[], [], ['dark']])

      spy.mockRestore()
      await app.walk.stopWalk()
      await app.startWalk()
      app.setDetections(PERSON)
      await app.clock.advanceTime(1000)
      expect(app.getState().latestAnalysis.hazards).toContain('person')
    }
  )

  test.each([rejectCall, createPendingPromise])(
    'a camera outage (%p) is reported, then owes one frame',
    async (method) => {
      const app = await launchActiveWalk()
      const spy = jest.spyOn(app.device.services.camera, 'captureImage').mockImplementation(method)
      await app.walkDistance(70)
      expect(app.getState()).toMatchObject({ isCameraAvailable: false, latestAnalysis: null })
      spy.mockRestore()
      await app.clock.advanceTime(8000)
      expect(app.getState()).toMatchObject({
        isCameraAvailable: true,
        activeWalk: { frameCount: 1 },
      })
    }
  )
})
