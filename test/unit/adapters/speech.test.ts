import { createAndroidSpeech } from '@/adapters/speech/android-speech'
import { createFallbackSpeech } from '@/adapters/speech/expo-speech'
import { createIosSpeech } from '@/adapters/speech/ios-speech'
import { createNotices } from '@/lib/notices'
import { createSpeechQueue } from '@/lib/remarks/speech-queue'
import { DEFAULT_SETTINGS } from '@/lib/settings'
import { createAdapterContext, createNativeEvents } from '@/test/support/adapter-context'

const UTTERANCE = { text: 'About 6 metres up.', rate: 1, onStart() {} }

describe('iOS', () => {
  /** The real speech queue on the adapter. `session` models the shared AVAudioSession. */
  function setUpSpeech() {
    const { clock } = createAdapterContext('ios')
    const session = { category: 'soloAmbient', isActive: false, isBusy: false, isInCall: false }
    const sessionsAtSpeech = []
    const speech = {
      speak: jest.fn(() => sessionsAtSpeech.push({ ...session })),
      stop: jest.fn().mockResolvedValue(undefined),
    }
    const audioSession = {
      setCategoryIOS: (options) => Object.assign(session, options),
      getStateAsync: async () => (session.isRecognizing ? 'recognizing' : 'inactive'),
      setAudioSessionActiveIOS(isActive, options) {
        if (session.isBusy && !isActive) throw new Error('Session deactivation failed')
        Object.assign(session, { isActive, ...options })
      },
    }
    const deviceModule = { canPlayVoicePrompt: () => !session.isInCall }
    const speechSynthesizer = createIosSpeech({ speech, audioSession, deviceModule }, clock)
    const queue = createSpeechQueue({
      services: { clock, speechSynthesizer },
      settings: { store: { getState: () => DEFAULT_SETTINGS } },
      notices: createNotices(),
    })
    const onOutcome = jest.fn()

    /** Returns the options, with the callbacks, that the library received. */
    function enqueueUtterance() {
      queue.enqueueRequest({ id: 'remark', text: UTTERANCE.text, hasPriority: false, onOutcome })
      return speech.speak.mock.lastCall?.[1]
    }
    return {
      clock,
      session,
      sessionsAtSpeech,
      speech,
      speechSynthesizer,
      queue,
      onOutcome,
      enqueueUtterance,
    }
  }

  test.each([
    ['the default session, which the silent switch and the background mute', {}],
    [
      'the quiet session that recognition leaves',
      { category: 'playAndRecord', mode: 'measurement' },
    ],
  ])('an active, ducking playback session replaces %s', (_description, initialSession) => {
    const { session, sessionsAtSpeech, enqueueUtterance } = setUpSpeech()
    Object.assign(session, initialSession)
    enqueueUtterance()
    expect(sessionsAtSpeech).toMatchObject([
      {
        isActive: true,
        category: 'playback',
        mode: 'voicePrompt',
        categoryOptions: ['duckOthers', 'interruptSpokenAudioAndMixWithOthers'],
      },
    ])
  })

  test.each([
    ['ends', (options) => options.onDone()],
    ['is interrupted', (options) => options.onStopped()],
    ['fails', (options) => options.onError(new Error())],
    ['is cancelled', (_options, queue) => queue.cancelSpeech()],
    ['never reports its end', () => {}],
  ])('other audio is restored when an utterance %s', async (_description, endUtterance) => {
    const { clock, session, queue, enqueueUtterance } = setUpSpeech()
    const options = enqueueUtterance()
    options.onStart()
    endUtterance(options, queue)
    await clock.advanceTime(10_000)
    expect(session).toMatchObject({ isActive: false, notifyOthersOnDeactivation: true })
  })

  test.each([
    ['is retried', () => {}, false],
    ['leaves a new utterance alone', ({ enqueueUtterance }) => enqueueUtterance(), true],
    ['leaves recognition alone', ({ session }) => (session.isRecognizing = true), true],
  ])('a failed deactivation %s', async (_description, performAction, isExpectedActive) => {
    const fixture = setUpSpeech()
    fixture.session.isBusy = true
    fixture.enqueueUtterance().onDone()
    await fixture.clock.advanceTime(0)
    fixture.session.isBusy = false
    performAction(fixture)
    await fixture.clock.advanceTime(2000)
    expect(fixture.session.isActive).toBe(isExpectedActive)
  })

  test('other audio is restored after a voice question is cancelled', async () => {
    const { clock, session, queue } = setUpSpeech()
    const resumeSpeech = queue.suspendSpeech()
    // The library stops recording asynchronously, and leaves its category set and active.
    Object.assign(session, { category: 'playAndRecord', isActive: true, isBusy: true })
    resumeSpeech()
    session.isBusy = false
    await clock.advanceTime(2000)
    expect(session).toMatchObject({ isActive: false, notifyOthersOnDeactivation: true })
  })

  test('nothing is spoken during a call', async () => {
    const { clock, session, speech, onOutcome, enqueueUtterance } = setUpSpeech()
    session.isInCall = true
    enqueueUtterance()
    await clock.advanceTime(0)
    expect(speech.speak).not.toHaveBeenCalled()
    expect(onOutcome).toHaveBeenCalledWith('audioUnavailable')
    expect(session.isActive).toBe(false)
  })

  test.each([
    [0.5, 0.5],
    [1, 1],
    [1.5, 1.15],
  ])('rate %d is passed as %d', (rate, expectedRate) => {
    const { speech, speechSynthesizer } = setUpSpeech()
    speechSynthesizer.speakUtterance({ ...UTTERANCE, rate })
    expect(speech.speak.mock.lastCall[1].rate).toBeCloseTo(expectedRate)
  })
})

