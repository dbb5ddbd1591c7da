import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'

/** Room for the label above the focused input, also at large text sizes. */
const LABEL_CLEARANCE_PX = 56

/** Scrolls the focused input to the top when the keyboard opens, so that its error stays visible. */
export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const content = useRef<View>(null)

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_leftPx, topPx) =>
        scrollView.current?.scrollTo({ y: topPx - LABEL_CLEARANCE_PX })
      )
    })
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} className="gap-4 px-4 pb-2">
        {children}
      </View>
    </ScrollView>
  )
}
