import { AskBar } from '@/components/ask/ask-bar'
import { BackgroundNotice } from '@/components/home/background-notice'
import { HomeHeader } from '@/components/home/home-header'
import { LatestRemarks } from '@/components/home/latest-remarks'
import { ReferenceButton } from '@/components/home/reference-button'
import { SensorTiles } from '@/components/home/sensor-tiles'
import { SpeechBubble } from '@/components/home/speech-bubble'
import { WriteFailureNotice } from '@/components/home/write-failure-notice'
import { PermissionNotice } from '@/components/permissions/permission-notice'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useRuntime } from '@/hooks/use-runtime'
import { useEffect, useRef, type ReactElement } from 'react'
import { KeyboardAvoidingView, ScrollView, View } from 'react-native'

export function HomeScreen(): ReactElement {
  const { replies } = useRuntime()
  const scrollView = useRef<ScrollView>(null)

  // An answer appears in the speech bubble, so asking scrolls to it.
  useEffect(
    () =>
      replies.store.subscribe((state, previousState) => {
        if (state.phase !== previousState.phase) scrollView.current?.scrollTo({ y: 0 })
      }),
    [replies]
  )

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <HomeHeader />
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-4 pb-4">
          <PermissionNotice />
          <BackgroundNotice />
          <WriteFailureNotice />
          <SpeechBubble />
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="How are things now?"
              onPress={() => void replies.requestStatus()}
              className="grow px-2"
            />
            <ReferenceButton />
          </View>
          <SensorTiles />
          <LatestRemarks />
        </ScrollView>
        <AskBar />
      </KeyboardAvoidingView>
    </Screen>
  )
}
