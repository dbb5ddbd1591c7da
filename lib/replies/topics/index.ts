import { createClauseParser } from '@/lib/replies/topics/clauses'
import { IDIOMS, TOPIC_RULES, type Topic, type TopicRule } from '@/lib/replies/topics/rules'
import { NEUTRAL_WORDS, splitWords } from '@/lib/replies/topics/vocabulary'

/** A shorter clause, such as "cold" in "lyrics of hot and cold", depends on the other clauses. */
const MIN_INDEPENDENT_WORD_COUNT = 3
/** Replaces an idiom. It is in no vocabulary, so it also disqualifies the keywords around it. */
const IDIOM_PLACEHOLDER = '_'

interface CompiledRule extends Record<'phrases' | 'keywords' | 'weakKeywords', RegExp> {
  topic: Topic
  words: Set<string>
}

const rules = (Object.keys(TOPIC_RULES) as Topic[]).map(compileRule)
const idiomPattern = new RegExp(compilePatterns(IDIOMS), 'g')
const neutralWords = new Set(NEUTRAL_WORDS)
const parseClauses = createClauseParser([
  ...rules.flatMap(({ words }) => [...words]),
  ...listPatternWords(IDIOMS),
])

/** The topics that `question` asks about, in the order of its clauses. */
export function classifyQuestion(question: string): Topic[] {
  const clauses = parseClauses(question).map((text) =>
    text.replace(idiomPattern, IDIOM_PLACEHOLDER)
  )
  const matches = clauses.map((clause) => ({ clause, topics: classifyClause(clause) }))
  const hasUnrelatedClause = matches.some(
    ({ clause, topics }) => topics.length === 0 && !hasOnlyKnownWords(clause, rules)
  )
  const independentMatches = matches.filter(
    ({ clause }) =>
      !hasUnrelatedClause ||
      clause.split(' ').length >= MIN_INDEPENDENT_WORD_COUNT ||
      rules.some(({ phrases }) => phrases.test(clause))
  )
  return [...new Set(independentMatches.flatMap(({ topics }) => topics))]
}

function classifyClause(clause: string): Topic[] {
  const phraseRules = rules.filter(({ phrases }) => phrases.test(clause))
  const remainder = phraseRules.reduce((text, { phrases }) => text.replace(phrases, ''), clause)
  const candidateRules = rules.filter(
    (rule) => phraseRules.includes(rule) || rule.keywords.test(remainder)
  )
  const matchedRules = hasOnlyKnownWords(remainder, candidateRules) ? candidateRules : phraseRules
  if (matchedRules.length > 0) return matchedRules.map(({ topic }) => topic)
  const weakRule = rules.find(
    (rule) =>
      rule.weakKeywords.test(clause) &&
      hasOnlyKnownWords(clause.replace(rule.weakKeywords, ''), [rule])
  )
  return weakRule ? [weakRule.topic] : []
}

function hasOnlyKnownWords(text: string, candidateRules: readonly CompiledRule[]): boolean {
  return (text.match(/\S+/g) ?? []).every(
    (word) =>
      neutralWords.has(word) ||
      /^\d/.test(word) ||
      candidateRules.some(({ words }) => words.has(word))
  )
}

function compileRule(topic: Topic): CompiledRule {
  const { phrases, keywords, weakKeywords, contextWords }: TopicRule = TOPIC_RULES[topic]
  return {
    topic,
    phrases: compilePatterns(phrases),
    keywords: compilePatterns(keywords),
    weakKeywords: compilePatterns(weakKeywords),
    words: new Set(listPatternWords([...phrases, ...keywords, ...weakKeywords, contextWords])),
  }
}

function compilePatterns(patterns: readonly string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`)
}

/** "magnets?" yields both "magnets" and "magnet". */
function listPatternWords(patterns: readonly string[]): string[] {
  return splitWords(patterns.join(' ').replace(/\b([a-z]+)s\?/g, '$1s $1'))
}
