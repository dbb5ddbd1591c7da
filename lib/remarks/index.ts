import { insertQuestion, type Question } from '@/db/questions'
import {
  deleteAllRemarks,
  updateSpeechOutcome,
  upsertRemark,
  type LoggedRemark,
  type Remark,
  type RemarkKind,
  type UnspokenReason,
} from '@/db/remarks'
import type { SqlTask } from '@/db/client'
import type { ModuleContext, ReadonlyStore, RuntimeModule } from '@/lib/module'
import { getSilenceReason } from '@/lib/remarks/silence'
import type { SpeechQueue } from '@/lib/remarks/speech-queue'
import { createStore } from 'zustand/vanilla'

const PRIORITY_KINDS: readonly RemarkKind[] = ['hazard', 'answer', 'status']
/** By then the user has passed the hazard, or its cooldown has ended and a new warning follows. */
const MAX_HAZARD_AGE_MS = 10_000

export type RemarkDraft = Pick<Remark, 'kind' | 'text'> &
  Partial<Remark> & { question?: Pick<Question, 'input' | 'text'> }

export type LatestRemark = Omit<LoggedRemark, 'sequence'>

interface RemarksState {
  /** The newest remark of this launch, even if it could not be stored. */
  latestRemark: LatestRemark | null
  hasWriteFailure: boolean
  /** When the user last cleared the log during this launch. */
  clearedAt: number | null
}

export interface Remarks extends RuntimeModule {
  store: ReadonlyStore<RemarksState>
  /** Logs the remark, then offers it to speech, also when the write fails. Never rejects. */
  publishRemark(draft: RemarkDraft): Promise<Remark>
  /** Logs a remark that another device handled, idempotently by `id`. Resolves to whether it did. */
  logRemark(draft: RemarkDraft): Promise<boolean>
  clearRemarks(): Promise<void>
  setSnoozed(isSnoozed: boolean): Promise<void>
}

interface RemarksContext extends ModuleContext {
  speech: SpeechQueue
  isTravelling(): boolean
}

const INITIAL_STATE: RemarksState = { latestRemark: null, hasWriteFailure: false, clearedAt: null }

export function createRemarks(context: RemarksContext): Remarks {
  const { services, database, settings, notices, speech } = context
  const store = createStore(() => INITIAL_STATE)
  let isStarted = false

  function getCurrentSilenceReason(kind: RemarkKind): UnspokenReason | null {
    const conditions = { ...settings.store.getState(), isTravelling: context.isTravelling() }
    return getSilenceReason(services.clock, conditions, kind)
  }

  /** Tells the user once per run of failures. */
  async function writeToLog(task: SqlTask<void>): Promise<boolean> {
    const isWritten = await database.write(['remarks'], task).then(
      () => true,
      () => false
    )
    if (!isWritten && !store.getState().hasWriteFailure) {
      notices.showNotice({
        severity: 'warning',
        title: 'Couldn’t save Pearl’s remark',
        message: 'She’s still keeping watch. Your phone may be short of space.',
      })
    }
    store.setState({ hasWriteFailure: !isWritten })
    return isWritten
  }

  function createRemark({ question: _question, ...fields }: RemarkDraft): Remark {
    return {
      id: services.system.createUuid(),
      source: 'phone',
      engine: 'rules',
      createdAt: services.clock.getEpochMs(),
      spoken: false,
      unspokenReason: null,
      relAltM: null,
      peakG: null,
      deltaUT: null,
      hasWeather: false,
      ...fields,
    }
  }

  async function storeRemark(remark: Remark, question: RemarkDraft['question']): Promise<boolean> {
    if (!isStarted) return false
    store.setState({ latestRemark: { ...remark, questionText: question?.text ?? null } })
    return writeToLog(async (sql) => {
      await upsertRemark(sql, remark)
      if (!question) return
      const id = services.system.createUuid()
      await insertQuestion(sql, { ...question, id, answerRemarkId: remark.id })
    })
  }

  return {
    store,
    async start() {
      isStarted = true
    },
    async stop() {
      isStarted = false
      speech.cancelSpeech()
      await speech.waitUntilIdle()
      store.setState(INITIAL_STATE)
    },
    async publishRemark(draft) {
      const remark = createRemark({ ...draft, unspokenReason: getCurrentSilenceReason(draft.kind) })
      const maxAgeMs = remark.kind === 'hazard' ? MAX_HAZARD_AGE_MS : Infinity
      const expiryMs = services.clock.getMonotonicMs() + maxAgeMs
      await storeRemark(remark, draft.question)
      if (isStarted && remark.unspokenReason === null) {
        speech.enqueueRequest({
          id: remark.id,
          text: remark.text,
          hasPriority: PRIORITY_KINDS.includes(remark.kind),
          getSilenceReason: () =>
            services.clock.getMonotonicMs() >= expiryMs
              ? 'cancelled'
              : getCurrentSilenceReason(remark.kind),
          onOutcome: (reason) =>
            void writeToLog((sql) => updateSpeechOutcome(sql, remark.id, reason)),
        })
      }
      return remark
    },
    logRemark: (draft) => storeRemark(createRemark(draft), draft.question),
    async clearRemarks() {
      await database.erase(['remarks'], deleteAllRemarks)
      speech.cancelSpeech()
      store.setState({ latestRemark: null, clearedAt: services.clock.getEpochMs() })
    },
    setSnoozed: (isSnoozed) =>
      settings.updateSettings({ snoozedAt: isSnoozed ? services.clock.getEpochMs() : null }),
  }
}