test('the Android module reports only its own utterance as started', async () => {
  const module = { ...createNativeEvents(), speakUtterance: jest.fn().mockResolvedValue(undefined) }
  const onStart = jest.fn()
  const completion = createAndroidSpeech(module).speakUtterance({ ...UTTERANCE, onStart })
  module.emit({ id: 'earlier' })
  module.emit({ id: module.speakUtterance.mock.lastCall[0].id })
  await completion
  expect(onStart).toHaveBeenCalledTimes(1)
  expect(module.getListenerCount()).toBe(0)
})

describe('the Android fallback', () => {
  const NETWORK_VOICE = { identifier: 'en-gb-x-gba-network', language: 'en-GB' }
  const OFFLINE_VOICES = [
    { identifier: 'de-de-x-nfh-local', language: 'de-DE' },
    { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    { identifier: 'en-gb-x-gba-local', language: 'en-GB' },
  ]

  function setUpSpeech(voices) {
    const speak = jest.fn((_text, options) => options.onDone())
    const library = { speak, stop: async () => {}, getAvailableVoicesAsync: async () => voices }
    return { speak, synthesizer: createFallbackSpeech(library) }
  }

  test('prefers an offline British voice', async () => {
    const { speak, synthesizer } = setUpSpeech([NETWORK_VOICE, ...OFFLINE_VOICES])
    await synthesizer.speakUtterance(UTTERANCE)
    expect(speak.mock.lastCall[1]).toMatchObject({ voice: 'en-gb-x-gba-local', language: 'en' })
  })

  test('stays silent rather than use a network voice', async () => {
    const { speak, synthesizer } = setUpSpeech([NETWORK_VOICE])
    await expect(synthesizer.speakUtterance(UTTERANCE)).rejects.toThrow('No offline English voice')
    expect(speak).not.toHaveBeenCalled()
  })

  test('does not speak an utterance that was stopped while the engine started', async () => {
    const { speak, synthesizer } = setUpSpeech(OFFLINE_VOICES)
    const completion = synthesizer.speakUtterance(UTTERANCE)
    synthesizer.stopUtterance()
    await completion
    expect(speak).not.toHaveBeenCalled()
  })
})
