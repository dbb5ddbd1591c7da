import { listRemarks, MAX_REMARK_COUNT, upsertRemark } from '@/db/remarks'
import { failDatabaseWrites, launchRuntime } from '@/test/support/runtime'

const ANSWER = {
  kind: 'answer',
  text: 'North-east, dear.',
  question: { input: 'text', text: `Which way'); DROP TABLE remarks; -- 🧭` },
} as const

const readQuestions = ({ runtime }) =>
  runtime.database.read((sql) => sql.getAllAsync('SELECT * FROM questions', []))

test('a remark is logged before it is spoken, and survives a kill with its question', async () => {
  const app = await launchRuntime()
  let remarksAtSpeech
  jest.spyOn(app.device.speech.service, 'speakUtterance').mockImplementation(async () => {
    remarksAtSpeech = await app.readRemarks()
  })
  await app.runtime.remarks.publishRemark(ANSWER)
  await app.clock.advanceTime(0)
  expect(remarksAtSpeech).toMatchObject([{ text: ANSWER.text, spoken: false }])

  app.killProcess()
  const relaunchedApp = await launchRuntime(app.device)
  expect(await relaunchedApp.readRemarks()).toMatchObject([{ questionText: ANSWER.question.text }])
})

test('row 5,001 prunes the oldest remark and its question', async () => {
  const app = await launchRuntime()
  const oldestRemark = await app.runtime.remarks.publishRemark(ANSWER)
  await app.runtime.database.write(['remarks'], async (sql) => {
    for (let index = 1; index < MAX_REMARK_COUNT; index++) {
      await upsertRemark(sql, { ...oldestRemark, id: String(index) })
    }
  })
  expect(await readQuestions(app)).toHaveLength(1)

  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'newest' })
  const remarks = await app.readRemarks()
  expect([remarks.length, remarks[0].id, remarks.at(-1).text]).toEqual([5000, '1', 'newest'])
  expect(await readQuestions(app)).toEqual([])
})

test('Clear removes remarks and questions from the bytes of the database file', async () => {
  const app = await launchRuntime()
  await app.runtime.remarks.publishRemark(ANSWER)
  await app.runtime.remarks.clearRemarks()
  expect([await app.readRemarks(), await readQuestions(app)]).toEqual([[], []])
  expect(Buffer.from(app.device.database.exportFile()).includes('Which way')).toBe(false)
})

test('pages keep the order of logging when the clock is set back', async () => {
  const { runtime, clock } = await launchRuntime()
  for (const text of ['first', 'second', 'third']) {
    await runtime.remarks.publishRemark({ kind: 'shake', text })
    await runtime.remarks.publishRemark({ kind: 'magnet', text: 'other kind' })
    clock.setEpochMs(clock.getEpochMs() - 3_600_000)
  }
  const readPage = (beforeSequence?: number) =>
    runtime.database.read((sql) => listRemarks(sql, { kind: 'shake', limit: 2, beforeSequence }))
  const firstPage = await readPage()
  const secondPage = await readPage(firstPage[1].sequence)
  expect([...firstPage, ...secondPage].map(({ text }) => text)).toEqual([
    'third',
    'second',
    'first',
  ])
})

test('when writes fail, remarks are still spoken and the user is told once', async () => {
  const app = await launchRuntime()
  const restoreWrites = failDatabaseWrites(app.device)
  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'first' })
  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'second' })
  await app.clock.advanceTime(5000)
  expect(app.getSpokenTexts()).toEqual(['first', 'second'])
  expect(app.notices).toHaveLength(1)
  expect(app.runtime.remarks.store.getState().hasWriteFailure).toBe(true)

  restoreWrites()
  await app.runtime.remarks.publishRemark({ kind: 'shake', text: 'third' })
  expect(await app.readRemarks()).toMatchObject([{ text: 'third' }])
  expect(app.runtime.remarks.store.getState().hasWriteFailure).toBe(false)
})
