import type { RemarkKind } from '@/db/remarks'
import { listWeatherCacheEntries } from '@/db/weather-cache'
import { createPendingPromise } from '@/test/support/promises'
import { launchWithReadings } from '@/test/support/replies'

test('answers by rules at once, then stores and speaks the answer without fetching', async () => {
  const app = await launchWithReadings()
  const question = `which way am I facing? '); DROP TABLE remarks; -- $&`
  const reply = await app.askQuestion(`  ${question} `)
  expect(reply).toMatchObject({
    kind: 'answer',
    engine: 'rules',
    questionText: question,
    spoken: true,
    hasWeather: false,
    latencyMs: 0,
  })
  expect(reply.text).toMatch(/^You’re facing north-east/)
  expect(app.getSpokenTexts()).toEqual([reply.text])
  expect(app.getWeatherRequests()).toEqual([])
})

test('gives the fixed sentence for an unrelated question', async () => {
  const app = await launchWithReadings()
  expect((await app.askQuestion('who won the football')).text).toBe("I can't tell that, dear.")
})

test('answers both topics of a question', async () => {
  const app = await launchWithReadings()
  const reply = await app.askQuestion('weather and steps')
  expect(reply.text).toMatch(/0 steps.*12 degrees with rain/)
  expect(reply.hasWeather).toBe(true)
})

test.each(['will it rain tomorrow', 'weather in Paris', 'how many steps yesterday'])(
  'says that the answer to "%s" is about here and now',
  async (question) => {
    const app = await launchWithReadings()
    expect((await app.askQuestion(question)).text).toMatch(/here and now/i)
  }
)

test('refuses empty and overlong text, and accepts 300 emoji', async () => {
  const { runtime, readRemarks } = await launchWithReadings()
  expect(await runtime.replies.askQuestion(' \n ')).toBe('empty')
  expect(await runtime.replies.askQuestion('a'.repeat(301))).toBe('tooLong')
  expect(await readRemarks()).toEqual([])
  expect(await runtime.replies.askQuestion('🙂'.repeat(300))).toBeNull()
})

test('words five consecutive answers and summaries differently', async () => {
  const app = await launchWithReadings()
  const texts = new Set()
  for (let index = 0; index < 5; index++) {
    texts.add((await app.askQuestion('steps')).text).add((await app.requestStatus()).text)
  }
  expect(texts.size).toBe(10)
})

test('names a missing sensor', async () => {
  const app = await launchWithReadings(({ sensors }) =>
    sensors.store.setState({ pressure: 'unavailable' })
  )
  expect((await app.askQuestion('how high am I')).text).toMatch(
    /^\D*this phone has no barometer\D*$/
  )
})

test('names missing permissions in the summary', async () => {
  const app = await launchWithReadings(({ permissions }) =>
    permissions.store.setState({ motion: 'denied', locationWhenInUse: 'denied' })
  )
  expect((await app.requestStatus()).text).toContain(
    'I can’t give you your height or your steps without the motion permission. I can’t give you your direction without the location permission. Sorry, weather unavailable without the location permission.'
  )
  expect((await app.askQuestion('where am I')).text).toContain('location permission')
  expect(app.getWeatherRequests()).toEqual([])
})

test('takes a one-off reading while monitoring is off', async () => {
  const app = await launchWithReadings()
  await app.runtime.settings.updateSettings({ monitoring: false })
  app.world.state.headingDeg = 270
  expect((await app.askQuestion('which way am I facing')).text).toMatch(/^You’re facing west/)
  expect(app.device.sensors.getSubscriptionCount()).toBe(0)
})

test('does not wait for a sensor that the question does not need', async () => {
  const app = await launchWithReadings(({ sensors }) =>
    sensors.store.setState({ pressure: 'stalled' })
  )
  await app.runtime.settings.updateSettings({ monitoring: false })
  expect((await app.askQuestion('which way am I facing')).latencyMs).toBeLessThanOrEqual(400)
  expect((await app.askQuestion('tell me a joke')).latencyMs).toBe(0)
})

test('names the current place', async () => {
  const app = await launchWithReadings()
  expect((await app.askQuestion('where am I')).text).toMatch(
    /^You’re not at any of your saved places\./
  )
  jest.spyOn(app.runtime.places, 'findPlaceNames').mockReturnValue(['Home', '$& Café'])
  expect((await app.askQuestion('where am I')).text).toContain('You’re at Home and $& Café.')
})

