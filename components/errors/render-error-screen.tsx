import { MessageScreen } from '@/components/errors/message-screen'
import { Button } from '@/components/ui/button'
import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      pose="alert"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your places, walks and remarks are safe.">
      <Button label="Try again" onPress={() => void retry()} />
    </MessageScreen>
  )
}
