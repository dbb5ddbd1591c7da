import { MessageScreen } from '@/components/errors/message-screen'
import { Button } from '@/components/ui/button'
import { useRuntime } from '@/hooks/use-runtime'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'

export function NotFoundScreen(): ReactElement {
  const isOnboarded = useStore(useRuntime().onboarding.store, (state) => state.isComplete)
  return (
    <MessageScreen
      pose="listening"
      title="Nothing here, dear."
      message="That link doesn’t lead anywhere in Clamour.">
      <Button
        label="Back to Clamour"
        onPress={() => router.dismissTo(isOnboarded ? '/' : '/welcome')}
      />
    </MessageScreen>
  )
}