test('a second question neither waits for nor drops a pending one', async () => {
  const app = await launchWithReadings()
  app.device.replies.weather.store.setState({ condition: 'hanging' })
  const firstRequest = app.runtime.replies.askQuestion('weather')
  expect(app.runtime.replies.store.getState()).toEqual({
    phase: 'thinking',
    questionText: 'weather',
  })
  expect((await app.askQuestion('steps')).latencyMs).toBe(0)
  await app.clock.advanceUntilSettled(firstRequest)
  expect((await app.readRemarks()).map(({ questionText }) => questionText)).toEqual([
    'steps',
    'weather',
  ])
  expect(app.runtime.replies.store.getState().phase).toBe('idle')
})

test('repeated presses share one summary, and a later one interrupts it', async () => {
  const app = await launchWithReadings()
  void app.runtime.replies.requestStatus()
  await app.requestStatus()
  expect(app.getSpokenTexts()).toHaveLength(1)
  await app.requestStatus()
  expect(app.getSpokenTexts()).toHaveLength(2)
})

test('speaks the summary within 5.5 s when every service hangs', async () => {
  const app = await launchWithReadings()
  await app.runtime.settings.updateSettings({ monitoring: false })
  app.world.setRunning(false)
  app.device.services.network.isOnline = createPendingPromise
  app.runtime.location.requestFix = createPendingPromise
  const reply = await app.requestStatus()
  expect(reply.latencyMs).toBeLessThan(5500)
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('weather unavailable')])
})

describe('a summary that waits behind another utterance', () => {
  const LONG_TEXT = 'Mind how you go. '.repeat(12)

  async function launchWithUtterance(kind: RemarkKind, text: string) {
    const app = await launchWithReadings()
    await app.runtime.remarks.publishRemark({ kind, text })
    await app.requestStatus()
    return app
  }

  test.each(['placeExit', 'floor'] as const)('interrupts a %s remark after 5 s', async (kind) => {
    const app = await launchWithUtterance(kind, LONG_TEXT)
    await app.clock.advanceTime(4000)
    expect(app.getSpokenTexts()).toEqual([LONG_TEXT])
    await app.clock.advanceTime(1000)
    expect(app.getSpokenTexts()).toEqual([LONG_TEXT, expect.stringContaining('Outside')])
  })

  test('does not interrupt a hazard warning', async () => {
    const app = await launchWithUtterance('hazard', LONG_TEXT)
    await app.clock.advanceTime(6000)
    expect(app.runtime.speech.store.getState().activeRequest?.text).toBe(LONG_TEXT)
  })

  test('interrupts nothing once it has started', async () => {
    const app = await launchWithUtterance('shake', 'Steady on, dear.')
    await app.runtime.remarks.publishRemark({ kind: 'floor', text: LONG_TEXT })
    await app.clock.advanceTime(5000)
    expect(app.runtime.speech.store.getState().activeRequest?.text).toContain('Outside')
  })

  test('interrupts an earlier answer that shared its fetch', async () => {
    const app = await launchWithReadings()
    app.device.replies.weather.store.setState({ condition: 'hanging' })
    void app.runtime.replies.askQuestion('weather')
    await app.clock.advanceTime(500)
    void app.runtime.replies.requestStatus()
    await app.clock.advanceTime(5500)
    expect(app.getSpokenTexts()[1]).toMatch(/steps.*weather unavailable/)
  })
})

test.each(['weather', 'steps', 'where am I'])(
  'stopping during "%s" leaves no timer and writes nothing',
  async (question) => {
    const app = await launchWithReadings()
    app.device.replies.engine.store.setState({ condition: 'slow' })
    const request = app.runtime.replies.askQuestion(question)
    await app.clock.advanceTime(100)
    await app.runtime.lifecycle.stopRuntime()
    await request
    expect(app.listOpenResources()).toEqual([])

    await app.clock.advanceUntilSettled(app.runtime.lifecycle.startRuntime())
    await app.clock.advanceTime(10_000)
    expect(await app.readRemarks()).toEqual([])
    expect(await app.runtime.database.read(listWeatherCacheEntries)).toEqual([])
  }
)
