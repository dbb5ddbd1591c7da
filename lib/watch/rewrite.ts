import type { SensorDetectorKind } from '@/lib/detectors/events'
import type { FeatureContext } from '@/lib/feature-context'
import { generateText } from '@/lib/replies/generation'
import { REWRITE_TIMEOUT_MS, type WatchRemark } from '@/lib/watch/protocol'

/** Reserved for the reply's trip back to the watch. */
const TRANSIT_MARGIN_MS = 300
const MAX_REWRITE_LENGTH = 160
const NUMBER_PATTERN = /[-−]?\d+(?:[.,]\d+)*/g
const DIRECTION_PATTERN = /\b(?:up|down|above|below|level)\b/g

const REQUIRED_PATTERNS: Record<SensorDetectorKind, readonly RegExp[]> = {
  floor: [/\bmetres?\b/i],
  shake: [/\b(?:surroundings|around)\b/i],
  magnet: [/\bmagnets?\b/i, /\bmetal\b/i, /\?/],
}

const INSTRUCTIONS: Record<SensorDetectorKind, string> = {
  floor: 'Keep every number in digits, the unit, and the words up, down, above, below and level.',
  shake: 'Tell the listener to check their surroundings.',
  magnet: 'Ask whether a magnet or metal is nearby.',
}

/** Resolves to null when the watch should speak its fixed phrase. Never rejects. */
export async function rewriteRemark(
  { services, settings, monitor }: FeatureContext,
  remark: WatchRemark
): Promise<string | null> {
  const ageMs = Math.max(0, services.clock.getEpochMs() - remark.detectedAt)
  const timeoutMs = REWRITE_TIMEOUT_MS - TRANSIT_MARGIN_MS - ageMs
  if (timeoutMs <= 0 || settings.store.getState().engineMode === 'rulesOnly') return null
  const prompt = [
    'Rewrite this remark in at most two short, blunt sentences of British English. Add no facts.',
    `${INSTRUCTIONS[remark.event.kind]} Reply with the new wording only.`,
    JSON.stringify(remark.text),
  ].join('\n')
  const text = await generateText(services, { prompt, snapshot: monitor.getSnapshot(), timeoutMs })
  return text !== null && preservesFacts(text, remark) ? text : null
}

function preservesFacts(rewrittenText: string, { text, event }: WatchRemark): boolean {
  const hasSameMatches = (pattern: RegExp): boolean =>
    joinMatches(rewrittenText, pattern) === joinMatches(text, pattern)
  return (
    rewrittenText.length <= MAX_REWRITE_LENGTH &&
    hasSameMatches(NUMBER_PATTERN) &&
    (event.kind !== 'floor' || hasSameMatches(DIRECTION_PATTERN)) &&
    REQUIRED_PATTERNS[event.kind].every((pattern) => pattern.test(rewrittenText))
  )
}

/** Keeps the order, so that swapping two numbers or directions is detected. */
function joinMatches(text: string, pattern: RegExp): string | undefined {
  return text.toLowerCase().match(pattern)?.join(' ')
}
