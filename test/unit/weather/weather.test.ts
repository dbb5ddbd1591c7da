import { listWeatherCacheEntries } from '@/db/weather-cache'
import { HOUR_MS, MINUTE_MS } from '@/lib/utils/time'
import { launchWithReadings } from '@/test/support/replies'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

const REPORT_TEXT = '12 degrees with rain'

/** Fetches once. The world is then paused, so that minutes of virtual time cost nothing. */
async function launchWithCachedReport() {
  const app = await launchWithReadings()
  await app.askQuestion('weather')
  app.world.setRunning(false)
  return {
    ...app,
    readCacheRows: () => app.runtime.database.read(listWeatherCacheEntries),
    askForWeatherAt(lat = 51.5073, lon = -0.1657) {
      const epochMs = app.clock.getEpochMs()
      app.device.location.emitFix({
        lat,
        lon,
        epochMs,
        accuracyM: 10,
        altitudeM: null,
        speedMps: 0,
        courseDeg: null,
      })
      return app.askQuestion('weather')
    },
  }
}

test('sends rounded coordinates, and caches by them', async () => {
  const app = await launchWithCachedReport()
  await app.askForWeatherAt(51.5149, -0.1749)
  await app.clock.advanceTime(1000)
  await app.askForWeatherAt(51.4779, -0.0015)
  expect(app.getWeatherRequests()).toEqual([
    { lat2: 51.51, lon2: -0.17 },
    { lat2: 51.48, lon2: 0 },
  ])
})

test('serves a report for 30 min, then deletes its row', async () => {
  const app = await launchWithCachedReport()
  await app.clock.advanceTime(30 * MINUTE_MS - 1)
  expect((await app.askForWeatherAt()).text).toContain(REPORT_TEXT)
  expect(app.getWeatherRequests()).toHaveLength(1)
  await app.clock.advanceTime(1)
  expect(await app.readCacheRows()).toEqual([])
  await app.askForWeatherAt()
  expect(app.getWeatherRequests()).toHaveLength(2)
})

test.each([
  [10 * MINUTE_MS, 1],
  [HOUR_MS, 0],
  [-HOUR_MS, 0],
])('a relaunch %d ms later keeps %d rows', async (offsetMs, expectedRowCount) => {
  const app = await launchWithCachedReport()
  app.killProcess()
  app.clock.setEpochMs(app.clock.getEpochMs() + offsetMs)
  const { runtime } = await launchRuntime(app.device)
  expect(await runtime.database.read(listWeatherCacheEntries)).toHaveLength(expectedRowCount)
})

test('offline, the summary has every other value at once', async () => {
  const app = await launchWithReadings(({ system }) => system.store.setState({ isOnline: false }))
  const reply = await app.requestStatus()
  expect(reply).toMatchObject({ kind: 'status', spoken: true, hasWeather: false, latencyMs: 0 })
  expect(reply.text).toMatch(/level with your reference.*north-east.*0 steps.*weather unavailable/)
  expect(app.getWeatherRequests()).toEqual([])
})

test('offline, adds a cached report with its age', async () => {
  const app = await launchWithCachedReport()
  await app.clock.advanceTime(12 * MINUTE_MS)
  app.device.system.store.setState({ isOnline: false })
  const reply = await app.askForWeatherAt()
  expect(reply.text).toContain(
    `weather unavailable while you’re offline. 12 minutes ago it was ${REPORT_TEXT}.`
  )
  expect(reply.hasWeather).toBe(true)
})

test('offline, finds the cached report after a relaunch with monitoring off', async () => {
  const app = await launchWithCachedReport()
  await app.runtime.settings.updateSettings({ monitoring: false })
  app.killProcess()
  app.device.system.store.setState({ isOnline: false })
  const { clock, runtime, readRemarks } = await launchRuntime(app.device)
  await clock.advanceUntilSettled(runtime.replies.askQuestion('weather'))
  expect((await readRemarks()).at(-1)?.text).toContain(`it was ${REPORT_TEXT}`)
})

test.each(['hanging', 'failing', 'malformed'] as const)(
  'a %s source is not cached and delays the summary by at most 5 s',
  async (condition) => {
    const app = await launchWithReadings(({ replies }) =>
      replies.weather.store.setState({ condition })
    )
    const reply = await app.requestStatus()
    expect(reply.text).toMatch(/north-east.*weather unavailable/)
    expect(reply.latencyMs).toBeLessThanOrEqual(5000)
    app.device.replies.weather.store.setState({ condition: 'working' })
    await app.clock.advanceTime(0)
    expect((await app.requestStatus()).text).toContain(REPORT_TEXT)
  }
)

test('concurrent requests share one fetch', async () => {
  const app = await launchWithReadings()
  const { replies } = app.runtime
  await app.clock.advanceUntilSettled(
    Promise.all([replies.requestStatus(), replies.askQuestion('is it raining')])
  )
  expect((await app.readRemarks()).map(({ hasWeather }) => hasWeather)).toEqual([true, true])
  expect(app.getWeatherRequests()).toHaveLength(1)
})

test('fetches nothing without a fix', async () => {
  const app = await launchRuntime()
  await app.clock.advanceUntilSettled(app.runtime.replies.requestStatus(), 5500)
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('weather unavailable')])
  expect(app.device.replies.weather.store.getState().requests).toEqual([])
})

test('speaks and caches the report on a full disk', async () => {
  const app = await launchWithReadings()
  failDatabaseWrites(app.device)
  await app.requestStatus()
  await app.requestStatus()
  expect(app.getSpokenTexts()).toEqual(Array(2).fill(expect.stringContaining(REPORT_TEXT)))
  expect(app.getWeatherRequests()).toHaveLength(1)
})
