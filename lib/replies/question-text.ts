import { countCharacters } from '@/lib/utils/characters'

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

export type QuestionTextError = 'empty' | 'tooLong'

export function validateQuestionText(text: string): QuestionTextError | null {
  const length = countCharacters(text)
  if (length === 0) return 'empty'
  return length > MAX_QUESTION_LENGTH ? 'tooLong' : null
}
