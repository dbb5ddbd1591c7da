import { createClauseParser } from '@/lib/replies/topics/clauses'
import { EXCLUSIONS, TOPIC_RULES, type Topic } from '@/lib/replies/topics/rules'
import { NEUTRAL_WORDS, splitWords } from '@/lib/replies/topics/vocabulary'

/** Not a neutral word, so it also disqualifies the weak keywords of its clause. */
const EXCLUSION_PLACEHOLDER = '_'

const rules = (Object.keys(TOPIC_RULES) as Topic[]).map((topic) => ({
  topic,
  keywordPattern: compilePatterns(TOPIC_RULES[topic].keywords),
  weakKeywordPattern: compilePatterns(TOPIC_RULES[topic].weakKeywords),
}))
const exclusionPattern = compilePatterns(EXCLUSIONS)
const neutralWords = new Set(NEUTRAL_WORDS)
const parseClauses = createClauseParser(listPatternWords())

/** The topics that `question` asks about, in the order of its clauses. */
export function classifyQuestion(question: string): Topic[] {
  const topics = parseClauses(question).flatMap((clause) =>
    classifyClause(clause.replace(exclusionPattern, EXCLUSION_PLACEHOLDER))
  )
  return [...new Set(topics)]
}

function classifyClause(clause: string): Topic[] {
  const matchedRules = rules.filter(({ keywordPattern }) => clause.match(keywordPattern))
  if (matchedRules.length > 0) return matchedRules.map(({ topic }) => topic)
  const weakRule = rules.find(({ weakKeywordPattern }) => {
    const remainder = clause.replace(weakKeywordPattern, '')
    return remainder !== clause && hasOnlyNeutralWords(remainder)
  })
  return weakRule ? [weakRule.topic] : []
}

function hasOnlyNeutralWords(text: string): boolean {
  return (text.match(/\S+/g) ?? []).every((word) => neutralWords.has(word) || /^\d/.test(word))
}

function compilePatterns(patterns: readonly string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'g')
}

/** "magnets?" yields both "magnets" and "magnet". */
function listPatternWords(): string[] {
  const patterns = Object.values(TOPIC_RULES).flatMap((rule) => Object.values(rule).flat())
  return splitWords([...patterns, ...EXCLUSIONS].join(' ').replace(/\b([a-z]+)s\?/g, '$1s $1'))
}
