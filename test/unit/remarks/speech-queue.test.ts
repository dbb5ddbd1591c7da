import type { RemarkKind } from '@/db/remarks'
import { MAX_PENDING_COUNT } from '@/lib/remarks/speech-queue'
import { createPendingPromise } from '@/test/support/promises'
import { launchRuntime } from '@/test/support/runtime'
import fc from 'fast-check'

let app: Awaited<ReturnType<typeof launchRuntime>>

beforeEach(async () => {
  app = await launchRuntime()
})

async function publishRemarks(kind: RemarkKind, ...texts: string[]) {
  for (const text of texts) await app.runtime.remarks.publishRemark({ kind, text })
}

async function readOutcomes() {
  await app.clock.advanceTime(60_000)
  const remarks = await app.readRemarks()
  return remarks.map(({ spoken, unspokenReason }) => (spoken ? 'spoken' : unspokenReason))
}

test('a fourth pending remark drops the oldest from speech and keeps it in the log', async () => {
  await publishRemarks('shake', 'playing', 'first', 'second', 'third', 'fourth')
  expect(await readOutcomes()).toEqual(['spoken', 'queueOverflow', 'spoken', 'spoken', 'spoken'])
  expect(app.getSpokenTexts()).toEqual(['playing', 'second', 'third', 'fourth'])
})

test('hazards and answers play ahead of pending detector remarks', async () => {
  await publishRemarks('floor', 'playing', 'floor')
  await publishRemarks('hazard', 'hazard')
  await publishRemarks('answer', 'answer')
  await app.clock.advanceTime(60_000)
  expect(app.getSpokenTexts()).toEqual(['playing', 'hazard', 'answer', 'floor'])
})

test('a silent engine times out, is reported once, and does not block later remarks', async () => {
  app.device.speech.store.setState({ condition: 'silent' })
  await publishRemarks('shake', 'first', 'second')
  await app.clock.advanceTime(20_000)
  app.device.speech.store.setState({ condition: 'working' })
  await publishRemarks('shake', 'third')
  expect(await readOutcomes()).toEqual(['audioUnavailable', 'audioUnavailable', 'spoken'])
  expect(app.notices.map(({ title }) => title)).toEqual(['Pearl couldn’t speak'])
})

test('an utterance that starts and never ends times out', async () => {
  jest.spyOn(app.device.speech.service, 'speakUtterance').mockImplementationOnce(({ onStart }) => {
    onStart()
    return createPendingPromise()
  })
  await publishRemarks('shake', 'endless', 'next')
  expect(await readOutcomes()).toEqual(['spoken', 'spoken'])
})

test.each(['end', 'cancellation'])(
  'other audio is restored after the %s of speech',
  async (exit) => {
    await publishRemarks('shake', 'first', 'second')
    expect(app.device.speech.store.getState().isDuckingAudio).toBe(true)
    if (exit === 'cancellation') app.runtime.speech.cancelSpeech()
    expect(await readOutcomes()).toEqual(['spoken', exit === 'end' ? 'spoken' : 'cancelled'])
    expect(app.device.speech.store.getState().isDuckingAudio).toBe(false)
  }
)

test('speech waits during a suspension, and quiet hours are checked again afterwards', async () => {
  const resumeSpeech = app.runtime.speech.suspendSpeech()
  await publishRemarks('shake', 'held')
  expect(await readOutcomes()).toEqual([null])
  await app.runtime.settings.updateSettings({ quietStart: 11 * 60, quietEnd: 13 * 60 })
  resumeSpeech()
  expect(await readOutcomes()).toEqual(['quietHours'])
})

test('playImmediately interrupts, goes first, and uses the voice rate', async () => {
  await publishRemarks('hazard', 'playing', 'pending')
  await app.runtime.settings.updateSettings({ voiceRate: 1.3 })
  app.runtime.speech.playImmediately({ id: 'replay', text: 'again' })
  await app.clock.advanceTime(0)
  expect(app.getSpokenTexts()).toEqual(['playing', 'again'])
  expect(app.device.speech.store.getState().transcript[1].rate).toBe(1.3)
})

test('playImmediately plays in quiet hours', async () => {
  await app.runtime.settings.updateSettings({ quietStart: 11 * 60, quietEnd: 13 * 60 })
  app.runtime.speech.playImmediately({ id: 'replay', text: 'again' })
  expect(app.getSpokenTexts()).toEqual(['again'])
})

test('under any command sequence at most 3 requests wait, and each gets one outcome', async () => {
  const { speech } = app.runtime
  let outcomeCounts: number[]
  let resumeFunctions: (() => void)[]
  const enqueueRequest = (hasPriority: boolean) => {
    const index = outcomeCounts.push(0) - 1
    const onOutcome = () => outcomeCounts[index]++
    speech.enqueueRequest({ id: String(index), text: 'A short remark.', hasPriority, onOutcome })
  }
  const commands = {
    enqueueNormal: () => enqueueRequest(false),
    enqueuePriority: () => enqueueRequest(true),
    playImmediately: () => speech.playImmediately({ id: 'replay', text: 'Again.' }),
    cancelSpeech: () => speech.cancelSpeech(),
    suspendSpeech: () => resumeFunctions.push(speech.suspendSpeech()),
    resumeSpeech: () => resumeFunctions.pop()?.(),
    silenceEngine: () => app.device.speech.store.setState({ condition: 'silent' }),
    failEngine: () => app.device.speech.store.setState({ condition: 'failing' }),
    repairEngine: () => app.device.speech.store.setState({ condition: 'working' }),
    advanceTime: () => app.clock.advanceTime(500),
  }
  const commandNames = fc.array(fc.constantFrom(...Object.keys(commands)), { size: 'medium' })

  await fc.assert(
    fc.asyncProperty(commandNames, async (names) => {
      outcomeCounts = []
      resumeFunctions = []
      for (const name of names) {
        await commands[name]()
        expect(speech.store.getState().pendingCount).toBeLessThanOrEqual(MAX_PENDING_COUNT)
      }
      for (const resumeSpeech of resumeFunctions) resumeSpeech()
      await app.clock.advanceUntilSettled(speech.waitUntilIdle())
      expect(outcomeCounts).toEqual(outcomeCounts.map(() => 1))
      expect(app.device.speech.store.getState().isDuckingAudio).toBe(false)
    })
  )
})

test('a hazard that has been pending for 10 s is not spoken', async () => {
  const resumeSpeech = app.runtime.speech.suspendSpeech()
  await publishRemarks('hazard', 'old hazard')
  await publishRemarks('floor', 'floor')
  await app.clock.advanceTime(10_000)
  await publishRemarks('hazard', 'new hazard')
  resumeSpeech()
  expect(await readOutcomes()).toEqual(['cancelled', 'spoken', 'spoken'])
})

test('an overflow drops a detector remark rather than an older answer', async () => {
  await publishRemarks('floor', 'playing')
  await publishRemarks('answer', 'answer')
  await publishRemarks('shake', 'first', 'second', 'third')
  expect(await readOutcomes()).toEqual(['spoken', 'spoken', 'queueOverflow', 'spoken', 'spoken'])
})
