import type { NodeDevice } from '@/dev/fakes/node-device'
import { createPendingPromise } from '@/test/support/promises'
import { launchWithReadings } from '@/test/support/replies'

async function pressMicrophone(configureDevice?: (device: NodeDevice) => void) {
  const app = await launchWithReadings(configureDevice)
  const request = app.runtime.replies.askByVoice()
  await app.clock.advanceTime(0)
  return {
    ...app,
    replies: app.runtime.replies,
    recognizer: app.device.replies.recognizer,
    waitForResult: () => app.clock.advanceUntilSettled(request, 60_000),
  }
}

test('shows the live transcript, then stores and answers a voice question', async () => {
  const app = await pressMicrophone()
  app.recognizer.dictatePhrase('which way am I facing')
  await app.clock.advanceTime(300)
  expect(app.replies.store.getState()).toEqual({ phase: 'listening', questionText: 'which way' })
  expect((await app.waitForResult()).error).toBeNull()
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('north-east')])
  expect(
    await app.runtime.database.read((sql) =>
      sql.getAllAsync('SELECT input, text FROM questions', [])
    )
  ).toEqual([{ input: 'voice', text: 'which way am I facing' }])
})

test('holds speech while the microphone is open', async () => {
  const app = await pressMicrophone()
  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'A shake.' })
  expect(app.getSpokenTexts()).toEqual([])
  app.replies.cancelListening()
  await app.waitForResult()
  expect(app.getSpokenTexts()).toEqual(['A shake.'])
})

test('speaks the answer ahead of a remark that was held during dictation', async () => {
  const app = await pressMicrophone()
  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'A shake.' })
  app.recognizer.dictatePhrase('which way am I facing')
  await app.waitForResult()
  await app.clock.advanceTime(10_000)
  expect(app.getSpokenTexts()).toEqual([expect.stringContaining('north-east'), 'A shake.'])
})

test.each([
  ['cancelling', (app) => app.replies.cancelListening()],
  ['leaving the app', (app) => app.device.system.store.setState({ isForeground: false })],
  ['a status request', (app) => void app.replies.requestStatus()],
  ['deleting all data', (app) => void app.runtime.lifecycle.deleteAllData()],
])('%s closes the microphone and discards the transcript', async (_description, interrupt) => {
  const app = await pressMicrophone()
  app.recognizer.dictatePhrase('steps please')
  interrupt(app)
  expect((await app.waitForResult()).error).toBe('cancelled')
  expect(app.recognizer.store.getState().isListening).toBe(false)
  await app.clock.advanceTime(3000)
  expect(app.replies.store.getState().phase).toBe('idle')
  expect(await app.readRemarks('answer')).toEqual([])
})

test('ends after 30 s of silence', async () => {
  const app = await pressMicrophone()
  expect(await app.waitForResult()).toEqual({ transcript: '', error: 'empty' })
})

test('uses the partial transcript when the recognizer never ends', async () => {
  const abortRecognition = jest.fn()
  const app = await pressMicrophone(({ services }) => {
    services.speechRecognizer.startRecognition = (listener) => {
      listener.onTranscript('steps')
      return { stopRecognition() {}, abortRecognition }
    }
  })
  app.replies.finishListening()
  expect(await app.waitForResult()).toEqual({ transcript: 'steps', error: null })
  expect(abortRecognition).toHaveBeenCalledTimes(1)
})

test.each([
  ['unsupported', 'unsupported'],
  ['modelMissing', 'modelMissing'],
  ['failing', 'failed'],
] as const)(
  'a recognizer that is %s gives the error %s and leaves speech working',
  async (condition, expected) => {
    const app = await pressMicrophone(({ replies }) =>
      replies.recognizer.store.setState({ condition })
    )
    expect((await app.waitForResult()).error).toBe(expected)
    expect((await app.askQuestion('steps')).spoken).toBe(true)
  }
)

test('fails when the availability check hangs', async () => {
  const app = await pressMicrophone(({ services }) => {
    services.speechRecognizer.getAvailability = createPendingPromise
  })
  expect((await app.waitForResult()).error).toBe('failed')
})

test.each(['microphone', 'speechRecognition'] as const)(
  'requests the %s permission and reports a refusal',
  async (name) => {
    const app = await pressMicrophone(({ permissions }) => {
      permissions.store.setState({ [name]: 'undetermined' })
      permissions.showPrompt = async () => 'denied'
    })
    expect((await app.waitForResult()).error).toBe(name)
    app.device.permissions.showPrompt = async () => 'granted'
    void app.replies.askByVoice()
    await app.clock.advanceTime(0)
    expect(app.recognizer.store.getState().isListening).toBe(true)
    await app.runtime.lifecycle.stopRuntime()
    expect(app.listOpenResources()).toEqual([])
  }
)
