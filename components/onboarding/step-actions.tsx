import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime } from '@/hooks/use-runtime'
import { PERMISSION_NAMES } from '@/lib/device/permissions'
import type { OnboardingStep } from '@/lib/onboarding'
import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'

/** Keeps the second tap of a double tap off the next step's buttons. */
const ENABLE_DELAY_MS = 400

export function StepActions({ step }: { step: OnboardingStep }): ReactElement {
  const { onboarding, services } = useRuntime()
  const [requestedStep, setRequestedStep] = useState<OnboardingStep | null>(null)
  const [enabledStep, setEnabledStep] = useState<OnboardingStep | null>(null)
  const isDisabled = enabledStep !== step

  useEffect(
    () => services.clock.setTimeout(() => setEnabledStep(step), ENABLE_DELAY_MS),
    [services, step]
  )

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
      <Button
        label="Continue"
        disabled={isDisabled}
        className="opacity-100"
        isBusy={requestedStep === step}
        onPress={requestPermission}
      />
      <View className="flex-row">
        <Button
          variant="ghost"
          size="compact"
          label="Skip for now"
          onPress={() => void onboarding.skipStep()}
          disabled={isDisabled}
          className="flex-1 opacity-100"
        />
        {step === PERMISSION_NAMES.at(-1) ? null : (
          <Button
            variant="ghost"
            size="compact"
            label="Skip the rest"
            onPress={() => void onboarding.completeOnboarding()}
            disabled={isDisabled}
            className="flex-1 opacity-100"
          />
        )}
      </View>
    </View>
  )
}
