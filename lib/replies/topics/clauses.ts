import { createSpellingCorrector } from '@/lib/replies/topics/spelling'
import {
  FILLER_WORDS,
  NEUTRAL_WORDS,
  PHRASE_REPLACEMENTS,
  PROTECTED_WORDS,
  WORD_REPLACEMENTS,
} from '@/lib/replies/topics/vocabulary'

const CONJUNCTIONS = ['and', 'but', 'plus', 'also', 'because', 'cos']
const CONJUNCTION_PATTERN = new RegExp(`\\b(?:${CONJUNCTIONS.join('|')})\\b`)
const SENTENCE_PUNCTUATION_PATTERN = /[?!;:&+/\n—–…]|[.,](?!\d)/
const WORD_PATTERN = /[\p{L}\d]+/gu

/** Returns a function that splits a question into clauses of normalised, corrected words. */
export function createClauseParser(topicWords: readonly string[]): (question: string) => string[] {
  const fillerWords = new Set(FILLER_WORDS)
  const correctSpelling = createSpellingCorrector([
    ...topicWords,
    ...NEUTRAL_WORDS,
    ...WORD_REPLACEMENTS.keys(),
    ...FILLER_WORDS,
    ...CONJUNCTIONS,
    ...PROTECTED_WORDS,
  ])

  function normalizeSentence(sentence: string): string {
    const words = (sentence.match(WORD_PATTERN) ?? [])
      .map(correctSpelling)
      .filter((word) => !fillerWords.has(word))
      .map((word) => WORD_REPLACEMENTS.get(word) ?? word)
    return PHRASE_REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      words.join(' ')
    )
  }

  return (question) =>
    normalizeCharacters(question)
      .split(SENTENCE_PUNCTUATION_PATTERN)
      .flatMap((sentence) => normalizeSentence(sentence).split(CONJUNCTION_PATTERN))
      .map((clause) => clause.trim())
      .filter((clause) => clause !== '')
}

/** "we're" and "how hi" are resolved first, because "were" and "hi" have meanings of their own. */
function normalizeCharacters(question: string): string {
  return question
    .toLowerCase()
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .replace(/'re\b/g, ' are')
    .replace(/\bhow\s+hi\b/g, 'how high')
    .replace(/['\u0300-\u036f]/g, '')
}
