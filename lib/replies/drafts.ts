import type { RemarkDraft } from '@/lib/remarks'
import { generateAnswer } from '@/lib/replies/generated-answer'
import { collectObservations, type ObservationContext } from '@/lib/replies/observations'
import { PHRASING_INDEXES, UNKNOWN_TOPIC_REPLY } from '@/lib/replies/phrasings'
import { composeRulesReply, STATUS_TOPICS } from '@/lib/replies/rules-reply'
import { classifyQuestion } from '@/lib/replies/topics'

/** Another time ("tomorrow") or another location ("weather in Paris"). */
const OUT_OF_RANGE_PATTERN =
  /\b(tomorrow|tonight|yesterday|later|week|weekend|month|forecast|will it|it going to|(weather|temperature|raining|like) in (?!here|celsius|fahrenheit|degrees|my |the )\w+)\b/i

export type QuestionDraft = NonNullable<RemarkDraft['question']>

/** Always by rules: after the wait for the weather, no time is left for the model. */
export async function createStatusDraft(context: ObservationContext): Promise<RemarkDraft> {
  const phrasingIndex = context.phrases.selectPhrasing('status', PHRASING_INDEXES)
  const observations = await collectObservations(context, STATUS_TOPICS)
  const request = { topics: STATUS_TOPICS, isOutOfRange: false, phrasingIndex }
  return {
    kind: 'status',
    text: composeRulesReply(request, observations),
    hasWeather: Boolean(observations.weather?.report),
  }
}

export async function createAnswerDraft(
  context: ObservationContext,
  question: QuestionDraft
): Promise<RemarkDraft> {
  const { clock, services, settings, phrases } = context
  const askedTopics = classifyQuestion(question.text)
  const isStatusRequest = askedTopics.includes('status')
  const topics = isStatusRequest ? [...new Set([...STATUS_TOPICS, ...askedTopics])] : askedTopics
  const phrasingIndex = phrases.selectPhrasing(
    isStatusRequest ? 'status' : 'answer',
    PHRASING_INDEXES
  )
  const request = { topics, phrasingIndex, isOutOfRange: OUT_OF_RANGE_PATTERN.test(question.text) }

  const observations = await collectObservations(context, topics)
  const rulesReply =
    topics.length > 0 ? composeRulesReply(request, observations) : UNKNOWN_TOPIC_REPLY
  const usesModel = settings.store.getState().engineMode === 'auto' && !isStatusRequest
  const generatedReply = usesModel
    ? await generateAnswer(
        { clock, replyEngine: services.replyEngine },
        { question: question.text, rulesReply, snapshot: observations.snapshot }
      )
    : null
  return {
    kind: 'answer',
    question,
    text: generatedReply ?? rulesReply,
    engine: generatedReply === null ? 'rules' : 'generated',
    hasWeather: Boolean(observations.weather?.report),
  }
}
