import { Companion } from '@/components/brand/companion'
import { DoubleTapGuard } from '@/components/navigation/double-tap-guard'
import { StepActions } from '@/components/onboarding/step-actions'
import { STEP_CONTENT } from '@/components/onboarding/step-content'
import { StepProgress } from '@/components/onboarding/step-progress'
import { PERMISSION_DISPLAY } from '@/components/permissions/permission-display'
import { ListCard, ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useViewport } from '@/components/ui/viewport'
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible'
import { useRuntime } from '@/hooks/use-runtime'
import { clampValue } from '@/lib/utils/numbers'
import { useEffect, useRef, type ReactElement } from 'react'
import { AccessibilityInfo, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

/** The height that a step needs without the companion, whose size follows from the remainder. */
const CONTENT_HEIGHT = 510
const MIN_COMPANION_WIDTH = 88
const MAX_COMPANION_WIDTH = 230

export function OnboardingScreen(): ReactElement {
  const { onboarding, services } = useRuntime()
  const step = useStore(onboarding.store, (state) => state.step)
  const { pose, title, message, rows } = STEP_CONTENT[services.system.platform][step]
  const isIntroduction = step === 'introduction'
  const isVisible = useIsScreenVisible()
  const { height, hasLargeText } = useViewport()
  const insets = useSafeAreaInsets()
  const freeHeight = height - insets.top - insets.bottom - CONTENT_HEIGHT
  const isShort = freeHeight < MIN_COMPANION_WIDTH
  const isCompanionInline = isShort && !hasLargeText
  const companionWidth = clampValue(freeHeight, MIN_COMPANION_WIDTH, MAX_COMPANION_WIDTH)
  const scrollView = useRef<ScrollView>(null)

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false })
    AccessibilityInfo.announceForAccessibility(title)
  }, [title])

  return (
    <Screen hasBottomInset>
      <DoubleTapGuard contentKey={step}>
        {isIntroduction ? null : <StepProgress step={step} />}
        <ScrollView
          ref={scrollView}
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerClassName="grow">
          <View className="grow gap-2 px-4 pb-1 pt-2">
            <View className={`grow gap-2 ${isCompanionInline ? 'flex-row-reverse items-end' : ''}`}>
              <View className={isCompanionInline ? 'shrink-0' : 'grow items-center justify-center'}>
                <Companion state={pose} width={companionWidth} isAnimated={isVisible} />
              </View>
              <View className={`gap-2 ${isCompanionInline ? 'flex-1' : ''}`}>
                <Text variant="eyebrow">
                  {isIntroduction ? 'Welcome to Clamour' : PERMISSION_DISPLAY[step].label}
                </Text>
                <Text variant={isShort ? 'heading' : 'display'}>{title}</Text>
              </View>
            </View>
            <Text className="mb-1 text-md text-muted-foreground">{message}</Text>
            <ListCard>
              {rows.map((row) => (
                <ListRow key={row.title} {...row} />
              ))}
            </ListCard>
          </View>
          {/* Below the disclosures, so that a small screen cannot hide one behind the button. */}
          {isIntroduction ? <StepActions step={step} /> : null}
        </ScrollView>
        {isIntroduction ? null : <StepActions step={step} />}
      </DoubleTapGuard>
    </Screen>
  )
}
