export const MAX_QUESTION_LENGTH = 300

export const SUGGESTED_QUESTIONS = [
  'Which way am I facing?',
  'Do I need an umbrella?',
  'How many steps today?',
  'How high up am I?',
  'Any magnets nearby?',
  'Where am I?',
  'What’s the air pressure?',
  'When was the last shake?',
]

/** One match per character as a user counts them: a flag, a joined emoji sequence, or a code point. */
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\uFE0F\u20E3]|[\u{1F3FB}-\u{1F3FF}]|\u200D[^]){0,8}/gu

export type QuestionTextError = 'empty' | 'tooLong'

export function getQuestionLength(text: string): number {
  return text.trim().match(CHARACTER_PATTERN)?.length ?? 0
}

export function validateQuestionText(text: string): QuestionTextError | null {
  const length = getQuestionLength(text)
  if (length === 0) return 'empty'
  return length > MAX_QUESTION_LENGTH ? 'tooLong' : null
}
