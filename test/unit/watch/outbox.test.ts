import { HOUR_MS } from '@/lib/utils/time'
import { HEARTBEAT_INTERVAL_MS } from '@/lib/watch/protocol'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'
import { launchWithWatch } from '@/test/unit/watch/watch-harness'

async function launchWithQueuedRemark() {
  const app = await launchWithWatch()
  app.setLink({ isReachable: false })
  await app.shakeWrist()
  expect(app.getOutbox()).toHaveLength(1)
  return app
}

async function restoreLink(app) {
  app.setLink({ isReachable: true })
  await app.clock.advanceTime(2 * HEARTBEAT_INTERVAL_MS)
}

test('a remark made while unreachable is logged later, once, at its own time', async () => {
  const app = await launchWithQueuedRemark()
  const [{ detectedAt, event }] = app.getOutbox()
  await app.clock.advanceTime(60_000)
  expect(await app.readRemarks()).toEqual([])
  await restoreLink(app)

  expect(await app.readRemarks()).toMatchObject([
    { source: 'watch', createdAt: detectedAt, peakG: event.peakG, text: app.getWatchTexts()[0] },
  ])
  expect(app.getSpokenTexts()).toEqual([])
  expect(app.getOutbox()).toEqual([])
})

test('an event that both devices announced while unreachable keeps one row', async () => {
  const app = await launchWithWatch()
  app.setLink({ isReachable: false })
  await app.shakeBoth()
  app.killProcess()
  const relaunchedApp = await launchRuntime(app.device)
  await restoreLink(app)

  expect(await relaunchedApp.readRemarks()).toMatchObject([{ source: 'phone' }])
  expect(app.getOutbox()).toEqual([])
})

test('the queue and the last-seen time survive a relaunch of the phone app', async () => {
  const app = await launchWithQueuedRemark()
  app.killProcess()
  const relaunchedApp = await launchRuntime(app.device)
  expect(relaunchedApp.runtime.watch.store.getState().lastSeenAt).not.toBeNull()
  await restoreLink(app)
  expect(await relaunchedApp.readRemarks()).toMatchObject([{ source: 'watch' }])
})

test('a remark is not acknowledged until it is stored', async () => {
  const app = await launchWithWatch()
  const restoreWrites = failDatabaseWrites(app.device)
  await app.shakeWrist()
  await app.clock.advanceTime(HEARTBEAT_INTERVAL_MS)
  expect(app.getOutbox()).toHaveLength(1)

  restoreWrites()
  await restoreLink(app)
  expect(await app.readSources()).toEqual(['watch'])
  expect(app.getWatchTexts()).toHaveLength(1)
})

test('a remark that the watch could not speak is logged as unspoken', async () => {
  const app = await launchWithWatch()
  app.watch.speech.store.setState({ condition: 'failing' })
  await app.shakeWrist()
  expect(await app.readRemarks()).toMatchObject([
    { spoken: false, unspokenReason: 'audioUnavailable' },
  ])
})

describe.each([
  [
    'Delete all data',
    ({ lifecycle, onboarding }) =>
      lifecycle.deleteAllData().then(() => onboarding.completeOnboarding()),
  ],
  ['Clear', ({ remarks }) => remarks.clearRemarks()],
])('after %s', (_name, deleteRemarks) => {
  test('an unreachable watch drops its earlier remarks and keeps later ones', async () => {
    const app = await launchWithQueuedRemark()
    await app.clock.advanceUntilSettled(deleteRemarks(app.runtime))
    await app.clock.advanceTime(35_000)
    await app.shakeWrist()
    const [, laterRemark] = app.getOutbox()
    app.killProcess()
    const relaunchedApp = await launchRuntime(app.device)
    await restoreLink(app)

    expect(await relaunchedApp.readRemarks()).toMatchObject([{ id: laterRemark.id }])
    expect(app.watch.session.store.getState()).toMatchObject({ outbox: [], latestText: null })
  })

  test('a late duplicate of a logged remark does not restore it', async () => {
    const app = await launchWithWatch()
    app.setLink({ getDeliveryDelaysMs: () => [50, 20_000] })
    await app.shakeWrist()
    expect(await app.readRemarks()).toHaveLength(1)
    await app.clock.advanceUntilSettled(deleteRemarks(app.runtime))
    await app.clock.advanceTime(30_000)
    expect(await app.readRemarks()).toEqual([])
  })

  test('setting the clock back does not stop new remarks', async () => {
    const app = await launchWithWatch()
    await app.clock.advanceUntilSettled(deleteRemarks(app.runtime))
    app.clock.setEpochMs(app.clock.getEpochMs() - HOUR_MS)
    await restoreLink(app)
    await app.shakeBoth()
    expect(await app.readSources()).toEqual(['watch'])
  })
})
