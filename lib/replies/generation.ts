import type { SensorSnapshot } from '@/lib/monitoring/types'
import type { Services } from '@/lib/services'
import { awaitWithTimeout } from '@/lib/utils/timeout'

const MAX_REPLY_LENGTH = 320
const FORMATTING_DEFECT_PATTERN =
  /\b(?:NaN|undefined|null|Infinity)\b|(?:[-−]|minus )0(?!\.\d*[1-9])|(?<![\d.,])1 (?:metre|meter|step|degree|floor)s/i

export interface GenerationRequest {
  prompt: string
  snapshot: SensorSnapshot
  /** Covers the availability check and the generation together. */
  timeoutMs: number
}

/**
 * Resolves to null when the model is unavailable, fails or exceeds `timeoutMs`, or when its reply
 * is empty, overlong or has a formatting defect. Never rejects. The caller checks `engineMode`.
 */
export async function generateText(
  { clock, replyEngine }: Pick<Services, 'clock' | 'replyEngine'>,
  { prompt, snapshot, timeoutMs }: GenerationRequest
): Promise<string | null> {
  const requestReply = async (): Promise<string | null> =>
    (await replyEngine.isAvailable())
      ? sanitizeReply(await replyEngine.generate(prompt, snapshot))
      : null
  return awaitWithTimeout(clock, requestReply(), timeoutMs).catch(() => null)
}

/** Removes Markdown emphasis and enclosing quotation marks, which a synthesizer would read out. */
function sanitizeReply(reply: string): string | null {
  const text = reply
    .replace(/[*`]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^ ?["“]([^"“”]*)["”] ?$/, '$1')
    .trim()
  const isValid =
    text !== '' && text.length <= MAX_REPLY_LENGTH && !FORMATTING_DEFECT_PATTERN.test(text)
  return isValid ? text : null
}
