import type { FeatureContext } from '@/lib/feature-context'
import type { ReadonlyStore, RuntimeModule } from '@/lib/module'
import type { Places } from '@/lib/places'
import type { RemarkDraft } from '@/lib/remarks'
import type { SpeechQueue } from '@/lib/remarks/speech-queue'
import { startDictation, type Dictation, type DictationError } from '@/lib/replies/dictation'
import { createAnswerDraft, createStatusDraft, type QuestionDraft } from '@/lib/replies/drafts'
import type { ObservationContext } from '@/lib/replies/observations'
import { validateQuestionText, type QuestionTextError } from '@/lib/replies/question-text'
import { createSpeechPriority } from '@/lib/replies/speech-priority'
import { createCancellationScope, type CancellationScope } from '@/lib/utils/cancellation-scope'
import { awaitWithTimeout } from '@/lib/utils/timeout'
import { createWeather } from '@/lib/weather'
import { createStore } from 'zustand/vanilla'

/** Describes the latest request. An earlier one that is still pending is answered all the same. */
interface RepliesState {
  phase: 'idle' | 'listening' | 'thinking'
  /** The live transcript while listening and the question while thinking; otherwise ''. */
  questionText: string
}

interface VoiceQuestionResult {
  transcript: string
  error: DictationError | QuestionTextError | null
}

/** No promise rejects. Each resolves once the reply is logged and offered to speech. */
export interface Replies extends RuntimeModule {
  store: ReadonlyStore<RepliesState>
  /** Calls made while a summary is pending share that summary. */
  requestStatus(): Promise<void>
  askQuestion(text: string): Promise<QuestionTextError | null>
  /** Opens the microphone, prompting for permission if needed, and answers what is said. */
  askByVoice(): Promise<VoiceQuestionResult>
  finishListening(): void
  cancelListening(): void
}

interface RepliesContext extends FeatureContext {
  places: Places
  speech: SpeechQueue
}

/** From a request to the start of its reply. */
const MAX_SPEECH_DELAY_MS = 5000
/** How long speech stays suspended after dictation, so that the answer precedes pending remarks. */
const ANSWER_HOLD_TIMEOUT_MS = 2000
const IDLE_STATE: RepliesState = { phase: 'idle', questionText: '' }

export function createReplies(context: RepliesContext): Replies {
  const { services, remarks, speech } = context
  const store = createStore(() => IDLE_STATE)
  const weather = createWeather(context)
  const speechPriority = createSpeechPriority(speech, remarks)
  let activeScope: CancellationScope | null = null
  let activeDictation: Dictation | null = null
  let pendingStatus: Promise<void> | null = null

  const cancelListening = (): void => activeDictation?.cancelDictation()

  async function publishReply(
    questionText: string,
    createDraft: (observationContext: ObservationContext) => Promise<RemarkDraft>
  ): Promise<void> {
    const scope = activeScope
    if (!scope) return
    cancelListening()
    speechPriority.interruptPreviousReply()
    const deadlineMs = scope.clock.getMonotonicMs() + MAX_SPEECH_DELAY_MS
    const thinkingState: RepliesState = { phase: 'thinking', questionText }
    store.setState(thinkingState, true)
    const draft = await createDraft({ ...context, weather, clock: scope.clock })
    if (scope.isCancelled()) return
    // The remark is on display before it is written, so thinking ends without waiting for storage.
    const publication = remarks.publishRemark(draft)
    const isLatestRequest = store.getState() === thinkingState
    if (isLatestRequest) store.setState(IDLE_STATE)
    const { id, kind } = await publication
    if (!isLatestRequest && kind !== 'status') return
    const delayMs = Math.max(0, deadlineMs - scope.clock.getMonotonicMs())
    speechPriority.enforceDeadline(scope.clock, id, delayMs)
  }

  async function answerQuestion({ input, text }: QuestionDraft): Promise<QuestionTextError | null> {
    const error = validateQuestionText(text)
    if (error) return error
    const question = { input, text: text.trim() }
    await publishReply(question.text, (draftContext) => createAnswerDraft(draftContext, question))
    return null
  }

  async function askByVoice(): Promise<VoiceQuestionResult> {
    const scope = activeScope
    if (!scope) return { transcript: '', error: 'cancelled' }
    cancelListening()
    let resumeSpeech: (() => void) | undefined
    const dictation = startDictation(context, (questionText) => {
      resumeSpeech ??= speech.suspendSpeech()
      store.setState({ phase: 'listening', questionText })
    })
    activeDictation = dictation
    const { transcript, error } = await dictation.completion
    if (activeDictation === dictation) {
      activeDictation = null
      if (store.getState().phase === 'listening') store.setState(IDLE_STATE)
    }
    const answer: Promise<VoiceQuestionResult['error']> = error
      ? Promise.resolve(error)
      : answerQuestion({ input: 'voice', text: transcript })
    await awaitWithTimeout(scope.clock, answer, ANSWER_HOLD_TIMEOUT_MS).catch(() => undefined)
    resumeSpeech?.()
    return { transcript, error: await answer }
  }

  return {
    store,
    askByVoice,
    cancelListening,
    finishListening: () => activeDictation?.finishDictation(),
    askQuestion: (text) => answerQuestion({ input: 'text', text }),
    requestStatus: () =>
      (pendingStatus ??= publishReply('', createStatusDraft).finally(() => (pendingStatus = null))),
    async start() {
      await weather.start()
      activeScope = createCancellationScope(services.clock)
    },
    async stop() {
      cancelListening()
      activeScope?.cancelScope()
      activeScope = null
      pendingStatus = null
      store.setState(IDLE_STATE)
      await weather.stop()
    },
  }
}
