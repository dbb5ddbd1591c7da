import { Text } from '@/components/ui/text'
import { SUGGESTED_QUESTIONS } from '@/lib/replies/question-text'
import type { ReactElement } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

export function SuggestedQuestions({
  onSelect,
}: {
  onSelect(question: string): void
}): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-my-1 shrink-0 grow-0">
      <View role="group" aria-label="Suggested questions" className="flex-row gap-2 px-4">
        {SUGGESTED_QUESTIONS.map((question) => (
          <Pressable
            key={question}
            role="button"
            onPress={() => onSelect(question)}
            className="min-h-11 justify-center active:opacity-70">
            <View className="rounded-full border border-border bg-background px-3 py-1.5">
              <Text className="font-sans-medium text-sm">{question}</Text>
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  )
}
