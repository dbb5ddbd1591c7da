import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { PERMISSION_NAMES } from '@/lib/device/permissions'
import type { OnboardingStep } from '@/lib/onboarding'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

export function StepActions({ step }: { step: OnboardingStep }): ReactElement {
  const { onboarding } = useRuntime()
  const [requestedStep, setRequestedStep] = useState<OnboardingStep | null>(null)

  function requestPermission(): void {
    setRequestedStep(step)
    void onboarding.acceptStep()
  }

  if (step === 'introduction') {
    return (
      <View className="gap-1 px-4 py-2">
        <Button label="Get started" onPress={() => void onboarding.acceptStep()} />
        {/* As tall as the skip buttons, so that the main button keeps its position. */}
        <View className="min-h-11 items-center justify-center">
          <Text variant="secondary">Every permission is optional.</Text>
        </View>
      </View>
    )
  }
  return (
    <View className="gap-1 px-4 py-2">
      <Button label="Continue" isBusy={requestedStep === step} onPress={requestPermission} />
      <View className="flex-row">
        <Button
          variant="ghost"
          size="compact"
          label="Skip for now"
          onPress={() => void onboarding.skipStep()}
          className="flex-1"
        />
        {step === PERMISSION_NAMES.at(-1) ? null : (
          <Button
            variant="ghost"
            size="compact"
            label="Skip the rest"
            onPress={() => void onboarding.completeOnboarding()}
            className="flex-1"
          />
        )}
      </View>
    </View>
  )
}
