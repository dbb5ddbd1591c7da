import { SENSOR_PHRASINGS } from '@/lib/remarks/sensor-phrases'
import { rewriteRemark } from '@/lib/watch/rewrite'
import { launchRuntime } from '@/test/support/runtime'
import { launchWithWatch } from '@/test/unit/watch/watch-harness'

test('the watch speaks the phone’s rewrite, and the log has that text', async () => {
  const app = await launchWithWatch()
  const text = 'Big jolt. Check your surroundings.'
  app.setModel({ condition: 'available', scriptedReply: text })
  await app.shakeBoth()

  expect(app.getWatchTexts()).toEqual([text])
  expect(await app.readRemarks()).toMatchObject([{ text, engine: 'generated', spoken: true }])
})

test.each([
  ['the model is too slow', (app) => app.setModel({ condition: 'slow' })],
  ['the model throws', (app) => app.setModel({ condition: 'throwing' })],
  [
    'replies are rules only',
    (app) => app.runtime.settings.updateSettings({ engineMode: 'rulesOnly' }),
  ],
  [
    'the rewrite arrives late',
    (app) =>
      app.setLink({
        getDeliveryDelaysMs: (payload) => [payload.includes('"rewrite"') ? 4000 : 50],
      }),
  ],
])('the watch speaks its fixed phrase within 3 s when %s', async (_name, causeFailure) => {
  const app = await launchWithWatch()
  app.setModel({ condition: 'available' })
  await causeFailure(app)
  await app.shakeBoth()
  expect(app.getHapticCount()).toBe(1)
  await app.clock.advanceTime(10_000)

  const [text] = SENSOR_PHRASINGS.shake
  const remarks = await app.readRemarks()
  expect(remarks).toMatchObject([{ text, engine: 'rules', source: 'watch', spoken: true }])
  const { transcript } = app.watch.speech.store.getState()
  expect(transcript).toMatchObject([{ text }])
  expect(transcript[0].epochMs - remarks[0].createdAt).toBeLessThanOrEqual(3000)
})

const FIXED_PHRASES = {
  floor: 'About 3 metres down. That’s 6 above your reference.',
  shake: SENSOR_PHRASINGS.shake[0],
  magnet: SENSOR_PHRASINGS.magnet[0],
}

test.each([
  ['floor', '3 metres down, so 6 above your reference.', true],
  ['floor', '3 metres up, so 6 above your reference.', false],
  ['floor', '6 metres down, so 3 above your reference.', false],
  ['floor', '13 metres down, so 6 above your reference.', false],
  ['floor', '3 floors down, so 6 above your reference.', false],
  ['floor', 'A few metres down.', false],
  ['shake', 'Wake up and look around.', true],
  ['shake', 'That was a shake.', false],
  ['shake', 'That was 9 g. Look around.', false],
  ['shake', 'Look around. '.repeat(15), false],
  ['magnet', 'Magnet or metal nearby?', true],
  ['magnet', 'There is a magnet or metal nearby.', false],
])('a %s rewrite %j is accepted: %s', async (kind, scriptedReply, isAccepted) => {
  const { runtime, device, clock } = await launchRuntime()
  device.replies.engine.store.setState({ condition: 'available', scriptedReply })
  const remark = { event: { kind }, text: FIXED_PHRASES[kind], detectedAt: clock.getEpochMs() }
  const text = await clock.advanceUntilSettled(rewriteRemark(runtime, remark))
  expect(text).toBe(isAccepted ? scriptedReply : null)
})
