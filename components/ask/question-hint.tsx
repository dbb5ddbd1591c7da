import { Text } from '@/components/ui/text'
import { FieldError } from '@/components/ui/text-field'
import { MAX_QUESTION_LENGTH } from '@/lib/replies/question-text'
import { countCharacters } from '@/lib/utils/characters'
import type { ReactElement } from 'react'
import { View } from 'react-native'

const MIN_COUNTER_LENGTH = 250
const EMPTY_HINT = 'Type a question first, or tap the mic.'
const TOO_LONG_HINT = `Too long. Keep it to ${MAX_QUESTION_LENGTH} characters.`

interface QuestionHintProps {
  text: string
  wasEmptyRefused: boolean
}

export function QuestionHint({ text, wasEmptyRefused }: QuestionHintProps): ReactElement | null {
  const length = countCharacters(text)
  const showsCounter = length >= MIN_COUNTER_LENGTH
  const lengthHint = length > MAX_QUESTION_LENGTH ? TOO_LONG_HINT : null
  const hint = wasEmptyRefused ? EMPTY_HINT : lengthHint
  if (!hint && !showsCounter) return null
  return (
    <View className="flex-row items-center gap-3 px-4">
      <View className="flex-1">{hint ? <FieldError message={hint} /> : null}</View>
      {showsCounter ? (
        <Text variant="caption" className={hint ? 'font-mono text-destructive' : 'font-mono'}>
          {`${length}/${MAX_QUESTION_LENGTH}`}
        </Text>
      ) : null}
    </View>
  )
}
