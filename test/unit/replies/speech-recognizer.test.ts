import { createSpeechRecognizer } from '@/adapters/speech/recognizer'
import { EventEmitter } from 'node:events'

function createFixture({
  iosLocales = null as string[] | null,
  isIos = iosLocales !== null,
  locales = ['en-GB', 'en-US'],
  installedLocales = ['en-US'],
  deviceLocale = 'de-DE',
} = {}) {
  const events = new EventEmitter()
  const library = {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getSupportedLocales: async () => ({ locales, installedLocales }),
    addListener(name, listener) {
      events.on(name, listener)
      return { remove: () => void events.off(name, listener) }
    },
  }
  const iosDeviceModule = iosLocales && {
    supportsOnDeviceRecognition: (locale) => iosLocales.includes(locale),
  }
  const recognizer = createSpeechRecognizer(library, { isIos, iosDeviceModule, deviceLocale })
  return { events, library, recognizer, listener: { onTranscript: jest.fn(), onEnd: jest.fn() } }
}

async function startSession(options?: Parameters<typeof createFixture>[0]) {
  const fixture = createFixture(options)
  await fixture.recognizer.getAvailability()
  return { ...fixture, session: fixture.recognizer.startRecognition(fixture.listener) }
}

test.each([
  [{ iosLocales: ['en-US', 'en-GB'] }, 'en-GB'],
  [{ iosLocales: ['en-GB', 'en-SG'], deviceLocale: 'en-SG' }, 'en-SG'],
  [{ installedLocales: ['de-DE', 'en-US'] }, 'en-US'],
])('with %j, recognises on the device in %s', async (options, lang) => {
  const { library } = await startSession(options)
  expect(library.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang, requiresOnDeviceRecognition: true })
  )
})

test.each([
  ['iOS without on-device English', { iosLocales: ['de-DE'] }, 'unsupported'],
  ['iOS without the local module', { isIos: true }, 'unsupported'],
  ['Android below API 33', { locales: [], installedLocales: [] }, 'unsupported'],
  ['Android without the model', { installedLocales: [] }, 'modelMissing'],
])('never opens the microphone on %s', async (_description, options, expected) => {
  const { recognizer, library, listener } = createFixture(options)
  expect(await recognizer.getAvailability()).toBe(expected)
  expect(() => recognizer.startRecognition(listener)).toThrow('on-device')
  expect(library.start).not.toHaveBeenCalled()
  expect(library.androidTriggerOfflineModelDownload).not.toHaveBeenCalled()
})

test('requests the download of a supported English model', async () => {
  const { recognizer, library } = createFixture({ locales: ['en-US'], installedLocales: [] })
  await recognizer.getAvailability()
  await recognizer.requestModelDownload()
  expect(library.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' })
})

test('forwards transcripts, and ignores an empty result and the end of an earlier session', async () => {
  const { events, listener, library } = await startSession()
  events.emit('error', { error: 'aborted' })
  events.emit('end')
  events.emit('start')
  events.emit('result', { results: [{ transcript: ' how high' }] })
  events.emit('result', { results: [] })
  events.emit('error', { error: 'no-speech' })
  events.emit('end')
  expect(listener.onTranscript.mock.calls).toEqual([['how high']])
  expect(listener.onEnd.mock.calls).toEqual([[{ hasError: false }]])
  expect(library.abort).not.toHaveBeenCalled()
  expect(events.eventNames()).toEqual([])
})

test('ends on an error without an end event', async () => {
  const { events, listener } = await startSession()
  events.emit('error', { error: 'not-allowed' })
  expect(listener.onEnd.mock.calls).toEqual([[{ hasError: true }]])
  expect(events.eventNames()).toEqual([])
})

test('aborts once and removes its listeners', async () => {
  const { events, session, library } = await startSession()
  session.abortRecognition()
  session.abortRecognition()
  expect(library.abort).toHaveBeenCalledTimes(1)
  expect(events.eventNames()).toEqual([])
})
