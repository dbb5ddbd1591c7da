import { SUGGESTED_QUESTIONS } from '@/lib/replies/question-text'
import { classifyQuestion } from '@/lib/replies/topics'
import { countCharacters } from '@/lib/utils/characters'
import questionsByTopic from '@/test/unit/replies/questions-by-topic.json'
import fc from 'fast-check'

/** The labels are model-labelled. A key lists the expected topics in alphabetical order. */
const { none: unrelatedQuestions, ...relatedQuestionsByTopic } = questionsByTopic
const relatedCases = Object.entries(relatedQuestionsByTopic).flatMap(([expected, questions]) =>
  questions.map((question) => ({ question, expected }))
)

test('classifies at least 98% of the related questions correctly', () => {
  const misclassifiedCases = relatedCases.filter(
    ({ question, expected }) => classifyQuestion(question).sort().join('+') !== expected
  )
  expect(relatedCases.length).toBeGreaterThan(300)
  expect(misclassifiedCases.slice(Math.floor(relatedCases.length * 0.02))).toEqual([])
})

test('finds no topic in at least 99% of the unrelated questions', () => {
  const misclassifiedCases = unrelatedQuestions.filter(
    (question) => classifyQuestion(question).length > 0
  )
  expect(misclassifiedCases.slice(Math.floor(unrelatedQuestions.length * 0.01))).toEqual([])
})

test.each(['who won the football', 'is my stepmother home', 'tell me about Ukraine'])(
  'finds no topic in "%s"',
  (question) => expect(classifyQuestion(question)).toEqual([])
)

test.each(['weather', 'height', 'magnet', 'steps', 'direction'])(
  'the keyword "%s" matches between unknown words',
  (keyword) => expect(classifyQuestion(`blimey ${keyword} guvnor`)).toEqual([keyword])
)

test('each suggested question has its own topic', () => {
  expect(SUGGESTED_QUESTIONS.flatMap(classifyQuestion)).toEqual([
    'direction',
    'weather',
    'steps',
    'height',
    'magnet',
    'place',
    'pressure',
    'shake',
  ])
})

test('ignores case, apostrophe style, spacing and politeness', () => {
  for (const { question } of relatedCases) {
    const variant = `  Hey Pearl, ${question.toUpperCase().replace(/'/g, '’').replace(/ /g, '  ')} please?! 🙂`
    expect([question, classifyQuestion(variant)]).toEqual([question, classifyQuestion(question)])
  }
})

test('returns distinct topics for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => {
      const topics = classifyQuestion(`weather, ${text}, weather`)
      expect(topics.filter((topic) => topic === 'weather')).toHaveLength(1)
    })
  )
})

test.each(['a', '🙂', '👍🏽', '❤️', '🇬🇧', '👨‍👩‍👧‍👦'])('counts %s as one character', (character) => {
  expect(countCharacters(` ${character.repeat(3)} `)).toBe(3)
})
